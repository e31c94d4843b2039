import { clad, door, lantern, porch, railing, sash, wall } from './carpentry';
import { border, shrub } from './plants';
import { IRON, SHADOW, TRIM, type Scene } from './scene';
import { across, at, box, darker, lighter, line, mix, times, type Svg } from './svg';

function cornice(left: number, right: number, height: number, color: string): Svg {
  return [
    box(left, -height, right - left, 22, darker(color, 0.12)),
    across(left + 4, right - 12, 12, (x) => box(x, -height, 8, 18, color)),
    box(left - 12, -height - 13, right - left + 24, 14, color),
  ];
}

/** Three windows on each floor, in a bay whose middle is at `x`. */
function bay(scene: Scene, x: number, sills: number[], frame: string): Svg {
  const style = { frame, height: 76, panes: [1, 2] as [number, number] };
  return [
    [box(x - 76, -420, 40, 406, '#ffffff22'), box(x + 36, -420, 40, 406, SHADOW)],
    sills.map((sill) => [
      sash(scene, x, sill, style),
      [-56, 56].map((side) => sash(scene, x + side, sill, { ...style, width: 16 })),
      box(x - 78, 22 - sill, 156, 5, frame),
    ]),
  ];
}

function withNeighbors(
  scene: Scene,
  paints: string[],
  apart: number,
  draw: (scene: Scene) => Svg,
): Svg {
  const neighbor = (paint: string, side: number): Svg =>
    at((side * 2 - 1) * apart, 0, 0.95, draw({ ...scene, paint, accent: darker(paint, 0.6) }));
  return [paints.map(neighbor), draw(scene)];
}

export function tripleDecker(street: Scene): Svg {
  return withNeighbors(street, ['#d9d2c0', '#b4c1c4'], 392, (scene) => [
    wall(-165, 165, 440, scene.paint, 'clapboard'),
    bay(scene, 80, [56, 188, 320], TRIM),
    [164, 296].map((floor) => [
      [-116, -50].map((x) => sash(scene, x, floor + 22, { width: 34, height: 76, panes: [1, 2] })),
      porch(-168, 0, floor, 2),
      railing(-160, -8, floor),
    ]),
    porch(-168, 0, 32, 2),
    door(scene, -84, 32),
    cornice(-168, 168, 444, TRIM),
    border(scene, 20, 150),
  ]);
}

export function brownstone(street: Scene): Svg {
  const house = (scene: Scene): Svg => {
    const stone = mix(scene.paint, '#ecd9bd', 0.55);
    return [
      wall(-185, 185, 450, scene.paint, 'brick'),
      bay(scene, 84, [72, 200, 322], stone),
      [-132, -52].map((x) =>
        [200, 322].map((sill) => sash(scene, x, sill, { width: 36, height: 76, frame: stone })),
      ),
      door(scene, -92, 48, stone),
      line('M-138 -46v-36l-18 44V0M-46 -46v-36l18 44V0', IRON, 3.5),
      cornice(-178, 178, 452, '#3d4644'),
      [30, 84, 138].map((x, variety) => at(x, 0, 0.95, shrub(scene, variety * 2))),
      railing(-16, 184, -4, IRON),
    ];
  };
  return [
    withNeighbors(street, ['#7d5546', '#b9795a'], 361, house),
    at(
      232,
      44,
      1.7,
      box(-2, -110, 4, 110, IRON),
      box(-4, -22, 8, 22, IRON),
      lantern(street, 0, 118),
    ),
  ];
}

export function tower(scene: Scene): Svg {
  const isLit = (): boolean => scene.hour !== 'dusk' || scene.chance(0, 1) < 0.6;
  const block = (left: number, bays: number, floors: number): Svg => {
    const [width, height] = [bays * 44 + 12, floors * 36 + 70];
    const floor = (y: number): Svg => [
      times(bays, (n) => box(left + 9 + n * 44, y, 38, 28, isLit() ? 'url(#glass)' : '#46557a')),
      [left - 12, left + width - 76].map((x) => [
        box(x, y + 16, 88, 13, `${lighter(scene.accent, 0.5)}a0`),
        box(x, y + 28, 88, 5, TRIM),
        box(x + 12, y + 33, 64, 4, SHADOW),
      ]),
    ];
    return [
      box(left + 40, -height - 20, width - 80, 22, darker(scene.paint)),
      clad(`M${left} 0v${-height}h${width}V0Z`, scene.paint, 'stucco'),
      box(left - 12, -height - 4, width + 24, 8, TRIM),
      times(floors, (n) => floor(12 - height + n * 36)),
    ];
  };
  return [
    [block(-366, 4, 6), block(178, 4, 8), block(-138, 6, 11)],
    wall(-200, 200, 64, darker(scene.paint, 0.1), 'stucco'),
    sash(scene, 0, 6, { width: 300, height: 44, panes: [9, 1], frame: IRON }),
    box(-215, -70, 430, 9, scene.accent),
    [border(scene, -360, -200), border(scene, 200, 360)],
  ];
}
