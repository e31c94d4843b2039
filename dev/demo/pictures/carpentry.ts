import { IRON, SHADOW, SLATE, SNOW, STONE, TRIM, type Scene } from './scene';
import { across, at, box, darker, dot, fade, line, shape, texture, times, type Svg } from './svg';

type Siding = 'clapboard' | 'shingle' | 'brick' | 'batten' | 'stucco';

export const MATERIALS: Svg = [
  texture('clapboard', 40, 10, box(0, 8, 40, 2, '#14202e1c')),
  texture('batten', 16, 40, box(0, 0, 2, 40, '#14202e1c'), box(2, 0, 2, 40, '#ffffff24')),
  texture(
    'shingle',
    28,
    22,
    line('M0 10H28M0 21H28M6 0V10M20 0V10M13 11V21M27 11V21', '#14202e24', 1.2),
    box(6, 0, 14, 10, '#ffffff10'),
  ),
  texture(
    'brick',
    36,
    16,
    line('M0 7H36M0 15H36M8 0V7M26 0V7M17 8V15M35 8V15', '#ffffff26', 1),
    box(8, 0, 18, 7, '#14202e12'),
  ),
  texture('stucco', 40, 40),
  fade('sidelight', ['#fff6dd24', '#14202e00', '#14202e24'], [1, 0]),
  fade('eaves', ['#14202e58', '#14202e00']),
];

export const clad = (outline: string, paint: string, siding: Siding): Svg =>
  [paint, `url(#${siding})`, 'url(#sidelight)'].map((fill) => shape(outline, fill));

/** Stands on the ground, from `left` to `right`. */
export function wall(
  left: number,
  right: number,
  height: number,
  paint: string,
  siding: Siding,
): Svg {
  const isWood = siding !== 'brick' && siding !== 'stucco';
  return [
    clad(`M${left} 0V${-height}H${right}V0Z`, paint, siding),
    isWood && [left, right - 9].map((x) => box(x, -height, 9, height, TRIM)),
    box(left, -height, right - left, 34, 'url(#eaves)'),
    box(left, -14, right - left, 14, darker(STONE)),
  ];
}

interface Sash {
  width?: number;
  height?: number;
  panes?: [columns: number, rows: number];
  frame?: string;
  shutters?: string;
}

/** `sill` is the height of its bottom edge. */
export function sash({ hour }: Scene, x: number, sill: number, style: Sash = {}): Svg {
  const {
    width: w = 42,
    height: h = 70,
    panes: [columns, rows] = [2, 2],
    frame = TRIM,
    shutters,
  } = style;
  const shutter = (left: number, color: string): Svg => [
    box(left, -h - 3, 14, h + 6, color),
    [2 - h, 2 - h / 2].map((top) => box(left + 3, top, 8, h / 2 - 4, '#ffffff1c')),
  ];
  return at(
    x,
    -sill,
    1,
    hour === 'dusk' && dot(0, -h / 2, h * 1.05, 'url(#lamplight)'),
    shutters && [shutter(-w / 2 - 20, shutters), shutter(w / 2 + 6, shutters)],
    box(-w / 2 - 3, -h, w + 11, h + 12, SHADOW),
    box(-w / 2 - 5, -h - 5, w + 10, h + 10, frame),
    box(-w / 2, -h, w, h, 'url(#glass)'),
    shape(`M${-w / 2} ${-h * 0.25}V${-h * 0.6}L${w * 0.1} ${-h}H${w / 2}Z`, '#ffffff22'),
    times(columns - 1, (n) => box(-w / 2 + (w * (n + 1)) / columns - 1.2, -h, 2.4, h, frame)),
    times(rows - 1, (n) => box(-w / 2, (-h * (n + 1)) / rows - 1.2, w, 2.4, frame)),
    [-h - 9, 2].map((y) => box(-w / 2 - 8, y, w + 16, 5, frame)),
  );
}

export function lantern({ hour }: Scene, x: number, height: number): Svg {
  return at(
    x,
    -height,
    1,
    hour === 'dusk' && dot(0, 0, 46, 'url(#lamplight)'),
    shape('M-7 -9L0 -15L7 -9L5 10H-5Z', IRON),
    box(-3.5, -7, 7, 14, 'rgb(255,226,150)'),
  );
}

export function door(scene: Scene, x: number, sill: number, frame = TRIM): Svg {
  const steps = Math.round(sill / 8);
  return at(
    x,
    -sill,
    1,
    box(-33, -116, 66, 116, frame),
    box(-38, -121, 76, 7, frame),
    box(-24, -92, 48, 92, scene.accent),
    across(-24, 9, 3, (left) => box(left, -109, 15, 12, 'url(#glass)')),
    [-18, 3].map((left) => [box(left, -84, 15, 38, SHADOW), box(left, -38, 15, 30, SHADOW)]),
    dot(20, -43, 2.6, '#e9c46a'),
    [-47, 47].map((side) => lantern(scene, side, 78)),
    times(steps, (n) => [
      box(-42 - n * 3, n * 8, 84 + n * 6, 9, darker(STONE, 0.14)),
      box(-44 - n * 3, n * 8, 88 + n * 6, 3, STONE),
    ]),
  );
}

interface Roof {
  rise: number;
  /** How far the ridge stops short of the eaves at each end. */
  hip?: number;
  color?: string;
  siding?: Siding;
}

/** A roof that slopes toward the viewer. */
export function roof(
  { season }: Scene,
  left: number,
  right: number,
  eaves: number,
  style: Roof,
): Svg {
  const { rise, hip = 26, color = SLATE, siding = 'shingle' } = style;
  const [from, to] = [left - 16, right + 16];
  const outline = `M${from} ${-eaves}l${hip} ${-rise}H${to - hip}L${to} ${-eaves}Z`;
  return [
    box(from + 3, -eaves, to - from - 6, 9, TRIM),
    season === 'winter'
      ? [
          line(`M${from} ${4 - eaves}H${to}`, color, 5),
          clad(outline, SNOW, 'stucco'),
          line(outline, SNOW, 6),
        ]
      : [clad(outline, color, siding), line(outline, darker(color), 2.5)],
  ];
}

/** A gable end that faces the viewer. */
export function gable(scene: Scene, left: number, right: number, eaves: number, style: Roof): Svg {
  const { rise, color = scene.paint, siding = 'clapboard' } = style;
  const half = (right - left) / 2;
  const rake = (lift: number): string =>
    `M${left - 10} ${-eaves + (10 * rise) / half - lift}L${left + half} ${-eaves - rise - lift}L${right + 10} ${-eaves + (10 * rise) / half - lift}`;
  return [
    clad(
      `M${left + 9} ${36 - eaves}V${-eaves}H${left}l${half} ${-rise}L${right} ${-eaves}h-9v36Z`,
      color,
      siding,
    ),
    line(
      `M${left + 8} ${6 - eaves}L${left + half} ${14 - eaves - rise}L${right - 8} ${6 - eaves}`,
      SHADOW,
      12,
    ),
    line(rake(0), TRIM, 11),
    line(rake(8), SLATE, 7),
    scene.season === 'winter' && line(rake(15), SNOW, 9),
  ];
}

export function chimney(x: number, top: number): Svg {
  return [
    clad(`M${x - 20} ${-top}h40v110h-40Z`, '#a5543f', 'brick'),
    box(x - 24, -top - 6, 48, 9, '#7c4031'),
  ];
}

export function railing(left: number, right: number, floor: number, color = TRIM): Svg {
  return [
    across(left, right - 3, Math.round((right - left) / 10), (x) =>
      box(x, -floor - 36, 3, 36, color),
    ),
    [40, 8].map((height) => box(left, -floor - height, right - left, 4.5, color)),
  ];
}

export function porch(left: number, right: number, floor: number, posts: number): Svg {
  return [
    box(left, -floor - 126, right - left, 70, 'url(#eaves)'),
    across(left, right - 10, posts, (x) => [
      box(x, -floor - 126, 10, 126, TRIM),
      box(x + 7, -floor - 126, 3, 126, SHADOW),
      box(x - 3, -floor - 121, 16, 5, TRIM),
    ]),
    box(left - 5, -floor - 134, right - left + 10, 13, TRIM),
    box(left - 5, -floor - 2, right - left + 10, 6, TRIM),
  ];
}
