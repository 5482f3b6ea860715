import {
  formatControlInput,
  parseControlInput,
  validateControlInput,
} from '@/core/input/control-input';
import { createTranslator } from '@/locales/translator';
import { buildControl } from '@/test/fixtures/documents';

const translator = createTranslator('en');
const CONTROL = buildControl('A', 0, 0, { code: 31 });
const OTHERS = [
  buildControl('B', 0, 0, { code: 45 }),
  buildControl('C', 0, 0, { code: 46, label: 'K' }),
  buildControl('D', 0, 0, { code: 47, label: '50' }),
];
const CODE_RANGE_MESSAGE = 'Enter a whole number from 31 to 999.';

function validateChanges(changes, control = CONTROL) {
  return validateControlInput(
    { ...formatControlInput(control), ...changes },
    control,
    [control, ...OTHERS],
    translator,
  );
}

test.each([
  [{ code: '45' }, { code: 'Code 45 is already used on this map.' }],
  [{ code: ' 046 ' }, { code: 'Code 46 is already used on this map.' }],
  [{ code: '30' }, { code: CODE_RANGE_MESSAGE }],
  [{ code: '1000' }, { code: CODE_RANGE_MESSAGE }],
  [{ code: '40.5' }, { code: CODE_RANGE_MESSAGE }],
  [{ code: '' }, { code: CODE_RANGE_MESSAGE }],
  [{ code: '50' }, { code: 'Another control already prints as 50.' }],
  [{ label: ' k' }, { label: 'Another control already prints as K.' }],
  [{ label: '45' }, { label: 'Another control already prints as 45.' }],
  [{ label: 'ABCDE' }, { label: 'Use at most 4 characters.' }],
  [{ points: '-5' }, { points: 'Enter a whole number from 0 to 999.' }],
])('rejects %j', (changes, expectedErrors) => {
  expect(validateChanges(changes)).toEqual(expectedErrors);
});

test.each([{ code: '999' }, { code: '031' }, { label: '46' }, { points: '0' }])(
  'accepts %j',
  (changes) => {
    expect(validateChanges(changes)).toEqual({});
  },
);

test('a control without a code can be edited without getting one', () => {
  expect(validateChanges({ text: 'Gate' }, { ...CONTROL, code: null })).toEqual({});
});

test('blank optional fields are stored as null', () => {
  const input = { ...formatControlInput(CONTROL), label: ' ', points: '' };
  expect(parseControlInput(input)).toMatchObject({ code: 31, label: null, points: null });
});
