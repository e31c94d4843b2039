import type { FileContent } from '@open-house/contract/core/endpoint';
import sharp from 'sharp';
import type { Context } from '../../services';
import { readPhoto } from '../photos/read-photo';
import type { BrandedEcard, Ecard } from './access';
import { drawCard } from './draw-card';
import { writeVcard } from './write-vcard';

const PORTRAIT_PIXELS = 360;

type CardRequest = Context & { card: Ecard };

/** The card's photo as a square JPEG. */
async function readPortrait(context: CardRequest): Promise<Buffer | undefined> {
  const photo = await readPhoto(context, context.card.photoId, 'small');
  return photo && sharp(photo).resize(PORTRAIT_PIXELS, PORTRAIT_PIXELS).jpeg().toBuffer();
}

/** As a PNG, which every messaging app shows in place. */
export async function printPicture(
  context: Context & { card: BrandedEcard },
): Promise<FileContent> {
  const { card } = context;
  const svg = await drawCard(card, await readPortrait(context));
  return { name: `${card.name} eCard.png`, bytes: await sharp(Buffer.from(svg)).png().toBuffer() };
}

export async function printVcard(context: CardRequest): Promise<FileContent> {
  const { card } = context;
  return { name: `${card.name}.vcf`, bytes: writeVcard(card, await readPortrait(context)) };
}
