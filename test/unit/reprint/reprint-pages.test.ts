import { DEFAULT_EXPORT_SETTINGS } from '@/core/export/export-pages';
import { getPaperSizeMm } from '@/core/page/paper';
import { buildReprintPages } from '@/core/reprint/reprint-pages';
import { buildLessonDocument, createPrintContext } from '@/test/fixtures/lessons';
import { runToCompletion } from '@/test/support/printed-pages';

test('a reprint of courses on different papers uses the largest one', () => {
  const document = buildLessonDocument();
  document.courses[1].paper = 'A3L';
  const work = buildReprintPages(
    ['course-1', 'course-2'],
    DEFAULT_EXPORT_SETTINGS,
    createPrintContext(document),
  );
  const pageSizes = runToCompletion(work).map(({ width, height }) => ({ width, height }));
  expect(pageSizes).toEqual(Array(3).fill(getPaperSizeMm('A3L')));
});
