import { typed } from '../core/fields';

export const MAX_AREA_CORNERS = 60;

export type Point = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

const NUMBERS = /^-?\d{1,3}(\.\d{1,20})?(,-?\d{1,3}(\.\d{1,20})?)*$/;

export function readPoints(text: string): Point[] {
  const numbers = text.split(',').map(Number);
  return numbers.flatMap((lng, at): Point[] => (at % 2 ? [] : [[lng, numbers[at + 1] ?? NaN]]));
}

export const readBounds = (text: string): Bounds => text.split(',').map(Number) as Bounds;

/** To about a meter. */
export const writeCoordinates = (numbers: number[]): string =>
  numbers.map((degrees) => degrees.toFixed(5)).join();

function isPoints(text: string, fewest: number, most: number): boolean {
  const points = readPoints(text);
  return (
    points.length >= fewest &&
    points.length <= most &&
    NUMBERS.test(text) &&
    points.every(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90)
  );
}

function isBounds(text: string): boolean {
  const [west, south, east, north] = readBounds(text);
  return isPoints(text, 2, 2) && west <= east && south <= north;
}

const coordinates = typed((text) => text.replace(/\s/g, ''));

export const bounds = coordinates.test(
  'bounds',
  'Send west,south,east,north in degrees.',
  (text) => !text || isBounds(text),
);

export const area = coordinates.test(
  'area',
  `Send 3 to ${MAX_AREA_CORNERS} corners, as lng,lat,lng,lat and so on.`,
  (text) => !text || isPoints(text, 3, MAX_AREA_CORNERS),
);

export function boundsAround(points: Point[]): Bounds {
  const [lngs, lats] = [points.map(([lng]) => lng), points.map(([, lat]) => lat)];
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

const DEGREE = Math.PI / 180;
const toMercator = (lat: number): number => Math.asinh(Math.tan(lat * DEGREE));

/** The place that a north-up map shows at these shares of its width and height, from the top left. */
export function pointInView(
  [west, south, east, north]: Bounds,
  across: number,
  down: number,
): Point {
  const height = toMercator(north) + down * (toMercator(south) - toMercator(north));
  return [west + across * (east - west), Math.atan(Math.sinh(height)) / DEGREE];
}

export const centerOf = ([west, south, east, north]: Bounds): Point => [
  (west + east) / 2,
  (south + north) / 2,
];

export const spanOf = ([west, south, east, north]: Bounds): number =>
  Math.max(east - west, north - south);

/** A map that is zoomed far out shows more than the world. */
export const withinWorld = (view: Bounds): Bounds =>
  view.map((degrees, at) => {
    const most = at % 2 ? 85 : 180;
    return Math.max(-most, Math.min(most, degrees));
  }) as Bounds;

/** Wider or narrower about the same center, and at least `least` degrees each way. */
export function scaleBounds(view: Bounds, factor: number, least = 0): Bounds {
  const [west, south, east, north] = view;
  const [lng, lat] = centerOf(view);
  const across = Math.max((east - west) * factor, least) / 2;
  const up = Math.max((north - south) * factor, least) / 2;
  return withinWorld([lng - across, lat - up, lng + across, lat + up]);
}
