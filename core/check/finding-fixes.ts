import { resolveCourse } from '@/core/course/resolve-course';
import { generateFreeCodes } from '@/core/document/codes';
import { deleteControl, updateControl, updateControls } from '@/core/edits/control-edits';
import { updateCourse } from '@/core/edits/course-edits';
import { updateLayout, updatePageSetup } from '@/core/edits/layout-edits';
import { assignUnusedPunches } from '@/core/kit/distinct-punches';
import { findCutOffControls, getPageFit } from '@/core/page/page-fit';
import type { MessageKey, Translator } from '@/locales/translator';
import type { DocumentEdit, IdGenerator, MapDocument } from '@/types/document';
import type { Finding } from '@/types/finding';
import type { LayoutSettings } from '@/types/layout';

import { getFindingControls } from './describe-finding';
import { checkPage } from './page-checks';
import { readUpsideDown } from './upside-down';

export interface FindingFix {
  label: string;
  edit: DocumentEdit;
}

/** In order of preference. A null position lets the page choose a free one. */
const LAYOUT_FIXES: Record<'underPanel' | 'underTitle', [MessageKey, Partial<LayoutSettings>][]> = {
  underPanel: [
    ['check.fixes.movePanel', { descPanelPos: null }],
    ['check.fixes.hidePanel', { showDescPanel: false }],
  ],
  underTitle: [
    ['check.fixes.moveTitle', { titlePos: null }],
    ['check.fixes.hideTitle', { showTitle: false }],
  ],
};

/** Null when the finding has no automatic fix. */
export function findFix(
  document: MapDocument,
  finding: Finding,
  generateId: IdGenerator,
  translator: Translator,
): FindingFix | null {
  const { t } = translator;
  const { kind, controlIds } = finding;
  switch (kind) {
    case 'noStart':
      return findStartFix(document, finding, translator);
    case 'offPage':
      return findPageSetupFix(document, finding, translator);
    case 'underPanel':
    case 'underTitle':
      return findLayoutFix(document, finding, LAYOUT_FIXES[kind], translator);
    case 'upsideDownCode':
      return findCodeFix(document, finding, translator);
    case 'missingPoints':
      return findPointsFix(document, finding, translator);
    case 'missingPunch':
      return {
        label: t('check.fixes.assignPunches', { count: controlIds.length }),
        edit: (current) => assignUnusedPunches(current, controlIds, generateId, translator),
      };
    case 'samePunch':
    case 'lookAlikePunch':
      return {
        label: t('check.fixes.separatePunches'),
        edit: (current) =>
          assignUnusedPunches(current, controlIds.slice(1), generateId, translator),
      };
    case 'unusedControl':
      return {
        label: t('check.fixes.deleteControls', { count: controlIds.length }),
        edit: (current) => controlIds.reduce(deleteControl, current),
      };
    default:
      return null;
  }
}

function findStartFix(
  document: MapDocument,
  { courseIds }: Finding,
  { t }: Translator,
): FindingFix | null {
  const start = resolveCourse(document, null).route.find(({ kind }) => kind === 'start');
  if (!start) return null;
  return {
    label: t('check.fixes.useStart'),
    edit: (current) =>
      courseIds.reduce(
        (edited, id) => (id ? updateCourse(edited, id, { startId: start.id }) : edited),
        current,
      ),
  };
}

/** Offers the first fix that works for all of the finding's courses. */
function findPageSetupFix(
  document: MapDocument,
  { courseIds }: Finding,
  { t }: Translator,
): FindingFix | null {
  for (const { kind, changes } of getPageFit(document, courseIds[0] ?? null).fixes) {
    const edit: DocumentEdit = (current) =>
      courseIds.reduce((edited, id) => updatePageSetup(edited, id, changes), current);
    const edited = edit(document);
    if (courseIds.every((id) => findCutOffControls(edited, id).length === 0)) {
      return { label: t(`check.fixes.${kind}`, { scale: changes.scaleDenominator ?? '' }), edit };
    }
  }
  return null;
}

/** Offers the first of `candidates` that clears the finding on all of its pages. */
function findLayoutFix(
  document: MapDocument,
  { kind, courseIds }: Finding,
  candidates: [MessageKey, Partial<LayoutSettings>][],
  translator: Translator,
): FindingFix | null {
  // Every course inherits the master map's layout, so nothing is hidden there.
  const allowedCandidates = courseIds.includes(null) ? candidates.slice(0, 1) : candidates;
  for (const [labelKey, changes] of allowedCandidates) {
    const edit: DocumentEdit = (current) =>
      courseIds.reduce((edited, id) => updateLayout(edited, id, changes), current);
    const edited = edit(document);
    const isUnresolved = courseIds.some((id) =>
      checkPage(edited, id, translator).some((other) => other.kind === kind),
    );
    if (!isUnresolved) return { label: translator.t(labelKey), edit };
  }
  return null;
}

/** Gives the second control the lowest free code that cannot be read upside down. */
function findCodeFix(
  document: MapDocument,
  finding: Finding,
  { t }: Translator,
): FindingFix | null {
  const [, control] = getFindingControls(document, finding);
  const code = [...generateFreeCodes(document)].find(
    (freeCode) => readUpsideDown(String(freeCode)) === null,
  );
  if (!control || code === undefined) return null;
  return {
    label: t('check.fixes.changeCode', { oldCode: String(control.code), code }),
    edit: (current) => updateControl(current, control.id, { code }),
  };
}

/** Gives the controls the lowest value that the course already uses. */
function findPointsFix(
  document: MapDocument,
  { controlIds, courseIds }: Finding,
  { t }: Translator,
): FindingFix {
  const { visits } = resolveCourse(document, courseIds[0] ?? null);
  const points = Math.min(...visits.flatMap(({ control }) => control.points ?? []));
  return {
    label: t('check.fixes.assignPoints', { count: points }),
    edit: (current) => updateControls(current, new Map(controlIds.map((id) => [id, { points }]))),
  };
}
