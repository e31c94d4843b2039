import sharp from 'sharp';
import type { Context } from '../../services';
import { readPhoto } from '../photos/read-photo';
import type { Ecard } from './access';

const PORTRAIT_PIXELS = 360;

/** The card's photo as a square JPEG. */
export async function readPortrait(context: Context, card: Ecard): Promise<Buffer | undefined> {
  const photo = await readPhoto(context, card.photoId, 'small');
  return photo && sharp(photo).resize(PORTRAIT_PIXELS, PORTRAIT_PIXELS).jpeg().toBuffer();
}
