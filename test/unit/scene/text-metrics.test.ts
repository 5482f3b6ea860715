import fc from 'fast-check';

import { fitText, measureText, wrapText } from '@/core/scene/text-metrics';

test('digits have the width of Arial digits', () => {
  expect(measureText('31', 10)).toBeCloseTo(11.12, 2);
});

test('a combining accent adds no width', () => {
  expect(measureText('Fore\u0302t', 10)).toBe(measureText('Forêt', 10));
});

test('wrapText breaks at spaces and keeps empty lines', () => {
  const maxWidth = measureText('north side', 4);
  expect(wrapText('north side of\n\nthe pond', maxWidth, 4)).toEqual([
    'north side',
    'of',
    '',
    'the pond',
  ]);
});

test('wrapText loses no character and never exceeds the width', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), (text) => {
    const lines = wrapText(text, 20, 4);
    expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    for (const line of lines) expect(measureText(line, 4)).toBeLessThan(20.001);
  });
  fc.assert(property, { seed: 1 });
});

test('fitText reduces the size before it truncates', () => {
  const { text, fontSize } = fitText('Riverside', measureText('Riverside', 8), 10);
  expect(text).toBe('Riverside');
  expect(fontSize).toBeCloseTo(8);
});

test('fitText truncates at the minimum size', () => {
  const { text, fontSize } = fitText('Riverside Country Park', 30, 10);
  expect(text).toMatch(/^River.*…$/);
  expect(measureText(text, fontSize)).toBeLessThanOrEqual(30);
});
