import fc from 'fast-check';

import { createSafeFileName } from '@/core/file-name';

test.each([
  ['Park – Blue', 'Park – Blue.pdf'],
  ['Forêt <5e> & "Ł"/2', 'Forêt 5e & Ł 2.pdf'],
  ['../../secret', 'secret.pdf'],
  ['100% fun #1?', '100 fun 1.pdf'],
  ['The end...', 'The end.pdf'],
  ['con', '_con.pdf'],
  [' /// ', 'Pinpunch.pdf'],
])('%s becomes %s', (title, expected) => {
  expect(createSafeFileName(title, 'pdf')).toBe(expected);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const fileName = createSafeFileName(title, 'pinpunch');
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.pinpunch$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
