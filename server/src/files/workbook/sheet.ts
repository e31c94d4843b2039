import { limitColumns, type Grid } from '../grid';
import { refuseUnreadable, type Part } from './archive';
import { formatDays } from './dates';
import { plainText, unescapeText } from './texts';
import { isTrue, type XmlElement } from './xml';

/** What the sheets of a workbook share. */
export interface Book {
  sharedText: (index: number) => string;
  dateStyles: boolean[];
  countsFrom1904: boolean;
}

function readNumber(value: string, style: number, { dateStyles, countsFrom1904 }: Book): string {
  const number = Number(value);
  if (Number.isNaN(number)) return value;
  // A spreadsheet shows 15 digits. The further ones that it saves are noise.
  return dateStyles[style]
    ? formatDays(number, countsFrom1904)
    : String(Number(number.toPrecision(15)));
}

function readCell(cell: XmlElement, book: Book): string {
  const { t: type = 'n', s: style = '0' } = cell.attributes;
  if (type === 'inlineStr') return plainText(cell);
  const value = cell.children.find(({ name }) => name === 'v')?.text.trim();
  // An error such as #REF! would otherwise pass for a name.
  if (!value || type === 'e') return '';
  if (type === 's') return book.sharedText(Number(value));
  if (type === 'n') return readNumber(value, Number(style), book);
  if (type === 'b') return String(isTrue(value));
  // Some programs add a Z to a date that has no zone.
  return type === 'd' ? value.replace(/(\.\d+)?Z?$/, '') : unescapeText(value);
}

/** 0 for "A7", and 27 for "AB7". */
function columnOf(place: string): number {
  const [letters = refuseUnreadable()] = /^[A-Z]{1,3}(?=\d*$)/i.exec(place) ?? [];
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function readCells(row: XmlElement, book: Book): string[] {
  const cells: string[] = [];
  let column = -1;
  for (const cell of row.children) {
    column = cell.attributes.r ? columnOf(cell.attributes.r) : column + 1;
    const text = readCell(cell, book);
    if (!text) continue;
    limitColumns(column + 1);
    while (cells.length < column) cells.push('');
    cells[column] = text;
  }
  return cells;
}

/** A sheet leaves out its empty rows and cells. One that does not name its place follows the last. */
async function* rowsOf(sheet: Part): AsyncGenerator<[XmlElement, number]> {
  let number = 0;
  for await (const row of sheet.elements('row')) {
    number = Math.max(Number(row.attributes.r) || 0, number + 1);
    yield [row, number - 1];
  }
}

export function readSheet(sheet: Part, book: Book): Grid {
  return {
    async top(count) {
      const lines = Array.from({ length: count }, (): string[] => []);
      for await (const [row, index] of rowsOf(sheet)) {
        if (index >= count) break;
        lines[index] = readCells(row, book);
      }
      // Equally wide, so that a column with no heading is still a column.
      const length = Math.max(...lines.map((cells) => cells.length));
      return lines.map((cells) => Array.from({ length }, (_, column) => cells[column] ?? ''));
    },
    async forEachLine(take) {
      for await (const [row, index] of rowsOf(sheet)) take(readCells(row, book), index);
    },
  };
}
