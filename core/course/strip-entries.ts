import type { Course, CourseSet } from '@/types/course';

export type StripEntry =
  { kind: 'course'; course: Course } | { kind: 'set'; courseSet: CourseSet; courseIds: string[] };

/** Each set is one entry at its first course's index. Only the expanded set lists its courses. */
export function buildStripEntries(
  courses: readonly Course[],
  courseSets: readonly CourseSet[],
  expandedSetId: string | null,
): StripEntry[] {
  const listedSets = new Set<CourseSet>();
  return courses.flatMap((course): StripEntry[] => {
    const courseSet = courseSets.find(({ id }) => id === course.setId);
    if (!courseSet) return [{ kind: 'course', course }];
    if (listedSets.has(courseSet)) return [];
    listedSets.add(courseSet);
    const members = courses.filter(({ setId }) => setId === courseSet.id);
    const visibleMembers = courseSet.id === expandedSetId ? members : [];
    return [
      { kind: 'set', courseSet, courseIds: members.map(({ id }) => id) },
      ...visibleMembers.map((member) => ({ kind: 'course' as const, course: member })),
    ];
  });
}
