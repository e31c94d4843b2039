import { expect, test } from 'vitest';
import { formatRows } from './row-ranges';

test('rows that follow one another read as a range', () => {
  expect(formatRows([4, 4])).toBe('Row 4');
  expect(formatRows([2, 3, 4, 5, 9, 11, 12])).toBe('7 rows: 2–5, 9, 11–12');
});
