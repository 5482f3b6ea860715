import svgpath from 'svgpath';

import { outlineLayerText } from '@/core/canvas/text-outlines';
import { getBoundingRect, getRectCentre } from '@/core/geometry/rect';
import { CAP_HEIGHT_RATIO } from '@/core/scene/text-metrics';

function buildText(text, fields = {}) {
  return { kind: 'text', text, x: 50, y: 30, fontSize: 10, fill: '#000000', ...fields };
}

function outlineShapes(shapes) {
  return outlineLayerText({ kind: 'shapes', key: 'layer', shapes }).shapes;
}

test('outlined text keeps its anchor, baseline and size', () => {
  const [{ transform, shapes }] = outlineShapes([buildText('HIH', { anchor: 'middle' })]);
  const points = [];
  svgpath(shapes[0].data)
    .matrix(transform)
    .abs()
    .iterate(([command], _index, x, y) => {
      if (command !== 'M') points.push({ x, y });
    });
  const bounds = getBoundingRect(points);
  expect(getRectCentre(bounds).x).toBeCloseTo(50, 1);
  expect(bounds.y + bounds.height).toBeCloseTo(30, 1);
  expect(bounds.height).toBeCloseTo(10 * CAP_HEIGHT_RATIO, 1);
});

describe('300 codes across a page', () => {
  const codes = Array.from({ length: 300 }, (_, index) =>
    buildText(String(31 + index), { x: (index * 37) % 297, fontSize: 4 }),
  );

  test('become 8 shapes', () => {
    expect(outlineShapes(codes)).toHaveLength(8);
  });

  test('change in only one shape when a code is removed', () => {
    const initialShapes = outlineShapes(codes);
    const shapes = outlineShapes(codes.filter(({ text }) => text !== '60'));
    expect(shapes.filter((shape, index) => shape !== initialShapes[index])).toHaveLength(1);
  });
});

test('text is not merged across a path that may cover it', () => {
  const background = { kind: 'path', data: 'M0 0H99V99Z', fill: '#FFFFFF' };
  const shapes = outlineShapes([buildText('1'), background, buildText('2')]);
  expect(shapes.map((shape) => shape.kind)).toEqual(['group', 'path', 'group']);
});

test('text with a character that has no outline stays text', () => {
  const text = buildText('森 1');
  expect(outlineShapes([text])).toEqual([text]);
});
