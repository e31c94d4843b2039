import { refuseField } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import Papa from 'papaparse';
import type { Grid } from './read-table';
import { readText } from './read-text';

const SEPARATORS = [',', ';', '\t', '|'];
const CHARACTERS_PER_TURN = 100_000;

function parseInTurns(
  text: string,
  delimiter: string,
  mostLines: number,
): Promise<Papa.ParseResult<string[]>[]> {
  return new Promise((resolve) => {
    const parts: Papa.ParseResult<string[]>[] = [];
    let lines = 0;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHARACTERS_PER_TURN,
      chunk(part: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parts.push(part);
        lines += part.data.length;
        if (lines > mostLines) return parser.abort();
        parser.pause();
        setImmediate(() => parser.resume());
      },
      complete: () => resolve(parts),
    });
  });
}

async function readLines(text: string, delimiter: string, mostLines: number): Promise<string[][]> {
  const lines: string[][] = [];
  for (const { data, errors } of await parseInTurns(text, delimiter, mostLines)) {
    // An error past the last whole row comes from the cut between two parts.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) {
      const number = lines.length + (broken.row ?? 0) + 1;
      const message = `Row ${number} has a quotation mark without its pair. Fix it, and try again.`;
      refuseField('file', { ...UNREADABLE_FILE, message });
    }
    for (const line of data) lines.push(line);
  }
  return lines;
}

/** The text as each separator would split it. */
export function readDelimited(bytes: Uint8Array): Grid[] {
  const text = readText(bytes).replace(/\r\r?\n|\r/g, '\n');
  const start = text.slice(0, CHARACTERS_PER_TURN);
  return SEPARATORS.map((delimiter) => ({
    top: (preview) => Papa.parse<string[]>(start, { delimiter, preview }).data,
    lines: (mostLines) => readLines(text, delimiter, mostLines),
  }));
}
