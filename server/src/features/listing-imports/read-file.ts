import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import { MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import type {
  FileCode,
  ImportPreview,
  RowNote,
} from '@open-house/contract/listing-imports/outcome';
import { readTable, type Table, type TableRow } from '../../files/read-table';
import { pack, Packer, unpack, type Parcel } from '../../thread/parcels';
import { CodeBook } from './codes';
import { isKnownColumn, isPrivateColumn, matchColumns, type Columns } from './columns';
import { showsDayFirst } from './dates';
import { readReso } from './read-reso';
import { readRow, type FileHome, type Reading } from './read-row';
import { Repeats } from './repeats';
import { looksLikeJson } from './reso-records';
import { shorten } from './row-reader';

const EXAMPLES_WITHIN_ROWS = 20;
const ROWS_PER_BATCH = 50;

export interface ListingFile {
  header: { name: string; example: string }[];
  columns: Columns;
  codes: FileCode[];
  isDayFirst: boolean;
  lacks: ImportPreview['lacks'];
  /** No two are the same home. */
  homes: Parcel<FileHome>[];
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

async function readRows(table: Table, reading: Reading, repeats: Repeats) {
  const top: TableRow[] = [];
  const rows = new Packer<FileHome | RowNote>(ROWS_PER_BATCH);
  await table.forEachRow((row) => {
    if (top.length < EXAMPLES_WITHIN_ROWS) top.push(row);
    const read = readRow(row, reading);
    if ('facts' in read) repeats.note(read);
    rows.add(read);
  });
  return { top, parcels: rows.finish() };
}

function addRows(file: ListingFile, rows: (FileHome | RowNote)[]): void {
  const homes = rows.filter((row) => 'facts' in row);
  file.skipped.push(...rows.filter((row) => 'reason' in row));
  if (homes.length > 0) file.homes.push(pack(homes));
  for (const { facts, openHouses } of homes) {
    file.lacks.city ||= !facts.city;
    file.lacks.state ||= !facts.state;
    file.isDayFirst ||= openHouses.some(({ day, start }) => showsDayFirst(day || start));
  }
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
  const [codeBook, repeats] = [new CodeBook(choices.codes), new Repeats()];
  const reading = { width: table.header.length, columns, codeBook, choices, regions };
  const { top, parcels } = await readRows(table, reading, repeats);

  const file: ListingFile = {
    header: withExamples(table.header, top),
    columns,
    codes: codeBook.commonestFirst(),
    isDayFirst: false,
    lacks: { city: false, state: false },
    homes: [],
    skipped: [],
  };
  for (const parcel of parcels)
    addRows(
      file,
      unpack(parcel).map((row) => ('facts' in row ? repeats.settle(row) : row)),
    );
  return file;
}
