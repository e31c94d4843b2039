import { IRON, SHADOW, TRIM } from './scene';
import { across, at, box, darker, dot, lighter, line, oval, shape, times, type Svg } from './svg';

export const OAK = '#b98854';
export const BRASS = '#c9a04e';
export const LINEN = '#f3ecdf';

/** Each piece is drawn around the middle of its bottom edge. */
export function gardenWindow(width: number, height: number): Svg {
  const left = -width / 2;
  const treetops = (y: number, color: string): Svg =>
    shape(
      `M${left} 0V${y}${`q${width / 10} -46 ${width / 5} -8q${width / 15} -26 ${width / 7.5} 8`.repeat(3)}V0Z`,
      color,
    );
  return [
    box(left - 14, -height - 14, width + 28, height + 28, TRIM),
    box(left, -height, width, height, 'url(#daylight)'),
    [treetops(-height * 0.34, '#b5d3a4'), treetops(-height * 0.14, '#86b57c')],
    [1, 2].map((n) => box(left + (width * n) / 3 - 4, -height, 8, height, TRIM)),
    box(left, -height * 0.62, width, 6, TRIM),
    [box(left - 20, 14, width + 40, 10, SHADOW), box(left - 24, 6, width + 48, 12, TRIM)],
  ];
}

export function curtains(width: number, height: number): Svg {
  const panel = (x: number): Svg => [
    box(x - 38, -height, 76, height, LINEN, 6),
    across(x - 24, x + 20, 4, (fold) => box(fold, -height, 5, height, '#14202e10')),
  ];
  return [
    panel(-width / 2),
    panel(width / 2),
    line(`M${-width / 2 - 52} ${-height}h${width + 104}`, IRON, 6),
  ];
}

export function plant(): Svg {
  const leaf = (n: number): Svg =>
    `<g transform="translate(0 -66) rotate(${((n * 47) % 110) - 55}) scale(${1.15 - n * 0.05})">
      <path d="M0 0V-110" stroke="#3d6b45" stroke-width="3"/>
      <path d="M0 -80Q-42 -135 0 -195Q42 -135 0 -80" fill="${lighter('#2f6446', n * 0.03)}"/></g>`;
  return [
    oval(6, 0, 52, 8, SHADOW),
    times(10, leaf),
    shape('M-44 -78H44L33 0H-33Z', '#c9825a'),
    box(-48, -84, 96, 14, '#d8946b', 4),
  ];
}

export function lamp(stem: number): Svg {
  return [
    dot(0, -stem - 20, 130, 'url(#lamplight)'),
    [box(-3, -stem, 6, stem, BRASS), oval(0, -2, 26, 6, BRASS)],
    shape(`M-44 ${-stem}l14 -60h60l14 60Z`, '#fff3d1'),
  ];
}

export function painting(width: number, height: number, color: string): Svg {
  const [left, w, h] = [-width / 2 + 18, width - 36, height - 36];
  return [
    box(4 - width / 2, 6 - height, width, height, SHADOW),
    [
      box(-width / 2, -height, width, height, OAK),
      box(6 - width / 2, 6 - height, width - 12, height - 12, TRIM),
    ],
    [
      box(left, 18 - height, w, h, '#f2dcc0'),
      dot(left + w * 0.7, -18 - h * 0.68, h * 0.14, '#df8f55'),
    ],
    shape(
      `M${left} -18v${-h * 0.4}q${w * 0.25} ${-h * 0.35} ${w * 0.55} 0t${w * 0.45} 0V-18Z`,
      lighter(color, 0.35),
    ),
    shape(`M${left} -18v${-h * 0.15}q${w * 0.6} ${-h * 0.3} ${w} ${-h * 0.05}V-18Z`, color),
  ];
}

export function sofa(color: string): Svg {
  return [
    oval(0, 0, 270, 14, SHADOW),
    [-215, 205].map((x) => box(x, -28, 10, 28, darker(OAK))),
    [-212, 2].map((x) => box(x, -190, 210, 120, darker(color, 0.1), 26)),
    box(-230, -66, 460, 42, darker(color, 0.16), 10),
    [-204, 2].map((x) => box(x, -100, 202, 46, lighter(color, 0.08), 16)),
    [-252, 200].map((x) => box(x, -134, 52, 110, color, 22)),
    [
      at(-150, -96, 1, cushion(LINEN)),
      at(-92, -96, 0.8, cushion('#dba24a')),
      at(148, -96, 1, cushion('#cf8060')),
    ],
  ];
}

export const cushion = (color: string): Svg =>
  shape('M-42 0Q-34 -38 -42 -78Q0 -70 42 -78Q34 -38 42 0Q0 -4 -42 0', color);

export function cabinets(count: number, height: number, color: string): Svg {
  return times(count, (n) => {
    const left = (n - count / 2) * 100;
    return [
      box(left, -height, 100, height, darker(color, 0.16)),
      box(left + 1.5, 1.5 - height, 97, height - 3, color),
      box(left + 14, 14 - height, 72, height - 28, darker(color, 0.06)),
      box(left + (n % 2 ? 5 : 91), -height / 2 - 16, 4, 32, BRASS, 2),
    ];
  });
}

export function vase(): Svg {
  return [
    line('M0 -40Q-6 -80 -28 -100M0 -40V-112M0 -40Q8 -76 30 -94', '#4d7d50', 2.5),
    [dot(-28, -100, 11, '#f0a7b4'), dot(0, -114, 12, '#f6c9cf'), dot(30, -95, 10, '#ea8ea0')],
    shape('M-9 -56H9Q30 -18 14 0H-14Q-30 -18 -9 -56', '#7fa3b5'),
  ];
}
