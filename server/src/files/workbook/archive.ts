import { refuseField, TOO_LARGE } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { elementsOf, type XmlElement } from './xml';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

export const WORKBOOK_TOO_LARGE = {
  ...TOO_LARGE,
  message: 'That workbook is too large to open. Save the one sheet as “CSV UTF-8”.',
};

/** One of the XML files in a workbook. It is unpacked only as far as it is read. */
export interface Part {
  size: number;
  elements: (...names: string[]) => AsyncGenerator<XmlElement>;
}

export type Archive = (path: string) => Part | undefined;

export const refuseUnreadable = (): never => refuseField('file', UNREADABLE_FILE);

function toPart(zip: ZipFile, entry: Entry): Part {
  return {
    size: entry.uncompressedSize,
    async *elements(...names) {
      try {
        const stream = await zip.openReadStreamPromise(entry);
        yield* elementsOf(stream.setEncoding('utf8'), names);
      } catch {
        refuseUnreadable();
      }
    },
  };
}

async function listParts({ buffer, byteOffset, length }: Uint8Array): Promise<Map<string, Part>> {
  const zip = await yauzl.fromBufferPromise(Buffer.from(buffer, byteOffset, length));
  const parts = new Map<string, Part>();
  for await (const entry of zip.eachEntry())
    parts.set(`/${entry.fileName.toLowerCase()}`, toPart(zip, entry));
  return parts;
}

export async function openArchive(bytes: Uint8Array): Promise<Archive> {
  const parts = await listParts(bytes).catch(refuseUnreadable);
  // The stated sizes can be trusted, since yauzl stops at a part that outgrows its own.
  const unpacked = [...parts.values()].reduce((sum, { size }) => sum + size, 0);
  if (unpacked > MAX_UNPACKED_BYTES) refuseField('file', WORKBOOK_TOO_LARGE);
  return (path) => parts.get(path.toLowerCase());
}
