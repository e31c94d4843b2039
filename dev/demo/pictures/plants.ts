import { cycle } from '../cycle';
import { SEASONS, SHADOW, SNOW, type Scene } from './scene';
import { across, at, darker, dots, lighter, line, oval, shape, times, type Svg } from './svg';

const BARK = '#5b4536';

/** Dabs within an oval, dark first, with the light ones gathered toward the sun. */
function foliage({ chance }: Scene, rx: number, ry: number, color: string, dabs: number): Svg {
  const tones = [darker(color, 0.24), darker(color, 0.1), color, lighter(color, 0.2)];
  return [
    oval(0, 0, rx * 0.92, ry * 0.92, darker(color, 0.24)),
    tones.map((tone, layer) =>
      dots(dabs, tone, () => {
        const [angle, reach] = [chance(0, 7), Math.sqrt(chance(0, 1)) * (1 - layer * 0.11)];
        const x = (Math.cos(angle) * reach - layer * 0.07) * rx;
        const y = (Math.sin(angle) * reach - layer * 0.1) * ry;
        return [x, y, chance(0.1, 0.24 - layer * 0.035) * ry];
      }),
    ),
  ];
}

function branch(scene: Scene, x: number, y: number, angle: number, depth: number): Svg {
  const length = scene.chance(11, 15) * depth;
  const [toX, toY] = [x + Math.sin(angle) * length, y - Math.cos(angle) * length];
  const fork = (side: number): Svg =>
    branch(scene, toX, toY, angle + side * scene.chance(0.2, 0.55), depth - 1);
  return [
    line(`M${x} ${y}L${toX} ${toY}`, BARK, 1.55 ** depth * 0.8),
    depth > 1 && [-1, 1].map(fork),
  ];
}

export function tree(scene: Scene, variety: number): Svg {
  const shade = oval(20, 2, 130, 13, SHADOW);
  if (scene.season === 'winter')
    return [
      oval(24, 8, 80, 7, '#9db4d650'),
      branch(scene, 0, 0, 0, 7),
      shape('M-18 9Q-8 0 -8 -40H8Q8 0 18 9Z', BARK),
    ];
  const color = cycle(SEASONS[scene.season].leaves, variety);
  const bough = (x: number, y: number, size: number): Svg =>
    at(x, y, size, foliage(scene, 78, 62, color, 34));
  return [
    shade,
    shape('M-17 2Q-7 -20 -7 -220H7Q7 -20 17 2Z', BARK),
    line('M0 -100Q-14 -150 -62 -190M0 -120Q18 -160 66 -200', BARK, 8),
    [bough(0, -325, 1), bough(52, -272, 0.95), bough(-54, -268, 1)],
    [bough(74, -208, 0.85), bough(-76, -200, 0.8), bough(0, -226, 0.85)],
  ];
}

export function pine({ season }: Scene): Svg {
  return [
    oval(10, 2, 80, 9, SHADOW),
    shape('M-7 2V-60H7V2Z', BARK),
    times(8, (tier) => {
      const [y, w] = [-34 - tier * 33, 92 - tier * 10];
      const skirt = `M0 ${y - 70}Q${w * 0.4} ${y - 20} ${w} ${y}Q0 ${y + 20} ${-w} ${y}Q${-w * 0.4} ${y - 20} 0 ${y - 70}`;
      const sunSide = `M0 ${y - 70}Q${w * 0.1} ${y - 26} ${w * 0.3} ${y - 8}Q${-w * 0.4} ${y + 2} ${-w} ${y}Q${-w * 0.4} ${y - 20} 0 ${y - 70}`;
      return [shape(skirt, '#27513f'), shape(sunSide, season === 'winter' ? SNOW : '#3d7253')];
    }),
  ];
}

function frond(angle: number, length: number, color: string): Svg {
  const point = (t: number): [number, number] => [
    Math.sin(angle) * length * t,
    -Math.cos(angle) * length * t + length * 0.5 * t * t,
  ];
  const leaflets = Array.from({ length: 24 }, (_, step) => {
    const t = (step + 1) / 24;
    const [[x, y], [nextX, nextY]] = [point(t), point(t + 0.1)];
    const [dx, dy] = [nextX - x, nextY - y];
    const spread = (Math.sin(t * 2.7 + 0.3) * 22) / Math.hypot(dx, dy);
    return `M${nextX - dy * spread} ${nextY + dx * spread + 8}L${x} ${y}L${nextX + dy * spread} ${nextY - dx * spread + 8}`;
  });
  return line(leaflets.join(''), color, 3.6);
}

export function fronds({ chance }: Scene, widest = 1.9): Svg {
  return [
    across(-widest, widest, 6, (angle) => frond(angle + chance(-0.1, 0.1), 135, '#2b6a47')),
    across(-1.3, 1.3, 5, (angle) => frond(angle + chance(0.1, 0.25), 150, '#529a4e')),
  ];
}

export function palm(scene: Scene, lean: number): Svg {
  return [
    oval(lean, 2, 100, 9, SHADOW),
    shape(`M-13 2Q-8 -200 ${lean - 6} -370H${lean + 6}Q8 -200 13 2Z`, '#9a8064'),
    across(0.05, 0.95, 22, (t) =>
      line(`M${lean * t * t - 8 + t * 3} ${-400 * t + 30 * t * t}h${16 - t * 6}`, SHADOW, 2),
    ),
    at(lean, -370, 1, fronds(scene)),
  ];
}

export function shrub(scene: Scene, variety: number): Svg {
  const { chance, season } = scene;
  const petal = cycle(SEASONS[season].flowers, variety);
  const blooms = (fill: string): Svg =>
    dots(10, fill, () => [chance(-28, 28), chance(-40, -10), chance(2.5, 5)]);
  return [
    at(0, -20, 1, foliage(scene, 34, 24, season === 'winter' ? '#35604f' : '#4a8449', 20)),
    season === 'winter'
      ? shape('M-36 -26Q-28 -52 0 -51Q28 -52 35 -26Q20 -34 8 -28Q-14 -36 -36 -26', SNOW)
      : variety % 2 === 0 && [petal, lighter(petal, 0.3)].map(blooms),
  ];
}

export function border(scene: Scene, from: number, to: number): Svg {
  const count = Math.round((to - from) / 52) + 1;
  return times(count, (index) =>
    at(
      from + ((to - from) * index) / (count - 1),
      10,
      scene.chance(0.75, 1.05),
      shrub(scene, index),
    ),
  );
}
