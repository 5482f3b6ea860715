import svgpath from 'svgpath';

import { isPointInPolygon } from '@/core/geometry/polygon';
import { buildMapPage } from '@/core/page/map-page';
import { createTranslator } from '@/locales/translator';
import { buildControl, buildCourse, buildDocument } from '@/test/fixtures/documents';

export const PAGE_OPTIONS = { translator: createTranslator('en'), date: null };

export function buildPage(document, options = {}, courseId = 'Blue') {
  return buildMapPage(document, courseId, { ...PAGE_OPTIONS, ...options });
}

/** The course "Blue" visits controls "c0", "c1", … at `positions`, with no start or finish. */
export function buildDocumentFromPositions(positions, courseFields = {}, documentFields = {}) {
  const controls = positions.map(([x, y], index) =>
    buildControl(`c${index}`, x, y, { code: 31 + index }),
  );
  const course = buildCourse(
    'Blue',
    controls.map((control) => control.id),
    courseFields,
  );
  return buildDocument({ controls, courses: [course], ...documentFields });
}

function flattenShapes(shapes) {
  return shapes.flatMap((shape) => [shape, ...flattenShapes(shape.shapes ?? [])]);
}

/** Finds a layer or a shape at any depth. */
export function findByKey(scene, key) {
  return flattenShapes(scene.layers).find((shape) => shape.key === key);
}

/** The texts of the whole scene, or of the layer or group with `key`. */
export function listTexts(scene, key?) {
  return flattenShapes(key ? [findByKey(scene, key)] : scene.layers)
    .filter((shape) => shape.kind === 'text')
    .map((shape) => shape.text);
}

/** The end points of each subpath's segments. */
export function listSubpaths({ data }) {
  const subpaths = [];
  svgpath(data)
    .abs()
    .iterate(([command, ...values]) => {
      if (command === 'M') subpaths.push([]);
      if (command !== 'Z') subpaths.at(-1).push({ x: values.at(-2), y: values.at(-1) });
    });
  return subpaths;
}

/** Whether the mask group with `key` covers the image pixel. */
export function isPixelHidden(scene, x, y, key = 'mask') {
  const group = flattenShapes(scene.layers).find(
    (shape) => shape.kind === 'group' && shape.key === key,
  );
  const polygons = group ? listSubpaths(group.shapes[0]) : [];
  return polygons.filter((polygon) => isPointInPolygon({ x, y }, polygon)).length % 2 === 1;
}

export function listPieceLayers(scene) {
  return scene.layers.filter((layer) => layer.kind === 'image' && layer.key !== 'map');
}

export function expectPointNear(actual, x, y) {
  expect(actual).toMatchObject({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
}
