import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import { MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import type {
  FileCode,
  ImportPreview,
  RowNote,
} from '@open-house/contract/listing-imports/outcome';
import { readTable } from '../../files/read-table';
import { pack, type Parcel } from '../../thread/parcels';
import { CodeBook } from './codes';
import { isKnownColumn, isPrivateColumn, matchColumns, type Columns } from './columns';
import { showsDayFirst } from './dates';
import { identityOf, placeKey } from './facts';
import { looksLikeJson, readReso, type ListingTable } from './read-reso';
import { readRow, type FileHome } from './read-row';
import { shorten } from './row-reader';

const EXAMPLES_WITHIN_ROWS = 20;
const HOMES_PER_BATCH = 50;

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

function withExamples({ header, rows }: ListingTable): ListingFile['header'] {
  const top = rows.slice(0, EXAMPLES_WITHIN_ROWS);
  return header.map((name, column) => {
    const example = top.map(({ cells }) => cells[column]).find(Boolean) ?? '';
    return {
      name: shorten(name) || `Column ${column + 1}`,
      example: isPrivateColumn(name) ? 'Private, so never imported' : shorten(example),
    };
  });
}

function sortOut(rows: (FileHome | RowNote)[]): { homes: FileHome[]; skipped: RowNote[] } {
  const homes = new Map<string, FileHome>();
  const skipped: RowNote[] = [];
  const numberedByPlace = new Map<string, FileHome>();
  rows.forEach((home) => {
    if ('facts' in home && home.mlsNumber) numberedByPlace.set(placeKey(home.filledIn), home);
  });
  rows.forEach((home) => {
    if ('reason' in home) return skipped.push(home);
    const key = identityOf(home.mlsNumber, home.filledIn);
    const first = homes.get(key) ?? numberedByPlace.get(key);
    if (!first) return homes.set(key, home);
    // Some exports repeat a listing for each of its open houses.
    if (home.mlsNumber) first.openHouses.push(...home.openHouses);
    const reason = home.mlsNumber
      ? `Row ${first.row} has the same MLS number.`
      : `Row ${first.row} has the same address, and no MLS number tells them apart.`;
    return skipped.push({ row: home.row, reason });
  });
  return { homes: [...homes.values()], skipped };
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
  const { homes, skipped } = sortOut(table.rows.map((row) => readRow(row, reading)));
  return {
    header: withExamples(table),
    columns,
    codes: codeBook.commonestFirst(),
    isDayFirst: homes.some((home) =>
      home.openHouses.some(({ day, start }) => showsDayFirst(day || start)),
    ),
    lacks: {
      city: homes.some(({ facts }) => !facts.city),
      state: homes.some(({ facts }) => !facts.state),
    },
    homes: pack(homes, HOMES_PER_BATCH),
    skipped,
  };
}
