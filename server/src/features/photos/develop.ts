import type { PhotoSize } from '@open-house/contract/core/links';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { decodeHeic } from './decode-heic';
import type { Developed } from './developer';

const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
const LONGEST_EDGE: Record<PhotoSize, number> = { small: 900, large: 1800 };

// More than a camera fits into 10 MB.
const MAX_PIXELS = 70e6;

// No picture is developed twice, so the cache would only hold memory.
sharp.cache(false);

async function open(bytes: Uint8Array, { compression }: Metadata): Promise<Sharp> {
  // Some phones write JPEGs that draw a warning and look fine.
  if (compression !== 'hevc') return sharp(bytes, { autoOrient: true, failOn: 'error' });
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

/** sharp writes no metadata unless asked, so the location is gone. */
export async function developPhoto(bytes: Uint8Array): Promise<Developed> {
  try {
    const header = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!FORMATS.includes(header.format)) return 'unreadable';
    if (header.width * header.height > MAX_PIXELS) return 'tooManyPixels';
    const large = await toJpeg(await open(bytes, header), 'large');
    return { large, small: await toJpeg(sharp(large), 'small') };
  } catch {
    return 'unreadable';
  }
}
