import { cycle } from '../cycle';
import { palm, pine, shrub, tree } from './plants';
import { HOURS, SEASONS, SHADOW, SNOW, STONE, TRIM, type Scene } from './scene';
import {
  across,
  at,
  box,
  darker,
  dot,
  lighter,
  line,
  mix,
  oval,
  shape,
  times,
  type Svg,
} from './svg';

/** Draws what lies behind and in front of a building. */
type Setting = (scene: Scene, building: Svg) => Svg;

const EDGE = 620;
const ground = (top: number, fill = 'url(#lawn)'): Svg => box(-EDGE, top, 2 * EDGE, 300, fill);

function hills({ hour, season, chance }: Scene, height: number): Svg {
  return [0.82, 0.62].map((haze, layer) => {
    const y = (): number => -height * chance(0.7, 1.15) * (1 - layer * 0.3);
    const ridge = `M${-EDGE} ${y()}C-450 ${y() - 70} -330 ${y() - 40} -170 ${y()}S120 ${y() - 60} 280 ${y()}S520 ${y() - 50} ${EDGE} ${y()}`;
    return shape(
      `${ridge}V0H${-EDGE}Z`,
      mix(darker(SEASONS[season].woods), HOURS[hour].haze, haze),
    );
  });
}

function woods({ hour, season, chance }: Scene, height: number): Svg {
  return [0.42, 0.16].map((haze, layer) => {
    const top = height * (1 - layer * 0.45);
    const color = mix(darker(SEASONS[season].woods, 0.15), HOURS[hour].haze, haze);
    const crown = (x: number): Svg =>
      season === 'winter' || chance(0, 1) < 0.2
        ? shape(`M${x - 30} -10L${x} ${-top - chance(20, 70)}L${x + 30} -10Z`, color)
        : dot(x, -top + chance(0, 34), chance(22, 40), color);
    return [across(-EDGE, EDGE, 56, crown), box(-EDGE, 20 - top, 2 * EDGE, top, color)];
  });
}

function scatter({ season, chance }: Scene, count: number, from: number): Svg {
  if (season === 'winter')
    return times(7, () =>
      oval(chance(-EDGE, EDGE), chance(40, 170), chance(60, 150), 5, '#9db4d630'),
    );
  return times(count, (n) => {
    const [x, y] = [chance(-EDGE, EDGE), chance(from, 190)];
    return at(
      x,
      y,
      0.5 + y / 190,
      line('M-4 -8L0 0L1 -11M0 0L6 -7', darker(SEASONS[season].lawn, 0.2), 1.3),
      n % 2 === 0 && dot(1, -12, 2.6, cycle(SEASONS[season].flowers, n)),
    );
  });
}

function lawn(scene: Scene): Svg {
  const stripe = (x: number): Svg =>
    shape(`M${x} -20h46L${(x + 46) * 2.4} 220H${x * 2.4}Z`, '#ffffff10');
  return [
    ground(-20),
    across(-560, 520, 13, stripe),
    scatter(scene, 50, 50),
    oval(30, 6, 400, 22, SHADOW),
  ];
}

export const garden: Setting = (scene, building) => [
  [hills(scene, 210), woods(scene, 120), lawn(scene)],
  [at(-340, -14, 0.95, tree(scene, 1)), at(385, -14, 1.15, pine(scene))],
  building,
  [at(-480, 62, 1.2, tree(scene, 0)), at(500, 36, 0.9, tree(scene, 2))],
];

export const village: Setting = (scene, building) => {
  const picket = (x: number): Svg => [
    shape(`M${x} 140v-58l7 -10l7 10v58Z`, TRIM),
    box(x + 11, 82, 3, 58, SHADOW),
  ];
  const fence = (from: number, to: number): Svg => [
    box(from, 138, to - from + 20, 9, SHADOW),
    [94, 122].map((y) => box(from, y, to - from, 7, darker(TRIM, 0.15))),
    across(from, to, 21, picket),
  ];
  return [
    garden(scene, building),
    [fence(-EDGE, -135), fence(135, EDGE)],
    [-440, -370, -185, 200, 400].map((x, n) => at(x, 160, 1.25, shrub(scene, n * 2))),
  ];
};

function sea({ chance }: Scene): Svg {
  return [
    box(-EDGE, -120, 2 * EDGE, 90, 'url(#sea)'),
    times(60, () => box(chance(-EDGE, EDGE), chance(-116, -50), chance(14, 50), 1.6, '#ffffff70')),
    ground(-44, '#f3e3c0'),
  ];
}

export const harbor: Setting = (scene, building) => {
  const boat = [
    shape('M0 -6V-62L30 -6ZM-4 -6V-52L-24 -6Z', TRIM),
    shape('M-26 -3H32L22 6H-18Z', '#27405c'),
  ];
  return [
    at(0, -112, 1, hills(scene, 16)),
    [sea(scene), at(420, -78, 1, boat), at(-385, -100, 0.55, boat), lawn(scene)],
    building,
    at(-500, 60, 1.25, pine(scene)),
    [400, 470, 530].map((x, n) => at(x, 110 + n * 14, 1.5, shrub(scene, n * 6))),
  ];
};

export const tropics: Setting = (scene, building) => [
  [
    sea(scene),
    lawn(scene),
    at(-290, -16, 0.9, palm(scene, -30)),
    at(330, -16, 0.82, palm(scene, 24)),
  ],
  building,
  [at(-455, 84, 1.2, palm(scene, 36)), at(490, 50, 1.05, palm(scene, -30))],
  [-500, -430].map((x) => at(x, 104, 1.3, shrub(scene, 4))),
];

function cityBlock(scene: Scene): Svg {
  const { chance, hour, season } = scene;
  const pavement = season === 'winter' ? SNOW : lighter(STONE, 0.25);
  const distant = (x: number): Svg =>
    box(x, -chance(180, 400), 84, 400, darker(HOURS[hour].haze, chance(0, 0.14)));
  return [
    across(-EDGE, EDGE, 17, distant),
    [ground(-8, pavement), across(-560, 560, 15, (x) => line(`M${x} -6L${x * 1.2} 66`, SHADOW, 1))],
    [ground(66, darker(STONE, 0.15)), ground(78, '#69707a')],
    across(-560, 460, 6, (x) => box(x, 132, 100, 5, '#f2e9cf')),
  ];
}

export const street: Setting = (scene, building) => [
  [cityBlock(scene), building],
  [at(-400, 52, 1.02, tree(scene, 0)), at(430, 52, 0.95, tree(scene, 2))],
];

export const downtown: Setting = (scene, building) => [
  [cityBlock(scene), building],
  [-490, -380, -260, 260, 380, 490].map((x, n) => at(x, 48, 0.33, tree(scene, n))),
];

export const meadow: Setting = (scene) => {
  const { chance } = scene;
  const stone = (x: number, y: number): Svg =>
    Math.abs(x - 40) > 110 &&
    oval(
      x + chance(-6, 6),
      y - x * 0.03,
      chance(17, 25),
      chance(9, 13),
      darker(STONE, chance(0.05, 0.4)),
    );
  return [
    at(0, -70, 1, hills(scene, 250), woods(scene, 70)),
    [ground(-84), oval(-130, -50, 210, 18, 'url(#sea)')],
    shape(`M${-EDGE} 10Q-300 -40 60 -8T${EDGE} -30V220H${-EDGE}Z`, 'url(#lawn)'),
    shape('M190 -2Q20 30 -70 220H150Q70 50 215 -1Z', '#dcc79a'),
    [
      at(300, -56, 0.5, pine(scene)),
      at(360, -46, 0.66, pine(scene)),
      at(470, -10, 0.72, tree(scene, 2)),
    ],
    at(-380, 50, 1.25, tree(scene, 0)),
    [98, 84, 70].map((y) => across(-EDGE, EDGE, 38, (x) => stone(x, y))),
    scatter(scene, 260, 118),
  ];
};
