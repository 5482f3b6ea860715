import type { CourseDifficulty, CourseLevel, CourseMode, CourseType } from '@/types/course';

export const COURSE_TYPES: readonly CourseType[] = [
  'discovery',
  'competition',
  'score',
  'star',
  'butterfly',
  'exercise',
];
export const COURSE_MODES: readonly CourseMode[] = ['line', 'score', 'star'];
export const COURSE_LEVELS: readonly CourseLevel[] = ['beginner', 'intermediate', 'advanced'];
export const COURSE_DIFFICULTIES: readonly CourseDifficulty[] = ['easy', 'medium', 'hard'];
