import { Readable } from 'node:stream';
import { refuseField, type Refusal } from '@open-house/contract/core/errors';
import { TOO_MANY_ROWS, UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import Papa from 'papaparse';
import type { Grid, TakeLine } from './read-table';
import { readText } from './read-text';

const SEPARATORS = [',', ';', '\t', '|'];
const BYTES_PER_PART = 50_000;
const LINE_FEED = 0x0a;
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

/** Parts that end with a line, so that a large file is never in memory as one text. */
function* partsOf(bytes: Uint8Array): Generator<string> {
  for (let start = 0, end; start < bytes.length; start = end) {
    end = bytes.indexOf(LINE_FEED, start + BYTES_PER_PART) + 1 || bytes.length;
    yield readText(bytes.subarray(start, end));
  }
}

function forEachLine(bytes: Uint8Array, delimiter: string, take: TakeLine): Promise<unknown> {
  const read = { lines: 0, cells: 0, characters: 0 };
  const refuseRow = (): never => refuseField('file', endlessRow(read.lines + 1));

  // The parser reads an unfinished row anew with each part, so it must not be fed the whole file.
  function* whileRowsEnd(): Generator<string> {
    let [lines, stalledParts] = [0, 0];
    for (const part of partsOf(bytes)) {
      [lines, stalledParts] = [read.lines, lines === read.lines ? stalledParts + 1 : 0];
      yield stalledParts * BYTES_PER_PART > MAX_ROW_CHARACTERS ? refuseRow() : part;
    }
  }

  return new Promise((complete, error) => {
    // The parser stops listening at its first error, and one more would go unheard.
    Papa.parse<string[]>(Readable.from(whileRowsEnd()).on('error', error), {
      delimiter,
      newline: '\n',
      step({ data, errors, meta: { cursor } }) {
        if (errors.length > 0 || cursor - read.characters > MAX_ROW_CHARACTERS) refuseRow();
        take(data, read.lines);
        read.lines += 1;
        read.cells += data.length;
        read.characters = cursor;
        if (read.lines > MAX_LINES || read.cells > MAX_CELLS) refuseField('file', TOO_MANY_CELLS);
      },
      complete,
      error,
    });
  });
}

/** The text as each separator would split it. */
export function readDelimited(bytes: Uint8Array): Grid[] {
  const [start = ''] = partsOf(bytes);
  return SEPARATORS.map((delimiter) => ({
    top: (preview) => Papa.parse<string[]>(start, { delimiter, preview }).data,
    forEachLine: (take) => forEachLine(bytes, delimiter, take),
  }));
}
