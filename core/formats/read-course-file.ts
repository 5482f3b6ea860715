import { UserFacingError } from '@/core/errors';
import { sumNumbers } from '@/core/numbers';
import type { CourseEvent } from '@/types/course-event';

import { createForeignXmlError, rejectForeignSignature } from './foreign-file';
import { readIof2Event } from './iof2-reader';
import { readIof3Event } from './iof3-reader';
import { assertCourseFileSize, assertWithinLimit } from './limits';
import { normaliseEvent } from './normalise-event';
import { readPpenEvent } from './ppen-reader';
import { findChild, parseXml, type XmlElement } from './xml';

/** Recognises the format by content alone. Throws `UserFacingError` for a file that it refuses. */
export function readCourseFile(bytes: Uint8Array): CourseEvent {
  rejectForeignSignature(bytes);
  assertCourseFileSize(bytes.length);
  const event = normaliseEvent(readEvent(parseXml(bytes)));
  const { controls, courses, overlays, omissions } = event;
  assertWithinLimit('controls', controls.length);
  assertWithinLimit('courses', courses.length);
  assertWithinLimit('visits', sumNumbers(courses.map(({ visits }) => visits.length)));
  assertWithinLimit(
    'overlays',
    overlays.length + sumNumbers(courses.map((course) => course.overlays?.length ?? 0)),
  );
  if (controls.length > 0) return event;
  const hasCodesOnly = omissions.some(
    ({ kind }) => kind === 'controlWithoutPosition' || kind === 'unknownVisit',
  );
  throw new UserFacingError(`courseFile.errors.${hasCodesOnly ? 'noPositions' : 'noControls'}`);
}

function readEvent(root: XmlElement): CourseEvent {
  if (root.name === 'course-scribe-event') return readPpenEvent(root);
  if (root.name !== 'CourseData') throw createForeignXmlError(root.name);
  return findChild(root, 'RaceCourseData') ? readIof3Event(root) : readIof2Event(root);
}
