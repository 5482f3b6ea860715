import { describeControl } from '@/core/descriptions/description-words';
import { getColumnSymbols } from '@/core/descriptions/symbols';
import { createTranslator } from '@/locales/translator';
import { buildDescription } from '@/test/fixtures/control-details';

const translators = { en: createTranslator('en'), fr: createTranslator('fr') };

function describeColumns(columns, language, text = '') {
  const control = { text, description: buildDescription(columns) };
  return describeControl(control, translators[language]).replaceAll('\u00a0', ' ');
}

test.each([
  [
    { c: '0.2NW', d: '2.4', f: '1.5', g: '11.1E' },
    'North-western boulder, 1.5 m high, east side',
    'Rocher nord-ouest, 1,5 m de haut, côté est',
  ],
  [{ d: '1.14', f: '2.5' }, 'Pit, 2.5 m deep', 'Trou, 2,5 m de profondeur'],
  [{ d: '1.14', e: '8.3' }, 'Deep pit', 'Trou profond'],
  [{ d: '1.12', e: '8.3', f: '8x4' }, 'Deep depression, 8 × 4 m', 'Dépression profonde, 8 × 4 m'],
  [{ d: '5.2', e: '5.2', f: '10.2' }, 'Path junction', 'Jonction des chemins'],
  [{ d: '5.2', e: '5.1', f: '10.1' }, 'Path and road crossing', 'Croisement entre chemin et route'],
  [{ d: '4.5', e: '4.5', g: '11.15' }, 'Between the thickets', 'Entre les fourrés'],
  [{ d: '2.4', e: '1.10', g: '11.15' }, 'Between boulder and knoll', 'Entre rocher et butte'],
  [{ d: '5.9', g: '11.7' }, 'Fence bend', 'Clôture, coude'],
  [{ d: '7.1', h: '12.1' }, 'First aid', 'Poste de secours'],
  [{}, '', ''],
])('words %j', (columns, expectedEnglish, expectedFrench) => {
  expect(describeColumns(columns, 'en')).toBe(expectedEnglish);
  expect(describeColumns(columns, 'fr')).toBe(expectedFrench);
});

test('free text replaces the wording of the symbols', () => {
  expect(describeColumns({ d: '2.4' }, 'en', ' By the slide ')).toBe('By the slide');
});

test.each(['en', 'fr'])('every selectable symbol has wording in %s', (language) => {
  for (const column of ['c', 'd', 'e', 'f', 'g', 'h']) {
    for (const { id } of getColumnSymbols(column)) {
      expect(describeColumns({ d: '1.10', [column]: id }, language)).toMatch(/^[^[%]+$/);
    }
  }
});
