/** Markup, or any nesting of it. What is false is left out. */
export type Svg = string | false | undefined | Svg[];

export const join = (part: Svg): string =>
  Array.isArray(part) ? part.map(join).join('') : part || '';

export const box = (x: number, y: number, w: number, h: number, fill: string, round = 0): Svg =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${round}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): Svg =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x: number, y: number, r: number, fill: string): Svg => oval(x, y, r, r, fill);

export const shape = (path: string, fill: string): Svg => `<path d="${path}" fill="${fill}"/>`;

/** Many dots as one shape, which renders several times faster than an element for each. */
export function dots(
  count: number,
  fill: string,
  place: () => [x: number, y: number, r: number],
): Svg {
  const circles = Array.from({ length: count }, place).map(
    ([x, y, r]) => `M${x - r} ${y}a1 1 0 0 0 ${2 * r} 0a1 1 0 0 0 ${-2 * r} 0`,
  );
  return shape(circles.join(''), fill);
}

export const line = (path: string, ink: string, width: number): Svg =>
  `<path d="${path}" fill="none" stroke="${ink}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const at = (x: number, y: number, scale: number, ...parts: Svg[]): Svg =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${join(parts)}</g>`;

export const times = (count: number, draw: (index: number) => Svg): Svg =>
  Array.from({ length: count }, (_, index) => draw(index));

/** Draws at evenly spaced places, both ends included. */
export const across = (
  from: number,
  to: number,
  count: number,
  draw: (place: number) => Svg,
): Svg => times(count, (index) => draw(from + ((to - from) * index) / (count - 1)));

const stops = (colors: string[]): Svg =>
  colors.map((color, n) => `<stop offset="${n / (colors.length - 1)}" stop-color="${color}"/>`);

export const fade = (id: string, colors: string[], [x, y] = [0, 1]): Svg =>
  `<linearGradient id="${id}" x2="${x}" y2="${y}">${join(stops(colors))}</linearGradient>`;

export const halo = (id: string, color: string): Svg =>
  `<radialGradient id="${id}">${join(stops(['e0', '60', '20', '00'].map((alpha) => color + alpha)))}</radialGradient>`;

export const texture = (id: string, w: number, h: number, ...parts: Svg[]): Svg =>
  `<pattern id="${id}" width="${w}" height="${h}" patternUnits="userSpaceOnUse">${join(parts)}</pattern>`;

export function combine(a: string, b: string, rule: (a: number, b: number) => number): string {
  const [from, to] = [Buffer.from(a.slice(1), 'hex'), Buffer.from(b.slice(1), 'hex')];
  return `#${Buffer.from(from.map((value, n) => rule(value, to.readUInt8(n)))).toString('hex')}`;
}

export const mix = (a: string, b: string, share: number): string =>
  combine(a, b, (from, to) => from + (to - from) * share);

export const darker = (color: string, share = 0.2): string => mix(color, '#14202e', share);
export const lighter = (color: string, share = 0.2): string => mix(color, '#fffbe8', share);

/** Gives a number between two others. */
export type Chance = (low: number, high: number) => number;

/** The same seed draws the same picture on every run. */
export function chanceFrom(seed: number): Chance {
  let state = (seed + 1) * 7919;
  return (low, high) => {
    state = (state * 48_271) % 2_147_483_647;
    return low + ((high - low) * state) / 2_147_483_647;
  };
}

export const WIDTH = 1200;
const HEIGHT = 800;

export const picture = (...parts: Svg[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${join(parts)}</svg>`;
