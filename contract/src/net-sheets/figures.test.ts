import { expect, test } from 'vitest';
import { fee, workOut } from './figures';

test.each([
  ['2.5', '2.5%'],
  ['2.50 %', '2.5%'],
  ['.5 percent', '0.5%'],
  ['12000', '$12,000'],
  ['12.5k', '$12,500'],
  ['$5', '$5'],
])('a fee typed as %s is %s, and stays so when it is sent again', (typed, read) => {
  expect([fee.validateSync(typed), fee.validateSync(read)]).toEqual([read, read]);
});

test.each(['25', '120%', '-2', '2,5', 'two'])('%s is no fee', (typed) => {
  expect(fee.isValidSync(typed)).toBe(false);
});

test("a Vermont seller who takes on a second home's tax owes what the Vermont Journal printed", () => {
  expect(workOut('3.62%', '500000', 'Overwritten')).toMatchObject({
    amount: '18100',
    working: 'Overwritten: 3.62% of $500,000',
  });
});
