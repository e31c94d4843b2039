import {
  BRASS,
  cabinets,
  curtains,
  cushion,
  gardenWindow,
  lamp,
  LINEN,
  OAK,
  painting,
  plant,
  sofa,
  vase,
} from './furniture';
import { IRON, SHADOW, TRIM } from './scene';
import {
  across,
  at,
  box,
  darker,
  dot,
  fade,
  halo,
  lighter,
  line,
  mix,
  oval,
  picture,
  shape,
  texture,
  WIDTH,
  type Svg,
} from './svg';

const FLOOR = 600;

const rug = (color: string): Svg => [
  shape('M250 650H950L1080 775H120Z', LINEN),
  line('M266 662H934L1036 762H164Z', lighter(color, 0.45), 5),
];

function living(color: string): Svg {
  return [
    [at(420, 450, 1, gardenWindow(380, 310)), at(420, 590, 1, curtains(450, 485))],
    [
      box(820, 380, 270, 224, TRIM),
      box(852, 416, 206, 188, '#b4705a'),
      box(852, 416, 206, 188, 'url(#tile)'),
    ],
    [shape('M885 604V490q70 -60 140 0V604Z', IRON), dot(955, 570, 110, 'url(#lamplight)')],
    [
      shape('M920 592q-10 -34 16 -56q2 18 12 20q-4 -30 14 -48q4 30 22 44q14 20 4 40Z', '#f7a63c'),
      line('M912 596h86', '#5b4536', 12),
    ],
    [box(804, 366, 302, 18, OAK, 3), at(955, 330, 1, painting(220, 170, color))],
    [
      rug(color),
      at(745, 640, 1, lamp(290)),
      at(430, 668, 1, sofa(color)),
      at(95, 670, 1.1, plant()),
    ],
    [oval(610, 752, 140, 10, SHADOW), line('M520 690l-14 60M690 690l14 60', darker(OAK), 9)],
    [
      oval(605, 690, 140, 22, darker(OAK, 0.12)),
      oval(605, 683, 140, 22, OAK),
      at(640, 684, 0.8, vase()),
      box(530, 670, 70, 12, TRIM, 2),
    ],
  ];
}

function kitchen(color: string): Svg {
  const pendant = (x: number): Svg => [
    [line(`M${x} 0V170`, IRON, 3), dot(x, 225, 110, 'url(#lamplight)'), dot(x, 214, 13, '#fff6d8')],
    shape(`M${x - 46} 214a46 46 0 0 1 92 0Z`, BRASS),
  ];
  const stool = (x: number): Svg => [
    oval(x, 768, 52, 7, SHADOW),
    line(`M${x - 26} 640l-14 126M${x + 26} 640l14 126M${x - 34} 720h68`, IRON, 6),
    box(x - 46, 622, 92, 22, OAK, 11),
  ];
  return [
    [
      box(0, 280, 1000, 170, '#e4e9e6'),
      box(0, 280, 1000, 170, 'url(#tile)'),
      at(560, 390, 1, gardenWindow(300, 240)),
    ],
    [at(150, 290, 1, cabinets(3, 200, TRIM)), at(900, 290, 1, cabinets(2, 200, TRIM))],
    [
      at(500, 606, 1, cabinets(10, 150, TRIM)),
      box(0, 444, 1000, 14, OAK),
      line('M560 444v-56a20 20 0 0 1 40 0v10', BRASS, 7),
    ],
    [
      box(1004, 150, 186, 458, '#c5ccd0', 8),
      line('M1097 152V440M1006 440h182', '#98a1a8', 3),
      line('M1084 270v110M1110 270v110M1050 470h94', '#6d767d', 6),
    ],
    [
      box(70, 350, 64, 94, OAK, 14),
      box(150, 392, 42, 52, color, 6),
      box(204, 406, 36, 38, LINEN, 6),
      at(910, 444, 0.42, plant()),
    ],
    [
      oval(600, 730, 350, 14, SHADOW),
      at(590, 728, 1, cabinets(6, 190, color)),
      box(290, 538, 600, 22, SHADOW),
    ],
    [
      shape('M310 496H870L914 524H266Z', '#ffffff'),
      box(266, 524, 648, 18, '#e9e6df'),
      at(770, 514, 1, vase()),
    ],
    [
      [400, 424, 446].map((x) => dot(x, 482, 14, '#f2c744')),
      shape('M374 484h98q-8 30 -49 30t-49 -30', OAK),
    ],
    [[355, 765].map(pendant), [410, 590, 770].map(stool)],
  ];
}

function bedroom(color: string): Svg {
  const nightstand = (x: number): Svg =>
    at(
      x,
      640,
      1,
      [
        oval(0, 0, 64, 7, SHADOW),
        line('M-42 -30V-2M42 -30V-2', darker(OAK), 7),
        box(-56, -120, 112, 94, OAK, 6),
      ],
      [
        box(-56, -74, 112, 2, SHADOW),
        dot(0, -96, 4, IRON),
        dot(0, -50, 4, IRON),
        at(0, -120, 0.9, lamp(64)),
      ],
    );
  return [
    [at(1010, 450, 1, gardenWindow(220, 310)), at(1010, 590, 1, curtains(270, 485))],
    [
      rug(color),
      [395, 565].map((x) => at(x, 290, 1, painting(140, 160, color))),
      [170, 790].map(nightstand),
    ],
    [box(255, 335, 450, 240, color, 30), across(330, 630, 5, (x) => box(x, 340, 2, 200, SHADOW))],
    [285, 487].map((x) => box(x, 430, 188, 90, '#ffffff', 28)),
    [at(430, 524, 0.95, cushion('#dba24a')), at(528, 524, 0.95, cushion(lighter(color, 0.5)))],
    [oval(480, 738, 320, 14, SHADOW), [215, 731].map((x) => box(x, 700, 14, 38, darker(OAK)))],
    shape('M262 512H698Q770 590 770 630V712H190V630Q190 590 262 512', '#fdfbf6'),
    shape('M262 512H698L724 544H236Z', '#e9e3d6'),
    [
      shape('M208 580H752Q776 612 776 634H184Q184 612 208 580', lighter(color, 0.3)),
      box(184, 632, 592, 56, lighter(color, 0.14), 4),
    ],
    at(1120, 730, 1, plant()),
  ];
}

export const ROOMS = [living, kitchen, bedroom];

export function drawRoom(furnish: (color: string) => Svg, color: string): string {
  const paint = mix('#f1eadc', color, 0.13);
  return picture(
    [
      fade('paint', [lighter(paint, 0.4), darker(paint, 0.05)], [1, 1]),
      fade('boards', ['#c39461', '#deb582']),
    ],
    [fade('daylight', ['#a9d4f0', '#f1f8f4']), halo('lamplight', '#ffdf9e')],
    texture('tile', 48, 40, line('M0 19H48M0 39H48M12 0V19M36 20V39', '#ffffff80', 1.5)),
    [
      box(0, 0, WIDTH, FLOOR, 'url(#paint)'),
      box(0, 0, WIDTH, 40, TRIM),
      box(0, 40, WIDTH, 5, '#14202e14'),
    ],
    [box(0, FLOOR - 28, WIDTH, 28, TRIM), box(0, FLOOR, WIDTH, 200, 'url(#boards)')],
    across(-600, 600, 25, (x) => line(`M${600 + x} ${FLOOR}l${x * 0.6} 200`, '#14202e18', 1.5)),
    furnish(color),
  );
}
