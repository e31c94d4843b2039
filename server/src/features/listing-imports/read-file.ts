import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import { MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import type {
  FileCode,
  ImportPreview,
  RowNote,
} from '@open-house/contract/listing-imports/outcome';
import { readTable, type Table, type TableRow } from '../../files/read-table';
import { CodeBook } from './codes';
import { isKnownColumn, isPrivateColumn, matchColumns, type Columns } from './columns';
import { showsDayFirst } from './dates';
import { readReso } from './read-reso';
import { readRow, type FileHome, type Reading } from './read-row';
import { Repeats } from './repeats';
import { looksLikeJson } from './reso-records';
import { shorten } from './row-reader';

const EXAMPLES_WITHIN_ROWS = 20;

export interface ListingFile {
  header: { name: string; example: string }[];
  columns: Columns;
  codes: FileCode[];
  isDayFirst: boolean;
  lacks: ImportPreview['lacks'];
  /** No two are the same home. */
  homes: FileHome[];
  skipped: RowNote[];
}

function withExamples(header: string[], top: TableRow[]): ListingFile['header'] {
  return header.map((name, column) => {
    const example = top.map(({ cells }) => cells[column]).find(Boolean) ?? '';
    return {
      name: shorten(name) || `Column ${column + 1}`,
      example: isPrivateColumn(name) ? 'Private, so never imported' : shorten(example),
    };
  });
}

async function readRows(
  table: Table,
  reading: Reading,
): Promise<{ top: TableRow[]; rows: (FileHome | RowNote)[] }> {
  const repeats = new Repeats();
  const top: TableRow[] = [];
  const rows: (FileHome | RowNote)[] = [];
  await table.forEachRow((row) => {
    if (top.length < EXAMPLES_WITHIN_ROWS) top.push(row);
    const read = readRow(row, reading);
    if ('facts' in read) repeats.note(read);
    rows.push(read);
  });
  return { top, rows: rows.map((row) => ('facts' in row ? repeats.settle(row) : row)) };
}

export async function readListingFile(
  bytes: Uint8Array,
  choices: ImportChoices,
  regions: string[],
): Promise<ListingFile> {
  const table = looksLikeJson(bytes)
    ? readReso(bytes)
    : await readTable(bytes, { isKnownColumn, maxRows: MAX_IMPORT_ROWS });
  const columns = matchColumns(table.header, choices.columns);
  const codeBook = new CodeBook(choices.codes);
  const reading = { width: table.header.length, columns, codeBook, choices, regions };
  const { top, rows } = await readRows(table, reading);
  const homes = rows.filter((row) => 'facts' in row);
  const openHouses = homes.flatMap((home) => home.openHouses);
  return {
    header: withExamples(table.header, top),
    columns,
    codes: codeBook.commonestFirst(),
    isDayFirst: openHouses.some(({ day, start }) => showsDayFirst(day || start)),
    lacks: {
      city: homes.some(({ facts }) => !facts.city),
      state: homes.some(({ facts }) => !facts.state),
    },
    homes,
    skipped: rows.filter((row) => 'reason' in row),
  };
}
