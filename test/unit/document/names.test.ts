import { createUniqueName } from '@/core/document/names';

test('a name that is shortened for its suffix keeps no half of a surrogate pair', () => {
  const name = `${'a'.repeat(57)}🌲`;
  expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(57)} 2`);
});
