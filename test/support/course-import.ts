import { describeError } from '@/core/errors';
import { readCourseFile } from '@/core/formats/read-course-file';
import { roundToDecimals } from '@/core/numbers';
import { importOntoBlankMap } from '@/dev/inspect/blank-map';
import { measureCourses } from '@/dev/inspect/report';
import { createTranslator } from '@/locales/translator';

export const translator = createTranslator('en');

/** `content` is a string or a Buffer. */
export function importDocument(content) {
  return importOntoBlankMap(readCourseFile(new Uint8Array(Buffer.from(content))), translator);
}

/** Lengths are rounded to 0.1 m. */
export function summariseCourses(document) {
  return measureCourses(document).map(({ name, codes, lengthM }) => ({
    name,
    codes,
    lengthM: lengthM && roundToDecimals(lengthM, 1),
  }));
}

/** The message that the user would see, or null when the file is accepted. */
export function getRefusalMessage(content) {
  try {
    importDocument(content);
    return null;
  } catch (error) {
    return describeError(error, translator);
  }
}
