import { FILE_HEADER_BYTE_COUNT } from '@/core/file-kind';
import { rejectForeignSignature } from '@/core/formats/foreign-file';
import { assertCourseFileSize } from '@/core/formats/limits';
import { readCourseFile } from '@/core/formats/read-course-file';
import type { CourseEvent } from '@/types/course-event';
import type { PickedFile } from '@/types/files';

import { readFileHeader } from './file-access';
import type { FileStore } from './ports';

/** A foreign or oversize file is refused before it is loaded into memory. */
export async function loadCourseFile(files: FileStore, file: PickedFile): Promise<CourseEvent> {
  rejectForeignSignature(await readFileHeader(files, file, FILE_HEADER_BYTE_COUNT));
  assertCourseFileSize(file.byteCount);
  return readCourseFile(await files.readBytes(file.path));
}
