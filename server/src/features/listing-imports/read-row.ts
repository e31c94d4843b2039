import { STATE_NAMES } from '@open-house/contract/core/states';
import type { ImportChoices, ImportField } from '@open-house/contract/listing-imports/choices';
import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import { foldName } from '../../files/fold-name';
import { isCertain, whyNotAHome, type CodeBook } from './codes';
import type { Columns } from './columns';
import type { OpenHouseCells } from './dates';
import { withoutBlanks, type Facts } from './facts';
import { readFacts, readMayShowOnline, readMlsNumber } from './read-facts';
import type { FileRow } from './read-reso';
import { RowReader, shorten } from './row-reader';

/** A row that describes a home for sale. */
export interface FileHome {
  row: number;
  mlsNumber: string | undefined;
  facts: Facts;
  /** With the agent's answers for blank cells, which only a new listing takes. */
  filledIn: Facts;
  mayShowOnline: boolean;
  openHouses: OpenHouseCells[];
  /** Why a cell was not used. */
  unread: Map<ImportField, string>;
}

export interface Reading {
  width: number;
  columns: Columns;
  codeBook: CodeBook;
  choices: ImportChoices;
  regions: string[];
}

/** The subtype where it says more. "Residential" alone would make a house of any unknown one. */
function typeCodeOf(row: RowReader): string {
  const [type, subType] = [row.text('type'), row.text('subType')];
  const isTypeEnough = isCertain('type', type) && foldName(type) !== 'residential';
  return subType && (isCertain('type', subType) || !isTypeEnough) ? subType : type;
}

function statusCodeOf(row: RowReader): string {
  const isPastSale = foldName(row.text('saleType')) === 'pastsale';
  return row.text('status') || (isPastSale ? row.text('saleType') : '');
}

function publicOpenHouse(row: RowReader): OpenHouseCells[] {
  const is = (field: ImportField, word: string): boolean =>
    foldName(row.text(field) || word) === word;
  const [day, start, end] = [
    row.text('openHouseDay'),
    row.text('openHouseStart'),
    row.text('openHouseEnd'),
  ];
  const isWanted =
    (day || start || end) && is('openHouseType', 'public') && is('openHouseStatus', 'active');
  return isWanted ? [{ day, start, end }] : [];
}

export function readRow(
  { number, cells, openHouses = [] }: FileRow,
  { width, columns, codeBook, choices, regions }: Reading,
): FileHome | RowNote {
  const skip = (reason: string): RowNote => ({ row: number, reason });
  if (cells.length > width)
    return skip('It has more cells than the header. Look for a stray separator.');

  const row = new RowReader(cells, columns);
  const mlsNumber = readMlsNumber(row);
  const plain = readFacts(row);
  const state = plain.state ?? choices.state ?? undefined;
  const fault =
    whyNotAHome([
      row.text('type'),
      row.text('subType'),
      row.text('saleType'),
      row.text('status'),
    ]) ??
    row.unread.get('mlsNumber') ??
    row.unread.get('state');
  if (!row.text('mlsNumber') && !plain.address)
    return skip(row.unread.get('address') ?? 'It has no address or MLS number.');
  if (fault) return skip(fault);
  if (state && !regions.includes(state))
    return skip(`${STATE_NAMES[state]} is outside the states that are served.`);

  const [typeCode, statusCode] = [typeCodeOf(row), statusCodeOf(row)];
  const [type, status] = [codeBook.read('type', typeCode), codeBook.read('status', statusCode)];
  if (type === 'skip' || status === 'skip') return skip('You chose to skip rows like this one.');
  if (typeCode && !type)
    row.unread.set('type', `Say what the property type “${shorten(typeCode)}” means.`);
  if (statusCode && !status)
    row.unread.set(
      'status',
      `The status “${shorten(statusCode)}” is not used until you say what it means.`,
    );

  return {
    row: number,
    mlsNumber,
    facts: withoutBlanks({ ...plain, ...(typeCode && { type }), ...(statusCode && { status }) }),
    filledIn: withoutBlanks({
      ...plain,
      city: plain.city ?? choices.city ?? undefined,
      state,
      type,
      status,
    }),
    mayShowOnline: readMayShowOnline(row),
    openHouses: [cells, ...openHouses].flatMap((one) =>
      publicOpenHouse(new RowReader(one, columns)),
    ),
    unread: row.unread,
  };
}
