import { CANVAS_COLOURS, DARK_PALETTE, LIGHT_PALETTE, SWATCH_COLOURS } from '@/constants/palette';

// The WCAG 2 level AA minimums.
const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findFailingPairs(foregrounds, backgrounds, minContrast) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => !(getContrast(...pair) >= minContrast));
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette meets WCAG AA', (_scheme, palette) => {
  const { page, card, inset, accentSelected, tones } = palette;

  test('for text on every background', () => {
    const tints = Object.values(tones).map((tone) => tone.background);
    const backgrounds = [page, card, inset, accentSelected, ...tints];
    expect(
      findFailingPairs([palette.text, palette.textSecondary], backgrounds, TEXT_CONTRAST),
    ).toEqual([]);
  });

  test.each(Object.entries(tones))('for %s text', (_tone, { foreground, background }) => {
    expect(findFailingPairs([foreground], [page, card, inset, background], TEXT_CONTRAST)).toEqual(
      [],
    );
  });

  test('for placeholders', () => {
    expect(getContrast(palette.placeholder, card)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test('for the label of a primary button', () => {
    expect(getContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test('for field outlines and selection borders', () => {
    expect(
      findFailingPairs([palette.outline, palette.accentText], [page, card], GRAPHIC_CONTRAST),
    ).toEqual([]);
  });
});

test('every swatch colour is visible on paper', () => {
  const colours = SWATCH_COLOURS.map(({ hex }) => hex);
  expect(findFailingPairs(colours, [CANVAS_COLOURS.paper], GRAPHIC_CONTRAST)).toEqual([]);
});
