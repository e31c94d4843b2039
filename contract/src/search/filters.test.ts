import { expect, test } from 'vitest';
import { describePlace, describePrice } from './filters';

test.each([
  ['st. augustine', 'St. Augustine'],
  ['Lauderdale-by-the-Sea', 'Lauderdale-by-the-Sea'],
])('%s reads %s', (city, words) => {
  expect(describePlace({ city, state: 'FL' })).toBe(`${words}, FL`);
});

test.each([
  ['400000', '1250000', '$400K–$1.25M'],
  ['0', '13000000', '$0–$13M'],
  ['399999', '1255000', '$399,999–$1,255,000'],
  [null, '600000', 'Up to $600,000'],
])('from %s to %s reads %s', (minPrice, maxPrice, words) => {
  expect(describePrice({ minPrice, maxPrice })).toBe(words);
});
