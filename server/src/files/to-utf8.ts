import type { Encoding } from '@open-house/contract/core/encodings';
import iconv from 'iconv-lite';

/** Not `TextDecoder`, which on Node 20 reads Windows-1252 as Latin-1 and so loses ’ and –. */
export function toUtf8(bytes: Buffer, encoding?: Encoding | null): Buffer {
  return encoding ? Buffer.from(iconv.decode(bytes, encoding)) : bytes;
}
