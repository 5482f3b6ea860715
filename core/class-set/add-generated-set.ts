import { addCourseSet } from '@/core/edits/course-edits';
import { formatLetterIndex } from '@/core/text';
import type { Translator } from '@/locales/translator';
import type { GeneratedSet } from '@/types/class-set';
import type { CourseLevel } from '@/types/course';
import type { IdGenerator, MapDocument } from '@/types/document';

export interface AddSetOptions {
  generateId: IdGenerator;
  translator: Translator;
  level?: CourseLevel;
}

/** The courses of set A are named A1, A2 and so on, so that two sets never share a name. */
export function addGeneratedSet(
  document: MapDocument,
  { kind, courses, startId, finishId }: GeneratedSet,
  { generateId, translator: { t }, level = 'beginner' }: AddSetOptions,
): MapDocument {
  const letter = findFreeSetLetter(document);
  return addCourseSet(
    document,
    { id: generateId(), kind, name: t(`classSet.setNames.${kind}`, { letter }) },
    courses.map(({ tier, controlIds }, index) => ({
      id: generateId(),
      name: t(`classSet.courseNames.${tier}`, { name: `${letter}${index + 1}` }),
      type: kind === 'starRotation' ? 'star' : 'discovery',
      level,
      controlIds,
      startId,
      finishId,
    })),
  );
}

function findFreeSetLetter({ courses }: MapDocument): string {
  const takenLetters = new Set(courses.map(({ name }) => /^([A-Z]+)\d/.exec(name)?.[1]));
  let index = 0;
  while (takenLetters.has(formatLetterIndex(index))) index++;
  return formatLetterIndex(index);
}
