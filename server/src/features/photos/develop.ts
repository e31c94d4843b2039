import { ApiError, refuseField } from '@open-house/contract/core/errors';
import type { PhotoSize } from '@open-house/contract/core/links';
import { NOT_A_PICTURE, TOO_MANY_PIXELS } from '@open-house/contract/photos/endpoints';
import sharp, { type Sharp } from 'sharp';
import { decodeHeic } from './decode-heic';

const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
const LONGEST_EDGE: Record<PhotoSize, number> = { small: 900, large: 1800 };

// More than a camera fits into 10 MB.
const MAX_PIXELS = 70e6;

// No picture is developed twice, so the cache would only hold memory.
sharp.cache(false);

async function open(bytes: Uint8Array): Promise<Sharp> {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!FORMATS.includes(header.format)) refuseField('file', NOT_A_PICTURE);
  if (header.width * header.height > MAX_PIXELS) refuseField('file', TOO_MANY_PIXELS);
  // Some phones write JPEGs that draw a warning and look fine.
  if (header.compression !== 'hevc') return sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { data, width, height } = await decodeHeic(bytes);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function toJpeg(picture: Sharp, size: PhotoSize): Promise<Buffer> {
  const edge = LONGEST_EDGE[size];
  return picture
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Both sizes, upright. sharp writes no metadata unless asked, so the location is gone. */
export async function developPhoto(bytes: Uint8Array): Promise<Record<PhotoSize, Buffer>> {
  try {
    const large = await toJpeg(await open(bytes), 'large');
    return { large, small: await toJpeg(sharp(large), 'small') };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    refuseField('file', NOT_A_PICTURE);
  }
}
