import { light, type Palette } from '../core/theme';

type Channels = number[];

/** WCAG asks for 4.5. */
const READABLE = 4.6;
/** Enough that white stays readable where a fifth of a white photo shows through. */
const DEEP = 11;
const WHITE = '#FFFFFF';
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const channelsOf = (color: string): Channels =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

const colorOf = (channels: Channels): string =>
  `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();

function luminanceOf(color: string): number {
  return channelsOf(color).reduce((sum, value, index) => {
    const share = value / 255;
    const linear = share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
    return sum + linear * (LUMINANCE_WEIGHTS[index] ?? 0);
  }, 0);
}

/** WCAG's ratio, from 1 to 21. */
export function contrastOf(one: string, other: string): number {
  const ratio = (luminanceOf(one) + 0.05) / (luminanceOf(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const darken = (value: number): number => Math.floor(value * 0.96);
const lighten = (value: number): number => Math.min(255, Math.ceil(value * 1.03 + 3));

/** The nearest shade of the color that stands out from the background by this ratio. */
function standOut(color: string, background: string, ratio: number): string {
  const step = luminanceOf(background) > 0.2 ? darken : lighten;
  let shade = color;
  while (contrastOf(shade, background) < ratio) shade = colorOf(channelsOf(shade).map(step));
  return shade;
}

function tint(surface: string, color: string): string {
  const over = channelsOf(color);
  return colorOf(
    channelsOf(surface).map((value, index) => Math.round(value * 0.87 + (over[index] ?? 0) * 0.13)),
  );
}

/** The palette with a brand's color for its actions, as near to it as stays readable. */
export function brandPalette(base: Palette, color?: string | null): Palette {
  if (!color) return base;
  const legible = standOut(color, base.sunken, READABLE);
  const actionSoft = tint(base.surface, legible);
  return {
    ...base,
    action: standOut(legible, actionSoft, READABLE),
    onAction: base.surface,
    actionSoft,
  };
}

/** For a scrim under white words. */
export const deepShade = (color?: string | null): string =>
  standOut(color ?? light.action, WHITE, DEEP);
