import { parseDecimal, parseInteger, parseScale } from '@/core/input/number-input';

describe('parseDecimal', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 12,5 m ', 12.5],
    ['100M', 100],
    [',5', 0.5],
    ['12.', 12],
    ['0,350', 0.35],
    ['1 500', 1500],
    ['1\u202f500,25', 1500.25],
    ['1,500.25', 1500.25],
    ['1.500,25', 1500.25],
    ['1,000,000', 1e6],
    ['−3,5', -3.5],
    ['１２', 12],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text, 'm').value).toBe(expected);
  });

  test.each(['1,500', '1.500'])('reports %j as ambiguous', (text) => {
    expect(parseDecimal(text).errorKey).toBe('common.input.ambiguousNumber');
  });

  test.each([
    '',
    '.',
    'abc',
    '12 km',
    '1e3',
    '0x10',
    '1.2.3',
    '12 5',
    '1-2',
    '--1.5',
    '9'.repeat(400),
  ])('rejects %j', (text) => {
    expect(parseDecimal(text, 'm').errorKey).toBe('common.input.notANumber');
  });
});

describe('parseInteger', () => {
  test.each([
    [' 045 ', 45],
    ['45.0', 45],
    ['1,500', 1500],
  ])('reads %j as %d', (text, expected) => {
    expect(parseInteger(text).value).toBe(expected);
  });

  test.each(['', '4,5', '45a'])('rejects %j', (text) => {
    expect(parseInteger(text).errorKey).toBe('common.input.notAnInteger');
  });
});

describe('parseScale', () => {
  test.each(['1:5000', '1/5 000', '5000', ' 1 : 5,000 ', '1:5.000', '1/5000e', '1/5000ème'])(
    'reads %j as 5000',
    (text) => {
      expect(parseScale(text).value).toBe(5000);
    },
  );

  test.each(['', '1:', '1:0', '-5000', '2:5000', '1.5000', '1 5000', '1:7,5'])(
    'rejects %j',
    (text) => {
      expect(parseScale(text).errorKey).toBe('common.input.notAScale');
    },
  );
});
