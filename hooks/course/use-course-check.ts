import { useState } from 'react';

import { checkCourse, checkMap } from '@/core/check/check-map';
import { getFindingControls } from '@/core/check/describe-finding';
import type { FindingFix } from '@/core/check/finding-fixes';
import { resolveCourse } from '@/core/course/resolve-course';
import { describeControl } from '@/core/descriptions/description-words';
import { getControlName } from '@/core/document/control-name';
import { doesCourseUseControl, findCourse } from '@/core/document/queries';
import { interpolatePoint } from '@/core/geometry/point';
import { useShowControl } from '@/hooks/editor/use-show-control';
import { useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { Control } from '@/types/control';
import type { Finding, FindingKind } from '@/types/finding';
import type { ScreenProps } from '@/types/navigation';

/** These are corrected in Control Detail; the others on the canvas. */
const DETAIL_KINDS: FindingKind[] = [
  'duplicateCode',
  'upsideDownCode',
  'samePunch',
  'lookAlikePunch',
  'missingPunch',
  'missingPoints',
  'missingDescription',
];

/** Their `controlIds` are the two ends of a leg. */
const LEG_KINDS: FindingKind[] = ['outOfBounds', 'opposingLegs'];

/** The chooser is not virtualised. Later controls move up as the first ones are corrected. */
const MAX_CHOICE_COUNT = 30;

export function useCourseCheck({ navigation, route }: ScreenProps<'CourseCheck'>) {
  const { editorStore } = useStores();
  const translator = useTranslator();
  const { chooseOption } = useDialogs();
  const applyUndoableEdit = useUndoableEdit();
  const showControl = useShowControl();
  const document = useOpenDocument();
  const course = findCourse(document, route.params.courseId);
  const [scopeId, setScopeId] = useState(course?.id ?? null);

  const chooseControl = (controls: Control[]) =>
    chooseOption({
      title: translator.t('check.chooseControl'),
      options: controls.slice(0, MAX_CHOICE_COUNT).map((control) => ({
        value: control,
        label: getControlName(document, control, translator),
        description: describeControl(control, translator),
      })),
    });

  /** Prefers the course being checked. The master map shows controls that share no course. */
  const getCourseToShow = ({ courseIds, controlIds }: Finding) => {
    const candidates = courseIds
      .flatMap((id) => findCourse(document, id) ?? [])
      .filter((candidate) => controlIds.every((id) => doesCourseUseControl(candidate, id)));
    const preferredCourse = candidates.find(({ id }) => id === scopeId) ?? candidates[0];
    return preferredCourse?.id ?? null;
  };

  const showLeg = (courseId: string | null, endIds: string[]) => {
    const { legs } = resolveCourse(document, courseId);
    const leg = legs.find(({ from, to }) => endIds.includes(from.id) && endIds.includes(to.id));
    if (!leg) return;
    const { selectItem, focusOnPoint } = editorStore.getState();
    selectItem({ kind: 'leg', legIndex: legs.indexOf(leg) });
    focusOnPoint(interpolatePoint(leg.from, leg.to, 0.5));
  };

  const showFinding = async (finding: Finding) => {
    const courseId = getCourseToShow(finding);
    if (finding.kind === 'coarseImage') return navigation.navigate('Layout', { courseId });

    const opensDetail = DETAIL_KINDS.includes(finding.kind);
    const controls = getFindingControls(document, finding);
    // A pair of controls on the canvas is a leg or two neighbours, so either one shows the location.
    const needsChoice = controls.length > (opensDetail ? 1 : 2);
    const control = needsChoice ? await chooseControl(controls) : controls[0];
    if (control === null) return;

    editorStore.getState().showCourse(courseId);
    if (LEG_KINDS.includes(finding.kind)) showLeg(courseId, finding.controlIds);
    else if (control) showControl(control, { opensDetail });
    navigation.popTo('Editor');
  };

  return {
    document,
    course,
    scopeId,
    setScopeId,
    findings: checkCourse(document, scopeId, translator),
    mapFindingCount: checkMap(document, translator).length,
    showFinding,
    applyFix: ({ edit }: FindingFix) => applyUndoableEdit(edit, translator.t('check.fixed')),
  };
}
