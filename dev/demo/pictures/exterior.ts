import { MATERIALS } from './carpentry';
import { brownstone, tower, tripleDecker } from './city-homes';
import { cape, colonial, farmhouse, modern, ranch, victorian } from './houses';
import { HOURS, SEASONS, type Look, type Scene } from './scene';
import { downtown, garden, harbor, meadow, street, tropics, village } from './settings';
import {
  at,
  box,
  chanceFrom,
  combine,
  darker,
  dot,
  fade,
  halo,
  join,
  lighter,
  picture,
  shape,
  times,
  WIDTH,
  type Svg,
} from './svg';

const BUILDINGS = {
  brownstone,
  cape,
  colonial,
  farmhouse,
  land: () => '',
  modern,
  ranch,
  tower,
  tripleDecker,
  victorian,
};
const SETTINGS = { downtown, garden, harbor, meadow, street, tropics, village };

export interface Exterior extends Look {
  building: keyof typeof BUILDINGS;
  setting: keyof typeof SETTINGS;
}

const HORIZON = 615;
const CLOUD = 'M-130 0q6 -26 40 -24q8 -34 48 -28q24 -36 62 -8q40 -6 48 30q46 -4 62 30Z';

function sky({ hour, chance }: Scene): Svg {
  return [
    box(0, 0, WIDTH, HORIZON, 'url(#sky)'),
    dot(170, hour === 'noon' ? 40 : 330, 430, 'url(#sun)'),
    hour === 'dusk' &&
      times(50, () => dot(chance(0, WIDTH), chance(0, 220), chance(0.6, 1.7), '#ffffffb0')),
    times(4, (n) =>
      at(
        n * 320 + chance(40, 220),
        chance(90, 250),
        chance(0.6, 1.25),
        shape(CLOUD, 'url(#cloud)'),
      ),
    ),
  ];
}

export function drawExterior(exterior: Exterior, seed: number): string {
  const scene = { ...exterior, chance: chanceFrom(seed) };
  const light = HOURS[scene.hour];
  const { lawn } = SEASONS[scene.season];
  // The hour tints every hex color. What gives its own light is written another way.
  const lit = (...parts: Svg[]): Svg =>
    join(parts).replace(/#[0-9a-f]{6}/g, (color) =>
      combine(color, light.tint, (a, b) => (a * b) / 255),
    );
  const land = SETTINGS[scene.setting](scene, BUILDINGS[scene.building](scene));
  const view = join([sky(scene), at(WIDTH / 2, HORIZON, 1.12, lit(land))]);
  return picture(
    [
      MATERIALS,
      fade('sky', light.sky),
      fade('glass', light.glass),
      halo('sun', light.sun),
      halo('lamplight', '#ffc56b'),
    ],
    fade('cloud', [`${light.cloud}e6`, `${light.cloud}40`]),
    lit(
      fade('lawn', [lighter(lawn, 0.16), darker(lawn, 0.2)]),
      fade('sea', ['#3f8fb5', '#86d3d2']),
    ),
    seed % 2 === 0 ? view : `<g transform="matrix(-1 0 0 1 ${WIDTH} 0)">${view}</g>`,
  );
}
