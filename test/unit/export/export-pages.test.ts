import {
  buildExportPages,
  DEFAULT_EXPORT_SETTINGS,
  doPagesShowImage,
  formatExportTitle,
} from '@/core/export/export-pages';
import { layOutPng } from '@/core/export/png-layout';
import { createSafeFileName } from '@/core/file-name';
import { getPaperSizeMm, PAPER_SIZES_PT } from '@/core/page/paper';
import { repeatScenes } from '@/core/scene/imposition';
import { createShapeScene } from '@/core/scene/place-scene';
import { buildLessonDocument, createPrintContext } from '@/test/fixtures/lessons';
import { listPrintedTexts } from '@/test/support/printed-pages';

function buildPages(changes, document = buildLessonDocument()) {
  const settings = { ...DEFAULT_EXPORT_SETTINGS, ...changes };
  return buildExportPages('course-1', settings, createPrintContext(document));
}

function layOutCopies(paper, pageCount) {
  const label = { kind: 'text', text: 'page', x: 9, y: 9, fontSize: 4, fill: '#000000' };
  return layOutPng(repeatScenes([createShapeScene(getPaperSizeMm(paper), [label])], pageCount));
}

test('map and card have the size of the paper', () => {
  expect(buildPages({ content: 'both' })).toMatchObject(Array(2).fill(getPaperSizeMm('A4L')));
});

test('a card alone needs no image', () => {
  expect(doPagesShowImage(buildPages({ content: 'card' }))).toBe(false);
});

test('loose descriptions come several to a page', () => {
  const [, sheet] = buildPages({ content: 'map', includeDescriptionSheets: true });
  expect(listPrintedTexts([sheet]).filter((text) => text === '31').length).toBeGreaterThan(8);
});

test('an exercise gets its solution as the last page', () => {
  const courseFields = { exercise: { kind: 'corridor', widthMetres: 20 } };
  const pages = buildPages({ includeSolution: true }, buildLessonDocument({ courseFields }));
  expect(listPrintedTexts(pages.slice(-1)).join()).toContain('Solution');
});

test('the file name keeps the course name when the map title is long', () => {
  const document = buildLessonDocument({ documentFields: { titleText: 'Riverside '.repeat(12) } });
  expect(createSafeFileName(formatExportTitle(document, 'Course 12'), 'pdf')).toMatch(
    /^Riverside .* - Course 12\.pdf$/,
  );
});

test.each([1, 2, 3])('a PNG of %i A4 pages has at least 200 dpi', (pageCount) => {
  const { scene, pixelWidth } = layOutCopies('A4L', pageCount);
  expect((pixelWidth / scene.width) * 25.4).toBeGreaterThanOrEqual(200);
});

test.each(Object.keys(PAPER_SIZES_PT))('a PNG holds three %s pages within 12 MP', (paper) => {
  const { scene, pixelWidth } = layOutCopies(paper, 3);
  expect(listPrintedTexts([scene])).toHaveLength(3);
  expect((pixelWidth ** 2 * scene.height) / scene.width).toBeLessThanOrEqual(12e6);
});

test('a whitespace-only title gives the same pages as an empty title', () => {
  const document = buildLessonDocument({ documentFields: { titleText: ' ' } });
  expect(listPrintedTexts(buildPages({}, document))).toEqual(listPrintedTexts(buildPages({})));
});
