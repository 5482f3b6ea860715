import { appendToGroup } from '@/core/collections';
import { resolveCourse } from '@/core/course/resolve-course';
import { doesCourseUseControl, findCourse } from '@/core/document/queries';
import { createDependencyCache, createLatestValueCache, memoizeByIdentity } from '@/core/memoize';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';
import type { Finding, FindingKind } from '@/types/finding';
import type { ResolvedCourse } from '@/types/resolved-course';

import { checkCompetition } from './competition-checks';
import {
  checkCodes,
  checkMissingDetails,
  checkMissingPoints,
  checkPunches,
  checkUnusedControls,
} from './control-checks';
import { checkPage } from './page-checks';
import { checkRoute } from './route-checks';

/** In the order in which findings are listed. */
export const FINDING_SEVERITIES: Record<FindingKind, 'error' | 'warning' | 'info'> = {
  noStart: 'error',
  offPage: 'error',
  underPanel: 'error',
  underTitle: 'error',
  underPiece: 'error',
  duplicateCode: 'error',
  samePunch: 'warning',
  lookAlikePunch: 'warning',
  outOfBounds: 'warning',
  upsideDownCode: 'warning',
  tooClose: 'warning',
  tooCloseOnSameFeature: 'warning',
  opposingLegs: 'warning',
  missingPunch: 'info',
  missingPoints: 'info',
  missingDescription: 'info',
  coarseImage: 'info',
  unusedControl: 'info',
  dogLeg: 'info',
};

const getCachedFindings = createLatestValueCache<Finding[]>();

/** Most severe first. `translator` only sizes the title; `describeFinding` formats a message. */
export function checkMap(document: MapDocument, translator: Translator): Finding[] {
  return getCachedFindings([document, translator], () =>
    sortFindings(runChecks(document, translator)),
  );
}

/** The findings that affect one course, or all of them for a null or unknown `courseId`. */
export function checkCourse(
  document: MapDocument,
  courseId: string | null,
  translator: Translator,
): Finding[] {
  const findings = checkMap(document, translator);
  const course = findCourse(document, courseId);
  if (!course) return findings;
  return findings.flatMap((finding) => {
    if (finding.courseIds.length > 0) return finding.courseIds.includes(course.id) ? finding : [];
    const controlIds = finding.controlIds.filter((id) => doesCourseUseControl(course, id));
    if (controlIds.length === 0) return [];
    // A conflict between two codes needs both of them, even when only one is in the course.
    const isConflict = finding.kind === 'duplicateCode' || finding.kind === 'upsideDownCode';
    return isConflict ? finding : { ...finding, controlIds };
  });
}

function runChecks(document: MapDocument, translator: Translator): Finding[] {
  const { visits } = resolveCourse(document, null);
  return [
    ...checkCodes(visits),
    ...checkMissingDetails(visits),
    ...checkUnusedControls(visits, document.courses),
    ...checkCoursesAndMasterPage(document, translator),
  ];
}

const getCachedMergedFindings = createLatestValueCache<Finding[]>();
const getCachedCourseFindings = createDependencyCache<Finding[]>();

/** After an edit of a control or a course, only the courses that it affects are checked again. */
function checkCoursesAndMasterPage(document: MapDocument, translator: Translator): Finding[] {
  const { controls, courses, updatedAt, exportedPageHashes, ...sharedFields } = document;
  const dependencies = [translator, ...Object.values(sharedFields)];
  const resolvedCourses = courses.map(({ id }) => resolveCourse(document, id));
  const masterPageFindings = checkPage(document, null, translator);
  return getCachedMergedFindings([...dependencies, ...resolvedCourses, ...masterPageFindings], () =>
    mergeFindings([
      ...checkCompetition(document, resolvedCourses),
      ...resolvedCourses.flatMap((resolved) =>
        getCachedCourseFindings(resolved, dependencies, () =>
          runCourseChecks(document, resolved, translator),
        ),
      ),
      ...masterPageFindings,
    ]),
  );
}

function runCourseChecks(
  document: MapDocument,
  resolved: ResolvedCourse,
  translator: Translator,
): Finding[] {
  return [
    ...checkPunches(resolved),
    ...checkMissingPoints(resolved),
    ...checkRoute(document, resolved),
    ...checkPage(document, resolved.course?.id ?? null, translator),
  ];
}

const getMergeKey = memoizeByIdentity(
  ({ kind, controlIds, measurement }: Finding) =>
    `${kind}/${controlIds.slice().sort().join()}/${measurement?.value}`,
);

/** The same problem with the same controls is one finding that lists all of its courses. */
function mergeFindings(findings: Finding[]): Finding[] {
  const groupsByKey = new Map<string, { first: Finding; courseIds: Finding['courseIds'] }>();
  for (const finding of findings) {
    const { courseIds } = finding;
    const key = getMergeKey(finding);
    const group = groupsByKey.get(key);
    if (group) group.courseIds = group.courseIds.concat(courseIds);
    else groupsByKey.set(key, { first: finding, courseIds });
  }
  return [...groupsByKey.values()].map(({ first, courseIds }) =>
    courseIds.length > 1 ? { ...first, courseIds: [...new Set(courseIds)] } : first,
  );
}

function sortFindings(findings: Finding[]): Finding[] {
  const findingsByKind = new Map<string, Finding[]>();
  findings.forEach((finding) => appendToGroup(findingsByKind, finding.kind, finding));
  return Object.keys(FINDING_SEVERITIES).flatMap((kind) => findingsByKind.get(kind) ?? []);
}
