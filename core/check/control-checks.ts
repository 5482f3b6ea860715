import { hasDescription } from '@/core/descriptions/symbols';
import { getComparableCode } from '@/core/document/codes';
import { createLatestValueCache } from '@/core/memoize';
import { getLookAlikeKey } from '@/core/punch/pins';
import type { Course } from '@/types/course';
import type { Finding, FindingKind } from '@/types/finding';
import type { ResolvedCourse, Visit } from '@/types/resolved-course';

import { readUpsideDown } from './upside-down';

/** Checks the all-controls map's visits, which list each control in use once. */
export function checkCodes(visits: Visit[]): Finding[] {
  const visitsByCode = groupVisits(visits, ({ control }) => getComparableCode(control));
  const findings: Finding[] = [];
  for (const [code, group] of visitsByCode) {
    if (group.length > 1) findings.push(createFinding('duplicateCode', group, []));
    const rotatedCode = readUpsideDown(code);
    if (rotatedCode === null || rotatedCode <= code) continue;
    // Labels are exempt: every set of flags numbered from 1 has a 6 and a 9.
    const rotatedGroup = visitsByCode.get(rotatedCode) ?? [];
    const pair = [group, rotatedGroup].flatMap(
      (candidates) => candidates.find(({ control }) => control.label === null) ?? [],
    );
    if (pair.length === 2) findings.push(createFinding('upsideDownCode', pair, []));
  }
  return findings;
}

const getCachedUsedIds = createLatestValueCache<Set<string>>();

export function checkUnusedControls(visits: Visit[], courses: Course[]): Finding[] {
  const usedIds = getCachedUsedIds(
    [courses],
    () => new Set(courses.flatMap(({ controlIds }) => controlIds)),
  );
  return checkCompleteness('unusedControl', visits, [], ({ control }) => usedIds.has(control.id));
}

export function checkMissingDetails(visits: Visit[]): Finding[] {
  return [
    ...checkCompleteness('missingPunch', visits, [], ({ punch }) => punch !== null),
    ...checkCompleteness('missingDescription', visits, [], ({ control }) =>
      hasDescription(control),
    ),
  ];
}

export function checkMissingPoints({ course, visits }: ResolvedCourse): Finding[] {
  if (course?.mode !== 'score') return [];
  return checkCompleteness(
    'missingPoints',
    visits,
    [course.id],
    ({ control }) => control.points !== null,
  );
}

export function checkPunches({ course, visits }: ResolvedCourse): Finding[] {
  const findings: Finding[] = [];
  for (const group of groupVisits(
    visits,
    ({ punch }) => punch && getLookAlikeKey(punch.pins),
  ).values()) {
    if (group.length === 1) continue;
    const patternCount = new Set(group.map(({ punch }) => punch?.pins.join())).size;
    const kind = patternCount === 1 ? 'samePunch' : 'lookAlikePunch';
    findings.push(createFinding(kind, group, [course?.id ?? null]));
  }
  return findings;
}

/** One finding for the visits that fail `isComplete`, unless all of them do. */
function checkCompleteness(
  kind: FindingKind,
  visits: Visit[],
  courseIds: Finding['courseIds'],
  isComplete: (visit: Visit) => boolean,
): Finding[] {
  const incomplete = visits.filter((visit) => !isComplete(visit));
  const isInconsistent = incomplete.length > 0 && incomplete.length < visits.length;
  return isInconsistent ? [createFinding(kind, incomplete, courseIds)] : [];
}

/** Leaves out repeated visits to a control, and visits whose key is null or empty. */
function groupVisits(
  visits: Visit[],
  getKey: (visit: Visit) => string | null,
): Map<string, Visit[]> {
  const groups = new Map<string, Visit[]>();
  for (const visit of visits) {
    const key = getKey(visit);
    if (!key) continue;
    const group = groups.get(key);
    if (!group) groups.set(key, [visit]);
    else if (!group.some(({ control }) => control === visit.control)) group.push(visit);
  }
  return groups;
}

function createFinding(
  kind: FindingKind,
  visits: Visit[],
  courseIds: Finding['courseIds'],
): Finding {
  return { kind, controlIds: visits.map(({ control }) => control.id), courseIds };
}
