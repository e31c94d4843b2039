import fc from 'fast-check';
import { expect, test } from 'vitest';
import { email, instant, money, shortCode, text, wholeNumber, zip } from './fields';
import { formatMoney, parseMoney } from './money';
import { phone } from './phone';
import { state } from './states';

const FIELDS = {
  money,
  zip,
  phone,
  email,
  state,
  instant,
  code: shortCode(6),
  count: wholeNumber(0, 5000),
  text: text(5),
};

test.each([
  ['money', ['$500,000', '500000.00', ' 500 000 ', '500k', '0.5M'], '500000'],
  ['zip', ['02139', ' 02139-4307 '], '02139'],
  ['phone', ['(617) 555-0123', '617.555.0123', '1 617 555 0123', '+16175550123'], '+16175550123'],
  ['email', [' Bea@Example.TEST '], 'bea@example.test'],
  ['state', ['nh', 'N.H.', 'new hampshire'], 'NH'],
  ['instant', ['2027-03-07T13:00-05:00', '2027-03-07T18:00:00Z'], '2027-03-07T18:00:00.000Z'],
  ['code', ['k7m-2qx', 'K7M 2QX'], 'K7M2QX'],
  ['count', ['1,200', '1200.0', 1200], 1200],
  ['text', ['', '   '], null],
])('%s is taken as people type it', (field, spellings, clean) => {
  expect(spellings.map((typed) => FIELDS[field].validateSync(typed))).toEqual(
    spellings.map(() => clean),
  );
});

test.each([
  ['money', ['500.000', '5,00', '-1', '1e9', 0.1 + 0.2]],
  ['zip', ['2139', 2139, '021390']],
  ['phone', ['555-0123', 'call me']],
  ['instant', ['2027-02-30T12:00:00Z', '2027-03-07T13:00', 'tomorrow']],
  ['count', ['1,2', '2.5', 'two', true]],
  ['text', ['a\0b', '\ud800', 'sixsix', ['a']]],
])('%s refuses what is wrong or ambiguous', (field, spellings) => {
  expect(spellings.filter((typed) => FIELDS[field].isValidSync(typed))).toEqual([]);
});

test('any amount survives being shown and typed back', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 14n - 1n), (cents) => {
      const amount = `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`.replace(
        /\.00$/,
        '',
      );
      expect(parseMoney(formatMoney(amount))).toBe(amount);
    }),
  );
});
