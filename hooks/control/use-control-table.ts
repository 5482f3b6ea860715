import { useState } from 'react';

import { buildVisitTable } from '@/core/check/visit-table';
import { useShowControl } from '@/hooks/editor/use-show-control';
import { useOpenDocument } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import type { Control } from '@/types/control';
import type { ScreenProps } from '@/types/navigation';

export function useControlTable({ navigation }: ScreenProps<'ControlTable'>) {
  const document = useOpenDocument();
  const showCourse = useEditorStore((state) => state.showCourse);
  const showControl = useShowControl();
  const [isSortedByVisits, setIsSortedByVisits] = useState(false);
  const rows = buildVisitTable(document);

  return {
    courses: document.courses,
    rows: isSortedByVisits ? [...rows].sort((a, b) => b.totalVisitCount - a.totalVisitCount) : rows,
    isSortedByVisits,
    toggleSortOrder: () => setIsSortedByVisits(!isSortedByVisits),
    openControl: (control: Control) => {
      showCourse(null);
      showControl(control, { opensDetail: true });
      navigation.popTo('Editor');
    },
  };
}
