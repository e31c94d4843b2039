import { refuseField, type Refusal } from '@open-house/contract/core/errors';
import { TOO_MANY_ROWS, UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import Papa from 'papaparse';
import type { Grid } from './read-table';
import { readText } from './read-text';

const SEPARATORS = [',', ';', '\t', '|'];
const CHARACTERS_PER_TURN = 100_000;
const MAX_TURNS_PER_ROW = 5;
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

function parseInTurns(text: string, delimiter: string): Promise<string[][] | Refusal> {
  const lines: string[][] = [];
  let cells = 0;
  let turnsOnRow = 0;

  function take({ data, errors }: Papa.ParseResult<string[]>): Refusal | null {
    // An error past the last whole row comes from the cut between two turns.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    turnsOnRow = data.length > 0 ? 0 : turnsOnRow + 1;
    if (broken || turnsOnRow > MAX_TURNS_PER_ROW)
      return endlessRow(lines.length + (broken?.row ?? 0) + 1);
    for (const line of data) {
      lines.push(line);
      cells += line.length;
    }
    return lines.length > MAX_LINES || cells > MAX_CELLS ? TOO_MANY_CELLS : null;
  }

  return new Promise((resolve) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHARACTERS_PER_TURN,
      chunk(part: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        const refusal = take(part);
        parser.pause();
        if (refusal) resolve(refusal);
        else setImmediate(() => parser.resume());
      },
      complete: () => resolve(lines),
    });
  });
}

/** The text as each separator would split it. */
export function readDelimited(bytes: Uint8Array): Grid[] {
  const text = readText(bytes).replace(/\r\r?\n|\r/g, '\n');
  const start = text.slice(0, CHARACTERS_PER_TURN);
  return SEPARATORS.map((delimiter) => ({
    top: (preview) => Papa.parse<string[]>(start, { delimiter, preview }).data,
    async lines() {
      const parsed = await parseInTurns(text, delimiter);
      return Array.isArray(parsed) ? parsed : refuseField('file', parsed);
    },
  }));
}
