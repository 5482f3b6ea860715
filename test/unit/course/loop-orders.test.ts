import { randomUUID } from 'node:crypto';

import { getCourseTotals } from '@/core/course/course-totals';
import { buildLoopOrders } from '@/core/course/loop-orders';
import { findLoopGroup } from '@/core/course/loops';
import { resolveCourse } from '@/core/course/resolve-course';
import { addLoopOrders } from '@/core/edits/loop-order-edits';
import { buildControl, buildCourse, buildDocument } from '@/test/fixtures/documents';

/** Each character of `route` is a control id. S is the start and F the finish. */
function buildLoopDocument(route, courseFields = {}) {
  const controls = [...'SFHPQabcdefg'].map((id, index) =>
    buildControl(id, (index * 379) % 1000, (index * index * 53) % 800, {
      kind: { S: 'start', F: 'finish' }[id] ?? 'control',
    }),
  );
  const course = buildCourse('Loops', [...route], { startId: 'S', finishId: 'F', ...courseFields });
  return buildDocument({ controls, courses: [course] });
}

function getOrders(document) {
  const [course] = document.courses;
  return buildLoopOrders(course, findLoopGroup(document, course).loops);
}

function getRoutes(document) {
  return getOrders(document).map((order) => order.controlIds.join(''));
}

test('three loops give the six lettered orders', () => {
  const letters = getOrders(buildLoopDocument('HabHcdHefH')).map((order) => order.letters);
  expect(letters).toEqual(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA']);
});

test('three loops give six courses of equal length', () => {
  const original = buildLoopDocument('gHabHcHdefH');
  const document = addLoopOrders(original, original.courses[0], getOrders(original), randomUUID);
  const [expectedLength, ...lengths] = document.courses.map(
    (course) => getCourseTotals(document, resolveCourse(document, course.id)).lengthMetres,
  );
  expect(lengths).toEqual(Array(6).fill(expect.closeTo(expectedLength, 6)));
});

test('visits before and after the loops keep their index', () => {
  expect(getRoutes(buildLoopDocument('aHbcHdHe'))).toEqual(['aHbcHdHe', 'aHdHbcHe']);
});

test('the start can be the hub', () => {
  expect(getRoutes(buildLoopDocument('abScd', { finishId: 'S' }))).toEqual(['abScd', 'cdSab']);
});

test('a phi loop exchanges its two forward branches', () => {
  expect(getRoutes(buildLoopDocument('PaQcPbQ'))).toEqual(['PaQcPbQ', 'PbQcPaQ']);
});

test('six loops give 24 orders in which each loop comes first four times', () => {
  const firstLetters = getOrders(buildLoopDocument('HaHbHcHdHeHfH')).map(
    ({ letters }) => letters[0],
  );
  expect(firstLetters.join('')).toBe('AAAABBBBCCCCDDDDEEEEFFFF');
});

test.each(['abc', 'HabH', 'HabHabH'])('route %s has no loops to exchange', (route) => {
  const document = buildLoopDocument(route);
  expect(findLoopGroup(document, document.courses[0])).toBeNull();
});
