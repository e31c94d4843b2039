import { refuseField } from '@open-house/contract/core/errors';
import type { PhotoSize } from '@open-house/contract/core/links';
import { NOT_A_PICTURE, TOO_MANY_PIXELS } from '@open-house/contract/photos/endpoints';

const PROBLEMS = { unreadable: NOT_A_PICTURE, tooManyPixels: TOO_MANY_PIXELS };

export type Developed = Record<PhotoSize, Uint8Array> | keyof typeof PROBLEMS;

/** Gives both sizes as JPEG, upright and with no metadata, or why it cannot. */
export type PhotoDeveloper = (original: Uint8Array) => Promise<Developed>;

export function requireDeveloped(developed: Developed): Record<PhotoSize, Uint8Array> {
  return typeof developed === 'string' ? refuseField('file', PROBLEMS[developed]) : developed;
}
