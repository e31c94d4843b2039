import { chimney, clad, door, gable, lantern, porch, railing, roof, sash, wall } from './carpentry';
import { border, fronds } from './plants';
import { IRON, SHADOW, SLATE, STONE, TRIM, type Scene } from './scene';
import { across, at, box, darker, dot, lighter, line, shape, times, type Svg } from './svg';

function walk(x: number): Svg {
  const edge = (y: number): number => 42 + y * 0.36;
  return times(9, (n) => {
    const [near, far] = [(n + 1) ** 1.45 * 9 - 2 - n * 0.4, n ** 1.45 * 9];
    return shape(
      `M${x - edge(far)} ${far}H${x + edge(far)}L${x + edge(near)} ${near}H${x - edge(near)}Z`,
      lighter(STONE, (n % 2) * 0.18),
    );
  });
}

function garage(x: number, color: string): Svg {
  return [
    shape(`M${x - 80} 0h160l150 220h-300Z`, '#d9d4ca'),
    box(x - 80, -110, 160, 110, darker(color, 0.12)),
    box(x - 74, -104, 148, 104, color),
    across(-78, -26, 3, (y) => box(x - 74, y, 148, 2, SHADOW)),
    across(x - 66, x + 38, 4, (left) => box(left, -98, 28, 14, 'url(#glass)')),
  ];
}

export function colonial(scene: Scene): Svg {
  const style = {
    width: 34,
    height: 64,
    panes: [3, 4] as [number, number],
    shutters: darker(scene.accent, 0.45),
  };
  return [
    walk(0),
    wall(240, 370, 140, darker(scene.paint, 0.06), 'clapboard'),
    roof(scene, 220, 370, 140, { rise: 48, hip: 50 }),
    sash(scene, 310, 42, { width: 66, panes: [4, 3] }),
    [chimney(-170, 412), chimney(170, 412)],
    wall(-255, 255, 280, scene.paint, 'clapboard'),
    roof(scene, -255, 255, 280, { rise: 92 }),
    across(-196, 196, 5, (x) => [
      sash(scene, x, 178, style),
      x !== 0 && sash(scene, x * 1.03, 54, style),
    ]),
    door(scene, 0, 24),
    shape('M-48 -144L0 -168L48 -144Z', TRIM),
    line('M-50 -145L0 -170L50 -145', SLATE, 4),
    [border(scene, -245, -90), border(scene, 90, 360)],
  ];
}

export function cape(scene: Scene): Svg {
  const dormer = (x: number): Svg =>
    at(
      x,
      -186,
      1,
      clad('M-40 0V-76H40V0Z', TRIM, 'stucco'),
      gable(scene, -40, 40, 76, { rise: 36, color: TRIM, siding: 'stucco' }),
      sash(scene, 0, 10, { width: 40, height: 54, panes: [3, 3] }),
    );
  return [
    walk(0),
    chimney(0, 376),
    wall(-270, 270, 162, scene.paint, 'shingle'),
    roof(scene, -270, 270, 162, { rise: 160, color: '#6b6863' }),
    [-160, 0, 160].map(dormer),
    [-210, -112, 112, 210].map((x) =>
      sash(scene, x, 58, { panes: [3, 4], shutters: scene.accent }),
    ),
    door(scene, 0, 24),
    [border(scene, -270, -88), border(scene, 88, 270)],
  ];
}

export function farmhouse(scene: Scene): Svg {
  const metal = { color: '#3b424b', siding: 'batten' } as const;
  const style = { frame: IRON, width: 38, height: 72 };
  return [
    walk(20),
    chimney(220, 385),
    wall(-80, 300, 268, darker(scene.paint, 0.04), 'batten'),
    roof(scene, -160, 300, 268, { ...metal, rise: 80 }),
    [20, 130, 235].map((x) => [
      sash(scene, x, 202, { ...style, height: 42 }),
      x > 20 && sash(scene, x, 52, style),
    ]),
    porch(-70, 320, 24, 3),
    door(scene, 20, 24),
    railing(130, 312, 24),
    roof(scene, -80, 320, 156, { ...metal, rise: 34, hip: 30 }),
    wall(-300, -60, 272, scene.paint, 'batten'),
    gable(scene, -300, -60, 272, { rise: 128, siding: 'batten' }),
    [-208, -152].map((x) => sash(scene, x, 186, style)),
    [-234, -180, -126].map((x) => sash(scene, x, 48, { ...style, height: 86 })),
    sash(scene, -180, 308, { ...style, width: 22, height: 28 }),
    [border(scene, -300, -80), border(scene, 110, 320)],
  ];
}

export function victorian(scene: Scene): Svg {
  const tall = { width: 36, height: 80, panes: [1, 2] as [number, number] };
  const turret = (sill: number): Svg => [
    sash(scene, 175, sill, tall),
    [122, 228].map((x) => sash(scene, x, sill, { ...tall, width: 14 })),
  ];
  return [
    walk(20),
    chimney(40, 432),
    wall(-240, 130, 300, scene.paint, 'clapboard'),
    roof(scene, -200, 170, 300, { rise: 96, hip: 90 }),
    gable(scene, -240, -30, 300, {
      rise: 128,
      color: lighter(scene.paint, 0.45),
      siding: 'shingle',
    }),
    [
      dot(-135, -340, 22, TRIM),
      dot(-135, -340, 16, 'url(#glass)'),
      box(-240, -300, 210, 8, scene.accent),
    ],
    [-170, -100, 35].map((x) => sash(scene, x, 200, { ...tall, height: 72 })),
    [-180, -105].map((x) => sash(scene, x, 56, tall)),
    porch(-262, 100, 32, 3),
    door(scene, 20, 32),
    across(-250, 90, 28, (x) => dot(x, -152, 6, TRIM)),
    railing(-255, -40, 32),
    roof(scene, -262, 110, 164, { rise: 26, hip: 34 }),
    wall(100, 250, 330, scene.paint, 'clapboard'),
    [box(208, -330, 42, 316, SHADOW), [140, 206].map((x) => box(x, -330, 4, 316, TRIM))],
    [166, 308].map((height) => box(98, -height, 154, 9, scene.accent)),
    [turret(56), turret(198)],
    roof(scene, 100, 250, 330, { rise: 138, hip: 91 }),
    [line('M175 -468v-22', IRON, 3), dot(175, -480, 4.5, IRON)],
    [border(scene, -260, -70), border(scene, 110, 260)],
  ];
}

export function modern(scene: Scene): Svg {
  const slab = (left: number, right: number, height: number): Svg =>
    box(left - 22, -height - 13, right - left + 44, 15, IRON);
  const glass = (x: number, sill: number, width: number, height: number): Svg =>
    sash(scene, x, sill, { width, height, frame: IRON, panes: [Math.round(width / 62), 1] });
  return [
    walk(40),
    wall(-330, 330, 160, scene.paint, 'stucco'),
    garage(230, '#4d5560'),
    glass(-170, 22, 260, 112),
    clad('M-16 0V-160H110V0Z', '#b57c4a', 'batten'),
    door(scene, 44, 16, IRON),
    at(
      0,
      -160,
      1,
      wall(40, 220, 128, scene.paint, 'stucco'),
      slab(60, 220, 128),
      glass(135, 44, 110, 56),
    ),
    [
      clad('M-280 -160V-322H50V-160Z', '#b57c4a', 'clapboard'),
      box(-280, -322, 330, 40, 'url(#eaves)'),
    ],
    glass(-130, 196, 240, 96),
    [slab(-330, 330, 160), slab(-290, 50, 322)],
    border(scene, -330, -50),
  ];
}

export function ranch(scene: Scene): Svg {
  const tile = { color: '#c9694a', siding: 'batten' } as const;
  const style = { width: 62, panes: [3, 2] as [number, number], shutters: scene.accent };
  return [
    walk(10),
    wall(-350, 350, 160, scene.paint, 'stucco'),
    roof(scene, -362, 362, 160, { ...tile, rise: 100, hip: 190 }),
    garage(240, TRIM),
    lantern(scene, 136, 96),
    [-275, -145].map((x) => sash(scene, x, 54, style)),
    wall(-66, 86, 205, lighter(scene.paint, 0.45), 'stucco'),
    shape('M-46 0V-130a56 50 0 0 1 112 0V0Z', darker(scene.paint, 0.18)),
    roof(scene, -70, 90, 205, { ...tile, rise: 50, hip: 96, color: '#d97b57' }),
    door(scene, 10, 16),
    border(scene, -350, -130),
    [-88, 112].map((x) => at(x, -14, 0.36, fronds(scene, 1.2))),
  ];
}
