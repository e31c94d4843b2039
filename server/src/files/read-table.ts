import { refuseField } from '@open-house/contract/core/errors';
import { EMPTY_FILE, TOO_MANY_ROWS } from '@open-house/contract/core/file-errors';
import { countOf } from '@open-house/contract/core/words';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './read-workbook';

const HEADER_WITHIN_LINES = 50;
export const MAX_COLUMNS = 2000;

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

export type Cell = string | number | boolean | Date | null;

export type TakeLine = (line: Cell[], index: number) => void;

/** One way to see a file as lines of cells: a sheet, or text split by one separator. */
export interface Grid {
  top(count: number): Cell[][];
  forEachLine(take: TakeLine): Promise<unknown> | void;
}

/** "MLS #" and "mls_#" both give "mls", for looking up a column's name or a code. */
export const foldName = (name: string): string => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function toText(cell: Cell): string {
  // A sheet's dates have no zone, and are fractions of a day that can fall just short of a second.
  if (cell instanceof Date) return new Date(cell.getTime() + 500).toJSON()?.slice(0, 19) ?? '';
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  // ="02139" is how an export keeps Excel from dropping the zero.
  return String(cell ?? '')
    .trim()
    .replace(/^="(.*)"$/, '$1');
}

function toCells(line: Cell[]): string[] {
  const cells = line.slice(0, MAX_COLUMNS).map(toText);
  return cells.slice(0, cells.findLastIndex(Boolean) + 1);
}

function findHeader(
  grids: Grid[],
  { isKnownColumn }: TableOptions,
): { grid: Grid; index: number } | undefined {
  const lines = grids.flatMap((grid) =>
    grid.top(HEADER_WITHIN_LINES).map((line, index) => {
      const names = toCells(line).filter(Boolean);
      return { grid, index, width: names.length, known: new Set(names.filter(isKnownColumn)).size };
    }),
  );
  return lines
    .filter(({ width }) => width > 0)
    .sort((a, b) => b.known - a.known || b.width - a.width)[0];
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
  const { grid, index } = findHeader(grids, options) ?? refuseField('file', EMPTY_FILE);

  const header = (grid.top(index + 1)[index] ?? []).slice(0, MAX_COLUMNS).map(toText);
  return {
    header,
    async forEachRow(take) {
      let count = 0;
      await grid.forEachLine((line, lineIndex) => {
        const cells = toCells(line);
        const isEmptyOrHeader = cells.every((cell, column) => cell === header[column]);
        if (lineIndex <= index || isEmptyOrHeader) return;
        limitRows((count += 1), options.maxRows);
        take({ number: lineIndex + 1, cells });
      });
      limitRows(count, options.maxRows);
    },
  };
}
