import { expect, test } from 'vitest';
import { formatFacts } from './listing';

test.each([
  [{ type: 'condo', beds: 0, baths: 1 }, 'Studio · 1 ba'],
  [{ type: 'multi', beds: 0, baths: 0 }, 'Multi-family'],
  [{ type: 'multi', beds: 0, baths: 3 }, '3 ba'],
  [{ type: 'multi', beds: 6, baths: null }, '6 bd'],
])('%j reads %j', (facts, words) => {
  expect(formatFacts({ ...facts, squareFeet: null })).toBe(words);
});
