import { refuseField, type Refusal } from '@open-house/contract/core/errors';
import { TOO_MANY_ROWS, UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import Papa from 'papaparse';
import type { Grid } from './read-table';
import { readText } from './read-text';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 100_000;
const MAX_ROW_CHARACTERS = 500_000;
// All that a sheet holds, since some programs save its empty rows too.
const MAX_LINES = 1_048_577;
const MAX_CELLS = 10_000_000;

const TOO_MANY_CELLS = {
  ...TOO_MANY_ROWS,
  message: `That file has too many cells. ${TOO_MANY_ROWS.message}`,
};

const endlessRow = (number: number): Refusal => ({
  ...UNREADABLE_FILE,
  message: `Row ${number} has no clear end. Look for a quotation mark without its pair.`,
});

function splitBy(text: string, delimiter: string): Grid {
  return {
    top: (preview) =>
      Papa.parse<string[]>(text.slice(0, HEADER_WITHIN_CHARACTERS), { delimiter, preview }).data,
    forEachLine(take) {
      const read = { lines: 0, cells: 0, characters: 0 };
      Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        step({ data, errors, meta: { cursor } }) {
          if (errors.length > 0 || cursor - read.characters > MAX_ROW_CHARACTERS)
            refuseField('file', endlessRow(read.lines + 1));
          take(data, read.lines);
          read.lines += 1;
          read.cells += data.length;
          read.characters = cursor;
          if (read.lines > MAX_LINES || read.cells > MAX_CELLS) refuseField('file', TOO_MANY_CELLS);
        },
      });
    },
  };
}

/** The text as each separator would split it. */
export function readDelimited(bytes: Uint8Array): Grid[] {
  const text = readText(bytes).replace(/\r\r?\n|\r/g, '\n');
  return SEPARATORS.map((separator) => splitBy(text, separator));
}
