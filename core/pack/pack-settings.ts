import { resolveCourse } from '@/core/course/resolve-course';
import { findControl } from '@/core/document/queries';
import { findCommonPaper } from '@/core/export/sheet-paper';
import { clampNumber } from '@/core/numbers';
import { getPaperSizeMm, splitPaper } from '@/core/page/paper';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { PackSettings } from '@/types/export';

export const MAX_COPY_COUNT = 60;
export const MAX_TEAM_COUNT = 60;
/** A class of thirty, in pairs. */
const MIN_DEFAULT_TEAM_COUNT = 15;

/** The courses that have at least one control in use. */
export function listPrintableCourses(document: MapDocument): Course[] {
  const isVisit = (controlId: string) => {
    const control = findControl(document, controlId);
    return control?.kind === 'control' && control.postState !== 'outOfUse';
  };
  return document.courses.filter(({ controlIds }) => controlIds.some(isVisit));
}

/** A null `courseIds` selects every printable course. */
export function createPackSettings(
  document: MapDocument,
  courseIds: readonly string[] | null,
): PackSettings {
  const courses = listPrintableCourses(document).filter(
    ({ id }) => courseIds?.includes(id) ?? true,
  );
  const pageSizes = courses.map(({ paper }) => getPaperSizeMm(paper ?? document.paper));
  const paper = courses.length > 0 ? findCommonPaper(pageSizes) : document.paper;
  return {
    courseIds: courses.map(({ id }) => id),
    copyCount: 1,
    paperFormat: splitPaper(paper).format,
    mapsPerSheet: 1,
    scaleDenominator: null,
    cards: 'onMap',
    hideCodes: false,
    copierMode: false,
    includeAnswerKey: true,
    includeFlagList: true,
    includeTeamGrid: true,
    teamCount: clampNumber(courses.length, MIN_DEFAULT_TEAM_COUNT, MAX_TEAM_COUNT),
    includeMarkers: false,
  };
}

/** A scale that was chosen for one slot size is dropped when that size changes. */
export function updatePackSettings(
  settings: PackSettings,
  changes: Partial<PackSettings>,
): PackSettings {
  const updated = { ...settings, ...changes };
  const isSameSlot =
    updated.mapsPerSheet === settings.mapsPerSheet && updated.paperFormat === settings.paperFormat;
  return isSameSlot ? updated : { ...updated, scaleDenominator: null };
}

/** False when the answer key would hold nothing that the blank cards do not already show. */
export function canVerifyVisits(document: MapDocument, settings: PackSettings): boolean {
  return (
    settings.hideCodes ||
    settings.courseIds.some((courseId) => {
      const { course, visits } = resolveCourse(document, courseId);
      return course?.hideCodes || visits.some(({ control, punch }) => punch || control.answer);
    })
  );
}
