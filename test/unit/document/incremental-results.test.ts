import fc from 'fast-check';

import { checkMap } from '@/core/check/check-map';
import { resolveCourse } from '@/core/course/resolve-course';
import { addControl, deleteControl, moveControl } from '@/core/edits/control-edits';
import { moveVisit } from '@/core/edits/visit-edits';
import { buildMapPage } from '@/core/page/map-page';
import { getHiddenArea } from '@/core/page/masks';
import { createRandomSource } from '@/core/random';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { parseMapFile } from '@/test/fixtures/map-files';
import { applyRandomEdit, createEditStepsArbitrary } from '@/test/fixtures/random-edits';
import { readFixture } from '@/test/support/library';
import { buildDocumentFromPositions, buildPage, PAGE_OPTIONS } from '@/test/support/map-page';
import { createTestServices } from '@/test/support/test-services';

const EDITING_OPTIONS = { ...PAGE_OPTIONS, isEditing: true };

/** A copy shares no object with `versions`, so no cached value applies to it. */
function expectSameAsUncached(versions, derive) {
  const results = versions.map((document) => derive(document));
  expect(results).toEqual(versions.map((document) => derive(JSON.parse(JSON.stringify(document)))));
}

function checkRandomEdits(derive) {
  const original = parseMapFile(readFixture('version-2.json').toString());
  const property = fc.property(createEditStepsArbitrary(30), (steps) => {
    const { generateId } = createTestServices();
    const versions = [original];
    for (const step of steps) versions.push(applyRandomEdit(versions.at(-1), step, generateId));
    expectSameAsUncached(versions, derive);
  });
  fc.assert(property, { seed: 5, numRuns: 15 });
}

describe('after each of any sequence of edits', () => {
  test('cached courses equal uncached ones', () => {
    checkRandomEdits((document) => document.courses.map(({ id }) => resolveCourse(document, id)));
  });

  test('the cached master map equals an uncached one', () => {
    checkRandomEdits((document) => buildMapPage(document, null, EDITING_OPTIONS).scene);
  });

  test('the first course’s cached page equals an uncached one', () => {
    checkRandomEdits(
      (document) => buildMapPage(document, document.courses[0]?.id ?? null, EDITING_OPTIONS).scene,
    );
  });

  test('cached findings equal uncached ones', () => {
    checkRandomEdits((document) => checkMap(document, PAGE_OPTIONS.translator));
  });
});

test('a course is not resolved again when a control is added to the master map', () => {
  const document = buildDocumentWithCourse();
  const edited = addControl(document, 'new', 'control', { x: 5, y: 5 });
  expect(resolveCourse(edited, 'Blue')).toBe(resolveCourse(document, 'Blue'));
});

describe('reused circles and numbers on a dense page equal newly drawn ones', () => {
  const random = createRandomSource(7);
  const pickPoint = () => ({ x: 100 + random() * 500, y: 100 + random() * 400 });
  const positions = Array.from({ length: 90 }, pickPoint).map(({ x, y }) => [x, y]);

  test.each([
    ['moving controls', (map, index) => moveControl(map, `c${index}`, pickPoint())],
    ['deleting controls', (map, index) => deleteControl(map, `c${index}`)],
    ['reordering controls', (map, index) => moveVisit(map, 'Blue', 89 - index, 0)],
    [
      'resizing the circles',
      (map, index) => ({ ...map, layout: { ...map.layout, circleMm: 4 + (index % 3) } }),
    ],
    ['moving the title', (map, index) => ({ ...map, titlePos: { x: 4 * index, y: 4 * index } })],
  ])('after %s', (_name, applyEdit) => {
    const versions = [buildDocumentFromPositions(positions, { mode: 'score' })];
    for (let index = 0; index < 30; index++) versions.push(applyEdit(versions.at(-1), index));
    expectSameAsUncached(versions, (document) => buildPage(document).scene);
  });
});

test('a control placed apart from 300 others changes only its batch of circles and its number', () => {
  const positions = Array.from({ length: 300 }, (_, index) => [
    200 + (index % 20) * 30,
    200 + Math.floor(index / 20) * 30,
  ]);
  const document = buildDocumentFromPositions(positions);
  const listShapes = (map) => buildMapPage(map, null, EDITING_OPTIONS).scene.layers.at(-1).shapes;
  const initialShapes = listShapes(document);

  const shapes = listShapes(addControl(document, 'new', 'control', { x: 1000, y: 700 }));

  expect(shapes.filter((shape) => !initialShapes.includes(shape)).map(({ key }) => key)).toEqual([
    'symbols-6-#A0289C-casing',
    'symbols-6-#A0289C',
    'new',
  ]);
});

test('a course without masks shares the hidden area of the master map', () => {
  const geometry = {
    shape: 'ellipse',
    points: [
      { x: 100, y: 100 },
      { x: 400, y: 300 },
    ],
  };
  const mask = { id: 'window', kind: 'mask', courseId: null, geometry, maskInvert: true };
  const document = buildDocumentWithCourse({}, { overlays: [mask] });
  expect(getHiddenArea(document, 'Blue')).toBe(getHiddenArea(document, null));
});
