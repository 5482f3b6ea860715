import { useState } from 'react';

import { resolveCourse } from '@/core/course/resolve-course';
import { buildVisitRows, type VisitRow } from '@/core/course/visit-rows';
import { moveVisit, removeVisit } from '@/core/edits/visit-edits';
import { useShowControl } from '@/hooks/editor/use-show-control';
import { useStores } from '@/hooks/use-app-context';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import type { Course } from '@/types/course';

export function useVisitList(course: Course) {
  const { t } = useTranslator();
  const { showWarning } = useNotices();
  const { setPanel, setAddingVisits, focusOnPoint } = useStores().editorStore.getState();
  const showControl = useShowControl();
  const document = useOpenDocument();
  const applyEdit = useApplyEdit();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [refusedMoveCount, setRefusedMoveCount] = useState(0);
  const rows = buildVisitRows(document, course);
  const { legs } = resolveCourse(document, course.id);

  const moveRow = (fromIndex: number, toIndex: number) => {
    if (fromIndex === toIndex) return;
    if (applyEdit((current) => moveVisit(current, course.id, fromIndex, toIndex))) {
      setSelectedIndex(selectedIndex === fromIndex ? toIndex : null);
    } else {
      setRefusedMoveCount(refusedMoveCount + 1);
      showWarning(t('course.list.repeatRefused'));
    }
  };

  const toggleRow = ({ listIndex, control }: VisitRow) => {
    setSelectedIndex(selectedIndex === listIndex ? null : listIndex);
    focusOnPoint(control);
  };

  const removeRow = ({ listIndex }: VisitRow) => {
    setSelectedIndex(null);
    applyEdit((current) => removeVisit(current, course.id, listIndex));
  };

  const startAddingOnMap = () => {
    setPanel(null);
    setAddingVisits(true);
  };

  return {
    rows,
    selectedRow: rows.find((row) => row.listIndex === selectedIndex) ?? null,
    finishLeg: legs.find((leg) => leg.insertionIndex === course.controlIds.length) ?? null,
    refusedMoveCount,
    moveRow,
    toggleRow,
    removeRow,
    startAddingOnMap,
    editControl: ({ control }: VisitRow) => showControl(control, { opensDetail: true }),
  };
}
