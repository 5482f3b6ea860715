import { listChangedItems } from '@/core/collections';
import { isDeepEqual } from '@/core/structural-sharing';

test('an undefined property does not equal a property of another name', () => {
  expect(isDeepEqual({ fill: undefined }, { dash: [2, 1] })).toBe(false);
});

test.each([
  ['no change', 'abc', 'abc', ''],
  ['an insertion', 'abc', 'abxc', 'x'],
  ['a removal', 'abc', 'bc', 'a'],
  ['a replacement', 'abc', 'axc', 'bx'],
  ['a swap', 'abcd', 'acbd', 'bccb'],
])('the changed items after %s', (_name, previous, next, expected) => {
  expect(listChangedItems([...previous], [...next]).join('')).toBe(expected);
});
