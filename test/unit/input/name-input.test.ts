import { validateName } from '@/core/input/name-input';
import { createTranslator } from '@/locales/translator';

test.each([
  ['P', true],
  [` ${'x'.repeat(60)} `, true],
  ['  ', 'Enter a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('validateName(%j) is %j', (name, expected) => {
  expect(validateName(name, createTranslator('en'))).toBe(expected);
});
