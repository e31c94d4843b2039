import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import { MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import type {
  FileCode,
  ImportPreview,
  RowNote,
} from '@open-house/contract/listing-imports/outcome';
import { readTable, type Table, type TableRow } from '../../files/read-table';
import { CodeBook } from './codes';
import { sampleColumns, type Sample } from './column-values';
import { isKnownColumn, isPrivateColumn, matchColumns, type Columns } from './columns';
import { showsDayFirst } from './dates';
import { readReso } from './read-reso';
import { readRow, type FileHome, type Reading } from './read-row';
import { Repeats } from './repeats';
import { looksLikeJson } from './reso-records';
import { shorten } from './row-reader';

/** Columns are judged by this many rows. */
const SAMPLE_ROWS = 100;

const MORE_PAGES = 'The listing service has more pages after this record. Import those too.';

export type ListingTable = Table & { hasMorePages?: boolean };

export interface ListingFile {
  header: { name: string; example: string }[];
  columns: Columns;
  codes: FileCode[];
  isDayFirst: boolean;
  lacks: ImportPreview['lacks'];
  /** No two are the same listing. */
  homes: FileHome[];
  /** In lower case, those of the listings that stand in their own right. */
  mlsNumbers: Set<string | undefined>;
  skipped: RowNote[];
  warnings: RowNote[];
}

function withExample(sample: Sample): ListingFile['header'][number] {
  return {
    name: shorten(sample.name) || `Column ${sample.column + 1}`,
    example: isPrivateColumn(sample)
      ? 'Private, so never imported'
      : shorten(sample.cells[0] ?? ''),
  };
}

export async function openTable(bytes: Uint8Array): Promise<ListingTable> {
  if (looksLikeJson(bytes)) return readReso(bytes);
  return readTable(bytes, { isKnownColumn, maxRows: MAX_IMPORT_ROWS });
}

/** Holds the first rows back until they have shown how the file is to be read. */
async function readRows<Sampled extends Reading>(
  table: Table,
  readingFor: (top: TableRow[]) => Sampled,
): Promise<Sampled & { rows: (FileHome | RowNote)[] }> {
  const top: TableRow[] = [];
  const rest: (FileHome | RowNote)[] = [];
  let settled: Sampled | undefined;
  await table.forEachRow((row) => {
    if (top.length < SAMPLE_ROWS) top.push(row);
    else rest.push(readRow(row, (settled ??= readingFor(top))));
  });
  const reading = settled ?? readingFor(top);
  const rows = [...top.map((row) => readRow(row, reading)), ...rest];
  const repeats = new Repeats();
  for (const row of rows) if ('facts' in row) repeats.note(row);
  return { ...reading, rows: rows.map((row) => ('facts' in row ? repeats.settle(row) : row)) };
}

export async function readListingFile(
  table: ListingTable,
  choices: ImportChoices,
  regions: string[],
): Promise<ListingFile> {
  const codeBook = new CodeBook(choices.codes);
  const { samples, columns, rows, isDayFirst } = await readRows(table, (top) => {
    const samples = sampleColumns(table.header, top);
    const columns = matchColumns(samples, choices.columns);
    const isDayFirst = samples[columns.listedOn ?? -1]?.cells.some(showsDayFirst) ?? false;
    return { width: table.header.length, samples, columns, codeBook, choices, regions, isDayFirst };
  });
  const homes = rows.filter((row) => 'facts' in row);
  const openHouses = homes.flatMap((home) => home.openHouses);
  const lacks = (name: 'city' | 'state'): boolean =>
    homes.some(({ facts, filledIn }) => !facts[name] && (!facts.zip || !filledIn[name]));
  return {
    header: samples.map(withExample),
    columns,
    codes: codeBook.commonestFirst(),
    isDayFirst: isDayFirst || openHouses.some(({ day, start }) => showsDayFirst(day || start)),
    lacks: { city: lacks('city'), state: lacks('state') },
    homes,
    mlsNumbers: new Set(
      homes.flatMap(({ mlsNumber, relistedAs }) =>
        mlsNumber && !relistedAs ? mlsNumber.toLowerCase() : [],
      ),
    ),
    skipped: rows.filter((row) => 'reason' in row),
    warnings: table.hasMorePages ? [{ row: rows.length, reason: MORE_PAGES }] : [],
  };
}
