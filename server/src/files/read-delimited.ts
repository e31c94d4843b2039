import { Readable } from 'node:stream';
import { refuseField, type Refusal } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import Papa from 'papaparse';
import type { Grid, TakeLine } from './grid';
import { BYTES_PER_PART, readTextInParts } from './read-text';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROW_CHARACTERS = 500_000;

const endlessRow = (number: number): Refusal => ({
  ...UNREADABLE_FILE,
  message: `Row ${number} has no clear end. Look for a quotation mark without its pair.`,
});

function forEachLine(bytes: Uint8Array, delimiter: string, take: TakeLine): Promise<unknown> {
  const read = { lines: 0, characters: 0 };
  const refuseRow = (): never => refuseField('file', endlessRow(read.lines + 1));

  // The parser reads an unfinished row anew with each part, so it must not be fed the whole file.
  function* whileRowsEnd(): Generator<string> {
    let [lines, stalledParts] = [0, 0];
    for (const part of readTextInParts(bytes)) {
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
        read.characters = cursor;
      },
      complete,
      error,
    });
  });
}

/** The text as each separator would split it. */
export function readDelimited(bytes: Uint8Array): Grid[] {
  const [start = ''] = readTextInParts(bytes);
  return SEPARATORS.map((delimiter) => ({
    top: (preview) => Papa.parse<string[]>(start, { delimiter, preview }).data,
    forEachLine: (take) => forEachLine(bytes, delimiter, take),
  }));
}
