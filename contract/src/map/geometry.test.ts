import fc from 'fast-check';
import { expect, test } from 'vitest';
import { area, bounds, boundsAround, pointInView, writeCoordinates } from './geometry';

const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });

test('whatever is drawn is written as an area, and as bounds, that a search takes', () => {
  const drawings = fc.array(fc.tuple(degrees(180), degrees(90)), { minLength: 3, maxLength: 60 });
  fc.assert(
    fc.property(drawings, (points) => {
      expect(area.isValidSync(writeCoordinates(points.flat()))).toBe(true);
      expect(bounds.isValidSync(writeCoordinates(boundsAround(points)))).toBe(true);
    }),
  );
});

test("the middle of a map's height lies north of its middle latitude", () => {
  const view = [-80, 0, -70, 60];
  expect(writeCoordinates(pointInView(view, 0, 0))).toBe('-80.00000,60.00000');
  expect(writeCoordinates(pointInView(view, 0.5, 0.5))).toBe('-75.00000,35.26439');
});
