import { brandPalette } from '@open-house/contract/brands/palette';
import { formatPhone } from '@open-house/contract/core/phone';
import { light, QR_QUIET_ZONE, type Palette } from '@open-house/contract/core/theme';
import { initialsOf } from '@open-house/contract/core/words';
import QRCode from 'qrcode';
import type { Face } from '../../pdf/fonts';
import { printable, runsOf } from '../../pdf/typeset';
import type { BrandedEcard } from './access';

const WIDTH = 1080;
const HEIGHT = 1440;
const MIDDLE = WIDTH / 2;
const TEXT_WIDTH = 940;
const BAND_HEIGHT = 280;
const PORTRAIT_SIZE = 360;
const QR_SIZE = 440;

/** One centered line that shrinks to fit. It is drawn as outlines, so the host needs no fonts. */
function line(words: string, face: Face, size: number, baseline: number, color: string): string {
  const set = printable(words.replace(/\s+/g, ' '), face);
  let widthInEms = 0;
  const outlines = runsOf(set.text.trim(), set.face).flatMap(({ font, text }) => {
    const { glyphs, positions } = font.layout(text);
    return positions.map(({ xAdvance, xOffset, yOffset }, index) => {
      const place = `translate(${widthInEms}) scale(${1 / font.unitsPerEm}) translate(${xOffset} ${yOffset})`;
      widthInEms += xAdvance / font.unitsPerEm;
      return `<path transform="${place}" d="${glyphs[index]?.path.toSVG()}"/>`;
    });
  });
  const em = Math.min(size, TEXT_WIDTH / widthInEms);
  const left = MIDDLE - (widthInEms * em) / 2;
  return `<g fill="${color}" transform="translate(${left} ${baseline}) scale(${em} ${-em})">${outlines.join('')}</g>`;
}

function avatar(name: string, palette: Palette, portrait?: Uint8Array): string {
  const radius = PORTRAIT_SIZE / 2;
  const disc = `cx="${MIDDLE}" cy="${BAND_HEIGHT}" r="${radius}"`;
  const face = portrait
    ? `<clipPath id="disc"><circle ${disc}/></clipPath>
      <image clip-path="url(#disc)" x="${MIDDLE - radius}" y="${BAND_HEIGHT - radius}"
        width="${PORTRAIT_SIZE}" height="${PORTRAIT_SIZE}"
        href="data:image/jpeg;base64,${Buffer.from(portrait).toString('base64')}"/>`
    : line(initialsOf(name), 'heading', 140, BAND_HEIGHT + 50, palette.action);
  return `<circle ${disc} fill="${palette.actionSoft}" stroke="${light.ground}" stroke-width="24" paint-order="stroke"/>${face}`;
}

/** The eCard as SVG. */
export async function drawCard(card: BrandedEcard, portrait?: Uint8Array): Promise<string> {
  const palette = brandPalette(light, card.color);
  const qrCode = await QRCode.toString(card.url, {
    type: 'svg',
    width: QR_SIZE,
    margin: QR_QUIET_ZONE,
    color: { dark: light.text, light: light.ground },
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${light.ground}"/>
    <rect width="100%" height="${BAND_HEIGHT}" fill="${palette.action}"/>
    ${avatar(card.name, palette, portrait)}
    ${line(card.name, 'heading', 88, 600, light.text)}
    ${line(card.brokerage, 'regular', 44, 680, light.muted)}
    ${line(formatPhone(card.phone), 'bold', 52, 770, palette.action)}
    <g transform="translate(${MIDDLE - QR_SIZE / 2} 835)">${qrCode}</g>
    ${line('Scan to save my contact and see my listings', 'regular', 34, 1335, light.muted)}
  </svg>`;
}
