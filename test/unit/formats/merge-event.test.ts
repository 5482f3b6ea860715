import { randomUUID } from 'node:crypto';

import { findCodeClashes } from '@/core/formats/code-clashes';
import { mergeEvent } from '@/core/formats/merge-event';
import { IOF3_XML, readEvent } from '@/test/fixtures/course-files';
import { buildControl, buildCourse, buildDocument } from '@/test/fixtures/documents';
import { summariseCourses, translator } from '@/test/support/course-import';

const EVENT = readEvent(IOF3_XML);
const EVENT_TO_IMAGE = [10, 0, 0, 10, 0, 800] as const;

/** The start and 31 are where the file has them; 32 is elsewhere. */
const DOCUMENT = buildDocument({
  controls: [
    buildControl('S', 105, 200, { kind: 'start' }),
    buildControl('A', 406, 200, { code: 31 }),
    buildControl('B', 900, 700, { code: 32, text: 'Oak' }),
  ],
  courses: [buildCourse('Été', ['A', 'B'], { startId: 'S' })],
});

function mergeTestEvent(resolutions = {}) {
  return mergeEvent(DOCUMENT, EVENT, {
    eventToImage: EVENT_TO_IMAGE,
    resolutions: new Map(Object.entries(resolutions)),
    generateId: randomUUID,
    translator,
  });
}

test('a clash defaults to one control at the same site, and to two otherwise', () => {
  expect(findCodeClashes(DOCUMENT, EVENT, EVENT_TO_IMAGE)).toMatchObject([
    { code: '31', defaultResolution: 'keepExisting' },
    { code: '32', defaultResolution: 'keepBoth' },
  ]);
});

test('the defaults leave every existing control untouched', () => {
  expect(mergeTestEvent().controls.slice(0, 3)).toEqual(DOCUMENT.controls);
});

test('keeping both gives the imported control a free code', () => {
  expect(summariseCourses(mergeTestEvent())[1].codes).toEqual(['31', '33']);
});

test('keeping the existing control routes the imported course through it', () => {
  expect(mergeTestEvent({ 32: 'keepExisting' }).courses[1].controlIds).toEqual(['A', 'B']);
});

test('replacing moves the control and keeps what the file does not state', () => {
  expect(mergeTestEvent({ 32: 'replace' }).controls[2]).toMatchObject({
    id: 'B',
    x: 405,
    y: 600,
    text: 'Oak',
  });
});

test('a start at the same site is reused', () => {
  expect(mergeTestEvent().courses[1].startId).toBe('S');
});

test('an imported course does not take an existing name', () => {
  expect(mergeTestEvent().courses.map(({ name }) => name)).toEqual(['Été', 'Été 2']);
});
