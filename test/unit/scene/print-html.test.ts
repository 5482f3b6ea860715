import { buildCourseScenes } from '@/core/page/course-scenes';
import { getPaperSizeMm, PAPER_SIZES_PT } from '@/core/page/paper';
import { createShapeScene } from '@/core/scene/place-scene';
import { buildPrintHtml, getPageSizePt } from '@/core/scene/print-html';
import { buildLessonDocument, createPrintContext } from '@/test/fixtures/lessons';

const IMAGE = { width: 1000, height: 800, mimeType: 'image/jpeg', base64: 'SU1BR0UtQllURVM=' };

function buildCourseHtml() {
  const context = createPrintContext(buildLessonDocument());
  const { document } = context;
  const pages = document.courses.flatMap(({ id }) => buildCourseScenes(document, id, context));
  return buildPrintHtml(pages, IMAGE);
}

test('four pages reference one embedded image', () => {
  const html = buildCourseHtml();
  expect(html.split(IMAGE.base64)).toHaveLength(2);
  expect(html.match(/<use /g)).toHaveLength(4);
});

test('the style sheet has no absolute length', () => {
  const [, styleSheet] = buildCourseHtml().match(/<style>(.*)<\/style>/);
  expect(styleSheet.replace(/url\([^)]*\)/g, '')).not.toMatch(/\d(mm|cm|in|pt|px)/);
});

test('the document has no mask, script or external URL', () => {
  expect(buildCourseHtml()).not.toMatch(/<mask|<script|https?:|file:/);
});

test('the viewBox is in millimetres and 2 mm shorter than the paper', () => {
  expect(buildCourseHtml()).toContain('viewBox="0 0 297.039 207.903"');
});

test('text, attribute values and the title are escaped', () => {
  const value = '"><b>&';
  const scene = createShapeScene(getPaperSizeMm('A4P'), [
    { kind: 'text', x: 0, y: 0, text: value, fontSize: 4, fill: value },
    { kind: 'path', data: value, stroke: value },
  ]);
  const html = buildPrintHtml([scene], null, value);
  expect(html).not.toContain('<b>');
  expect(html.match(/&quot;&gt;&lt;b&gt;&amp;/g)).toHaveLength(5);
});

test.each(Object.entries(PAPER_SIZES_PT))(
  '%s converts back to its size in points',
  (paper, size) => {
    expect(getPageSizePt(getPaperSizeMm(paper))).toEqual(size);
  },
);
