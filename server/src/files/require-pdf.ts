import { buffer } from 'node:stream/consumers';
import { refuseField } from '@open-house/contract/core/errors';
import { DAMAGED_PDF, NOT_A_PDF } from '@open-house/contract/core/file-errors';
import { loadFile, readParts, type Storage, type StoredFile } from './store/stored-files';

// Readers take a header anywhere in the first kilobyte, and scanners pad a file after its end.
const HEADER_WITHIN_BYTES = 1024;
const END_WITHIN_BYTES = 64 * 1024;
const END = /startxref\s+\d+\s+%%EOF/g;

/** Refuses an upload unless it starts as a PDF, has an object, and ends as a whole PDF does. */
export async function requirePdf(storage: Storage, { fileId }: StoredFile): Promise<void> {
  const file = await loadFile(storage, fileId);
  const { value: first = [] } = await readParts(storage, file).next();
  const start = Buffer.from(first).toString('latin1');
  if (!start.slice(0, HEADER_WITHIN_BYTES).includes('%PDF-')) refuseField('file', NOT_A_PDF);

  const last = await buffer(
    readParts(storage, file, { from: Math.max(0, file.size - END_WITHIN_BYTES) }),
  );
  // A PDF that was signed or made for the web has earlier ends too, with objects after them.
  const afterEnd = last.toString('latin1').split(END).slice(1).at(-1);
  const hasObject = (text: string): boolean => /\d\s+obj\b/.test(text);
  if (!hasObject(start) || afterEnd === undefined || hasObject(afterEnd))
    refuseField('file', DAMAGED_PDF);
}
