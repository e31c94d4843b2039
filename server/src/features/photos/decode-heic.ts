import type decode from 'heic-decode';

type Pixels = Awaited<ReturnType<typeof decode>>;

const BOX_HEADER_BYTES = 8;
const LENGTH_FOLLOWS = 1;
const PICTURE_DATA = Buffer.from('mdat').readUInt32BE();

/** The file is a row of boxes, each of which starts with its length. */
function isCutOff(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let start = 0, length; start + BOX_HEADER_BYTES <= bytes.length; start += length) {
    length = view.getUint32(start);
    if (length === LENGTH_FOLLOWS) length = Number(view.getBigUint64(start + BOX_HEADER_BYTES));
    if (length < BOX_HEADER_BYTES) break;
    // Some phones append notes of their own, which are no box.
    if (start + length > bytes.length) return view.getUint32(start + 4) === PICTURE_DATA;
  }
  return false;
}

/** An iPhone's photo as upright RGBA pixels, which sharp cannot read by itself. */
export async function decodeHeic(buffer: Uint8Array): Promise<Pixels> {
  // The decoder would paint what is missing in a flat color.
  if (isCutOff(buffer)) throw new RangeError('The picture is cut off.');
  // It is slow to load, and few photos need it.
  const { default: decodeToPixels } = await import('heic-decode');
  return decodeToPixels({ buffer });
}
