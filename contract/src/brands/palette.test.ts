import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dark, light } from '../core/theme';
import { parseColor } from './brand';
import { brandPalette, contrastOf } from './palette';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test("contrast agrees with WCAG's own examples", () => {
  expect(contrastOf('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastOf('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test('whatever the color, actions are readable on every ground, in light and dark', () => {
  fc.assert(
    fc.property(anyColor, fc.constantFrom(light, dark), (color, base) => {
      const palette = brandPalette(base, color);
      for (const ground of ['ground', 'surface', 'sunken', 'actionSoft', 'onAction'])
        expect(contrastOf(palette.action, palette[ground])).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 500 },
  );
});

test('a color that is readable already stays exactly as it is', () => {
  expect(brandPalette(light, '#1B3A6B').action).toBe('#1B3A6B');
});

test.each([
  [' 1b3a6b ', '#1B3A6B'],
  ['#f80', '#FF8800'],
  ['navy', null],
  ['#12345', null],
])('the color %j reads as %j', (written, color) => {
  expect(parseColor(written)).toBe(color);
});
