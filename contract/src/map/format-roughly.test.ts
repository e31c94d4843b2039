import { expect, test } from 'vitest';
import { formatRoughly } from './format-roughly';

test('a number is cut to three figures before its unit is chosen', () => {
  const amounts = [12, 1234, 689_000, 999_900, 1_254_000, 120_000_000];
  expect(amounts.map(formatRoughly)).toEqual(['12', '1.23K', '689K', '1M', '1.25M', '120M']);
});
