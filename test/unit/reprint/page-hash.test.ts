import fc from 'fast-check';

import { moveControl, updateControl } from '@/core/edits/control-edits';
import { updateLayout } from '@/core/edits/layout-edits';
import { updatePunch } from '@/core/edits/punch-edits';
import * as courseScenes from '@/core/page/course-scenes';
import { findOutdatedCourseIds, hashCourses } from '@/core/reprint/page-hash';
import { buildLessonDocument } from '@/test/fixtures/lessons';
import { runToCompletion } from '@/test/support/printed-pages';

const ALL_COURSE_IDS = ['course-1', 'course-2', 'course-3', 'course-4'];
const COURSES_WITH_C1 = ['course-1', 'course-2'];
const SINGLE_PIN = Array.from({ length: 49 }, (_, index) => index === 0);

const EDITS = [
  ['moving a post', (document) => moveControl(document, 'C1', { x: 640, y: 470 }), COURSES_WITH_C1],
  ['moving an unused post', (document) => moveControl(document, 'C9', { x: 9, y: 9 }), []],
  [
    'taking a post out of use',
    (document) => updateControl(document, 'C1', { postState: 'outOfUse' }),
    COURSES_WITH_C1,
  ],
  ['a note on a post', (document) => updateControl(document, 'C1', { postNote: 'Loose' }), []],
  ['a new answer', (document) => updateControl(document, 'C1', { answer: 'Oak' }), COURSES_WITH_C1],
  ['new pins', (document) => updatePunch(document, 'P1', { pins: SINGLE_PIN }), COURSES_WITH_C1],
  ['renaming a punch', (document) => updatePunch(document, 'P1', { name: 'Red' }), []],
  ['larger circles', (document) => updateLayout(document, null, { circleMm: 8 }), ALL_COURSE_IDS],
  [
    'larger circles on one course',
    (document) => updateLayout(document, 'course-3', { circleMm: 8 }),
    ['course-3'],
  ],
  ['a new image', (document) => ({ ...document, imageUri: 'image-2.jpg' }), ALL_COURSE_IDS],
  ['locking the map', (document) => ({ ...document, locked: true }), []],
];

function buildExportedDocument() {
  const document = buildLessonDocument();
  const exportedPageHashes = runToCompletion(hashCourses(document, document.courses));
  return { ...document, exportedPageHashes };
}

const listOutdatedIds = (document) => runToCompletion(findOutdatedCourseIds(document));
const reloadDocument = (document) => JSON.parse(JSON.stringify(document));

test.each(EDITS)('%s marks exactly the courses whose pages change', (_name, edit, expected) => {
  expect(listOutdatedIds(edit(buildExportedDocument()))).toEqual(expected);
});

test('a course that was never exported is not outdated', () => {
  expect(listOutdatedIds(moveControl(buildLessonDocument(), 'C1', { x: 9, y: 9 }))).toEqual([]);
});

test('a reloaded document has the same hashes', () => {
  expect(listOutdatedIds(reloadDocument(buildExportedDocument()))).toEqual([]);
});

describe('after a release that draws every page differently', () => {
  let document;

  beforeEach(() => {
    document = reloadDocument(buildExportedDocument());
    jest.spyOn(courseScenes, 'buildCourseScenes').mockReturnValue([]);
  });
  afterEach(() => jest.restoreAllMocks());

  test('no course is marked', () => {
    expect(listOutdatedIds(document)).toEqual([]);
  });

  test('checking a post marks no course', () => {
    const check = { postState: 'needsRepair', lastCheckedAt: '2027-03-15T10:00:00Z' };
    expect(listOutdatedIds(updateControl(document, 'C1', check))).toEqual([]);
  });

  test('moving a post marks only its courses', () => {
    expect(listOutdatedIds(moveControl(document, 'C1', { x: 9, y: 9 }))).toEqual(COURSES_WITH_C1);
  });
});

test('cached hashes equal fresh ones after any sequence of edits', () => {
  const edits = fc.array(fc.constantFrom(...EDITS.map(([, edit]) => edit)), { maxLength: 4 });
  const property = fc.property(edits, (sequence) => {
    let document = buildExportedDocument();
    for (const edit of sequence) {
      document = edit(document);
      expect(listOutdatedIds(document)).toEqual(listOutdatedIds(reloadDocument(document)));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 25 });
});

test('only the courses of a moved post are drawn again', () => {
  const document = moveControl(buildExportedDocument(), 'C1', { x: 640, y: 470 });
  const buildScenes = jest.spyOn(courseScenes, 'buildCourseScenes');
  listOutdatedIds(document);
  expect(buildScenes.mock.calls.map(([, courseId]) => courseId)).toEqual(COURSES_WITH_C1);
  buildScenes.mockRestore();
});
