import { refuseField, TOO_LARGE } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { unzipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import type { Cell, Grid } from './read-table';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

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
      const sheets = (await readSheets(Buffer.from(bytes))) as { data: Cell[][] }[];
      return sheets.map(({ data }) => ({
        top: (count) => data.slice(0, count),
        forEachLine: (take) => data.forEach(take),
      }));
    }
  } catch {
    refuseField('file', UNREADABLE_FILE);
  }
  const message = 'That workbook is too large to open. Save the one sheet as “CSV UTF-8”.';
  refuseField('file', { ...TOO_LARGE, message });
}
