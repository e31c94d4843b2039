import { refuseField } from '@open-house/contract/core/errors';
import { EMPTY_FILE, TOO_MANY_ROWS } from '@open-house/contract/core/file-errors';
import { countOf } from '@open-house/contract/core/words';
import { limitColumns, MAX_COLUMNS, type Grid } from './grid';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './workbook/read-workbook';

const HEADER_WITHIN_LINES = 50;
// All that a sheet holds, since some programs save its empty rows too.
const MAX_LINES = 1_048_577;
const MAX_CELLS = 10_000_000;

const TOO_MANY_CELLS = {
  ...TOO_MANY_ROWS,
  message: `That file has too many cells. ${TOO_MANY_ROWS.message}`,
};

export interface TableRow {
  /** As a spreadsheet shows it, counting the title, the header and empty rows. */
  number: number;
  /** Trimmed, with none for the blanks that end a row. More than the header means a stray separator. */
  cells: string[];
}

export interface Table<Row = TableRow> {
  header: string[];
  forEachRow: (take: (row: Row) => void) => Promise<void> | void;
}

interface TableOptions {
  /** The header is the line, by any separator and on any sheet, with the most known names. */
  isKnownColumn: (name: string) => boolean;
  maxRows: number;
}

// ="02139" is how an export keeps Excel from dropping the zero.
const tidy = (cell: string): string => cell.trim().replace(/^="(.*)"$/, '$1');

function toCells(line: string[]): string[] {
  const cells = line.slice(0, MAX_COLUMNS).map(tidy);
  return cells.slice(0, cells.findLastIndex(Boolean) + 1);
}

interface Candidate {
  grid: Grid;
  index: number;
  line: string[];
  known: number;
  width: number;
}

async function findHeader(grids: Grid[], { isKnownColumn }: TableOptions): Promise<Candidate> {
  let best: Candidate | undefined;
  for (const grid of grids) {
    const lines = (await grid.top(HEADER_WITHIN_LINES)).map((line, index) => {
      const names = toCells(line).filter(Boolean);
      const known = new Set(names.filter(isKnownColumn)).size;
      return { grid, index, line, known, width: names.length };
    });
    [best] = (best ? [best, ...lines] : lines).sort(
      (a, b) => b.known - a.known || b.width - a.width,
    );
  }
  return best?.width ? best : refuseField('file', EMPTY_FILE);
}

export function limitRows(count: number, maxRows: number): void {
  if (count === 0) refuseField('file', EMPTY_FILE);
  if (count <= maxRows) return;
  const message = `That file has more than ${countOf(maxRows, 'row')}. ${TOO_MANY_ROWS.message}`;
  refuseField('file', { ...TOO_MANY_ROWS, message });
}

/** Reads delimited text or .xlsx, leaving out titles, empty rows and repeats of the header. */
export async function readTable(bytes: Uint8Array, options: TableOptions): Promise<Table> {
  const isZip = Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
  const grids = isZip ? await readWorkbook(bytes) : readDelimited(bytes);
  const { grid, index, line: names } = await findHeader(grids, options);

  const header = names.slice(0, MAX_COLUMNS).map(tidy);
  return {
    header,
    async forEachRow(take) {
      const count = { rows: 0, cells: 0 };
      await grid.forEachLine((line, lineIndex) => {
        count.cells += line.length;
        if (lineIndex >= MAX_LINES || count.cells > MAX_CELLS) refuseField('file', TOO_MANY_CELLS);
        limitColumns(line.findLastIndex((cell) => cell.trim()) + 1);
        // A sheet has no separator to go astray, so what stands beside its table spoils no row.
        const cells = toCells(isZip ? line.slice(0, header.length) : line);
        const isEmptyOrHeader = cells.every((cell, column) => cell === header[column]);
        if (lineIndex <= index || isEmptyOrHeader) return;
        limitRows((count.rows += 1), options.maxRows);
        take({ number: lineIndex + 1, cells });
      });
      limitRows(count.rows, options.maxRows);
    },
  };
}
