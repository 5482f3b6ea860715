import fc from 'fast-check';

import { checkMap } from '@/core/check/check-map';
import { resolveCourse } from '@/core/course/resolve-course';
import { addControl, deleteControl, moveControl } from '@/core/edits/control-edits';
import { moveVisit } from '@/core/edits/visit-edits';
import { createRandomSource } from '@/core/random';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { parseMapFile } from '@/test/fixtures/map-files';
import { applyRandomEdit, createEditStepsArbitrary } from '@/test/fixtures/random-edits';
import { readFixture } from '@/test/support/library';
import { buildDocumentFromPositions, buildPage, PAGE_OPTIONS } from '@/test/support/map-page';
import { createTestServices } from '@/test/support/test-services';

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

  test('cached findings equal uncached ones', () => {
    checkRandomEdits((document) => checkMap(document, PAGE_OPTIONS.translator));
  });
});

test('a course is not resolved again when a control is added to the master map', () => {
  const document = buildDocumentWithCourse();
  const edited = addControl(document, 'new', 'control', { x: 5, y: 5 });
  expect(resolveCourse(edited, 'Blue')).toBe(resolveCourse(document, 'Blue'));
});

describe('reused numbers on a dense page equal newly placed ones', () => {
  const random = createRandomSource(7);
  const pickPoint = () => ({ x: 100 + random() * 500, y: 100 + random() * 400 });
  const positions = Array.from({ length: 90 }, pickPoint).map(({ x, y }) => [x, y]);

  test.each([
    ['moving controls', (map, index) => moveControl(map, `c${index}`, pickPoint())],
    ['deleting controls', (map, index) => deleteControl(map, `c${index}`)],
    ['reordering controls', (map, index) => moveVisit(map, 'Blue', 89 - index, 0)],
    ['moving the title', (map, index) => ({ ...map, titlePos: { x: 4 * index, y: 4 * index } })],
  ])('after %s', (_name, applyEdit) => {
    const versions = [buildDocumentFromPositions(positions, { mode: 'score' })];
    for (let index = 0; index < 30; index++) versions.push(applyEdit(versions.at(-1), index));
    expectSameAsUncached(versions, (document) => buildPage(document).regions.numbers);
  });
});
