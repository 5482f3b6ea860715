import { createTranslator } from '@/locales/translator';

const { t, formatDistance } = createTranslator('fr');

test('French numbers have a decimal comma', () => {
  expect(formatDistance(1250)).toBe('1,25 km');
});

test('French uses the singular for zero', () => {
  expect(t('common.controlCount', { count: 0 })).toBe('0 balise');
});

test('French punctuation gets no-break spaces, but a user’s text does not', () => {
  expect(t('home.delete.title', { name: 'Parc : nord' })).toBe(
    'Supprimer «\u00a0Parc : nord\u00a0»\u00a0?',
  );
});
