import { parseFeatureSize, serialiseFeatureSize } from '@/core/descriptions/feature-size';
import { getSymbolName, searchSymbols } from '@/core/descriptions/symbol-search';
import { findCellSymbol, findSymbol, getColumnSymbols } from '@/core/descriptions/symbols';
import { DESCRIPTION_SYMBOLS } from '@/generated/description-symbols';
import { createTranslator } from '@/locales/translator';

describe('generated glyphs', () => {
  test('cover the 183 symbols of the source package', () => {
    expect(DESCRIPTION_SYMBOLS.filter(({ parts }) => parts.length > 0)).toHaveLength(183);
  });

  test('use relative path commands only', () => {
    for (const { data } of DESCRIPTION_SYMBOLS.flatMap(({ parts }) => parts)) {
      expect(data).toMatch(/^m[mlcaz\d .-]+$/);
    }
  });

  test('draw a solid shape without a stroke', () => {
    expect(findSymbol('2.4').parts.map(({ strokeWidth }) => strokeWidth)).toEqual([0]);
  });

  test('fill the curved arrow of the map flip', () => {
    const filledPart = findSymbol('15.6').parts.find(({ strokeWidth }) => strokeWidth === 0);
    expect(filledPart.data).toContain('c');
  });
});

describe('symbol search', () => {
  test.each([
    ['fr', 'd', 'eperon', ['1.2']],
    ['fr', 'd', 'CLÔTURE', ['5.9']],
    ['fr', 'd', 'trou d’eau', ['3.3', '3.11']],
    ['fr', 'd', 'batiment', ['5.11']],
    ['fr', 'g', 'cote nord-est', ['11.1NE']],
    ['en', 'd', ' re-entrant ', ['1.3']],
    ['en', 'd', 'unicorn', []],
  ])('in %s, column %s matches "%s"', (language, column, query, expectedIds) => {
    const results = searchSymbols(getColumnSymbols(column), query, createTranslator(language));
    expect(results.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('names in French the selectable symbols that the source package does not', () => {
    const untranslated = DESCRIPTION_SYMBOLS.filter(({ column, names }) => column && !names.fr);
    const names = untranslated.map((symbol) => getSymbolName(symbol, createTranslator('fr')));
    expect(names).toEqual(['Tranchée', 'Massif de fleurs, zone interdite', 'Voie ferrée']);
  });
});

describe('column F sizes', () => {
  test.each([
    [' 2,5 m', '2.5'],
    ['8 × 4', '8x4'],
    ['8X4m', '8x4'],
    [',5 / 3', '0.5/3'],
    ['2|3', '2|3'],
  ])('"%s" is stored as "%s"', (text, expected) => {
    expect(serialiseFeatureSize(parseFeatureSize(text))).toBe(expected);
  });

  test.each(['', 'big', '2x', '1x2x3', '-1'])('"%s" is rejected', (text) => {
    expect(parseFeatureSize(text)).toBeNull();
  });

  test.each(['2.5', '10.1'])('a height of %s is not read back as a symbol id', (text) => {
    expect(findCellSymbol('f', serialiseFeatureSize(parseFeatureSize(text)))).toBeNull();
  });
});
