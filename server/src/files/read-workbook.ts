import { createRequire } from 'node:module';
import { refuseField, TOO_LARGE } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { unzipSync } from 'fflate';
import { Piscina } from 'piscina';
import type { Cell, Grid } from './read-table';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

// Parsing holds a thread for seconds. The package's default export is already a task, so it is
// its own worker file.
const parser = new Piscina<Uint8Array, { data: Cell[][] }[]>({
  filename: createRequire(import.meta.url).resolve('read-excel-file/universal'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 2_000,
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});

function unpackedSize(archive: Uint8Array): number {
  let size = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** Each sheet of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  try {
    if (unpackedSize(bytes) <= MAX_UNPACKED_BYTES) {
      return (await parser.run(bytes)).map(({ data }) => ({
        top: (count) => data.slice(0, count),
        lines: () => Promise.resolve(data),
      }));
    }
  } catch {
    refuseField('file', UNREADABLE_FILE);
  }
  const message = 'That workbook is too large to open. Save the one sheet as “CSV UTF-8”.';
  refuseField('file', { ...TOO_LARGE, message });
}
