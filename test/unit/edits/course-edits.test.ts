import {
  addCourse,
  addCourseSet,
  deleteCourses,
  duplicateCourse,
  reverseCourse,
  setCourseType,
} from '@/core/edits/course-edits';
import { insertVisit, moveVisit } from '@/core/edits/visit-edits';
import { buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';

const TEXT_OVERLAY = {
  id: 'T',
  mapId: MAP_ID,
  courseId: 'Blue',
  kind: 'text',
  text: 'Mind the road',
  fontPt: 12,
  geometry: { shape: 'point', points: [{ x: 5, y: 5 }] },
};

test("a new course takes the map's first start and finish", () => {
  const document = addCourse(buildDocumentWithCourse(), { id: 'N', name: 'Red' });
  expect(document.courses[1]).toMatchObject({ startId: 'S', finishId: 'F' });
});

test('a taken course name gets a number', () => {
  const document = addCourse(buildDocumentWithCourse(), { id: 'N', name: 'Blue' });
  expect(document.courses[1].name).toBe('Blue 2');
});

test('the type presets the mode', () => {
  expect(setCourseType(buildDocumentWithCourse(), 'Blue', 'star').courses[0].mode).toBe('star');
});

test('a control cannot be visited twice in a row', () => {
  const document = buildDocumentWithCourse();
  expect(insertVisit(document, 'Blue', 'C')).toBe(document);
});

test('moving the last visit to index 0 shifts the others', () => {
  expect(moveVisit(buildDocumentWithCourse(), 'Blue', 2, 0).courses[0].controlIds).toEqual([
    ...'CAB',
  ]);
});

test('reversing a course reverses its visits', () => {
  expect(reverseCourse(buildDocumentWithCourse(), 'Blue').courses[0].controlIds).toEqual([
    ...'CBA',
  ]);
});

test("a duplicate gets copies of the course's overlays", () => {
  const document = buildDocumentWithCourse({}, { overlays: [TEXT_OVERLAY] });
  const { overlays } = duplicateCourse(document, 'Blue', { id: 'N', name: 'Copy' }, () => 'T2');
  expect(overlays).toEqual([TEXT_OVERLAY, { ...TEXT_OVERLAY, id: 'T2', courseId: 'N' }]);
});

test('deleting a course deletes its overlays', () => {
  const document = buildDocumentWithCourse({}, { overlays: [TEXT_OVERLAY] });
  expect(deleteCourses(document, ['Blue']).overlays).toEqual([]);
});

test('deleting the last course of a set deletes the set', () => {
  const courseSet = { id: 'set', name: 'Class', kind: 'class' };
  const document = addCourseSet(buildDocumentWithCourse(), courseSet, [{ id: 'N', name: 'A' }]);
  expect(deleteCourses(document, ['N']).courseSets).toEqual([]);
});
