import { object, type InferType } from 'yup';
import { id, typed } from '../core/fields';
import { reply } from '../core/reply';

export const brand = object({
  color: reply.textOrNull,
  logoId: reply.textOrNull,
  photoId: reply.textOrNull,
});
export type Brand = InferType<typeof brand>;

export const NO_BRAND: Brand = { color: null, logoId: null, photoId: null };

/** "1b3" and "#11bb33" both give "#11BB33". */
export function parseColor(written: string): string | null {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(written.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** A part left out stays as it is, and null clears it. */
export const brandInput = object({
  color: typed((value) => parseColor(value) ?? value).test(
    'color',
    'Enter a color code, like #14533C.',
    (value) => !value || parseColor(value) !== null,
  ),
  logoId: id,
  photoId: id,
});
export type BrandInput = InferType<typeof brandInput>;
