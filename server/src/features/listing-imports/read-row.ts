import { STATE_NAMES } from '@open-house/contract/core/states';
import type { ImportChoices, ImportField } from '@open-house/contract/listing-imports/choices';
import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import { foldName } from '../../files/fold-name';
import { zipTable } from '../listings/zip-table';
import { certainMeaning, whyNotAHome, type CodeBook } from './codes';
import { hasLetters } from './column-values';
import type { Columns } from './columns';
import type { OpenHouseCells } from './dates';
import { withoutBlanks, type Facts } from './facts';
import { readDaysListed, readFacts, readMayShowOnline, readMlsNumber } from './read-facts';
import type { FileRow } from './read-reso';
import { RowReader, shorten } from './row-reader';

/** A row that describes a home for sale. */
export interface FileHome {
  row: number;
  mlsNumber: string | undefined;
  facts: Facts;
  /** The number under which another row lists this withdrawn home again. */
  relistedAs?: string;
  /** With the ZIP's town and the agent's answers for blank cells, which only a new listing takes. */
  filledIn: Facts;
  /** As of the day of the export, which the file does not give. */
  daysListed?: number;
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
  isDayFirst: boolean;
}

/** A subtype only divides houses. Of land, "Residential" says what may be built there. */
function typeCodeOf(row: RowReader): string {
  const [type, subType] = [row.text('type'), row.text('subType')];
  const meaning = foldName(type) === 'residential' ? undefined : certainMeaning('type', type);
  const isDivided =
    meaning === undefined || (meaning === 'single' && certainMeaning('type', subType));
  return subType && isDivided ? subType : type;
}

function statusCodeOf(row: RowReader): string {
  if (row.text('status')) return row.text('status');
  if (foldName(row.text('saleType')) === 'pastsale') return row.text('saleType');
  return / (for sale)$/i.exec(row.text('type'))?.[1] ?? '';
}

export function publicOpenHouse(row: RowReader): OpenHouseCells[] {
  const [day, start, end] = [
    row.text('openHouseDay'),
    row.text('openHouseStart'),
    row.text('openHouseEnd'),
  ];
  const status = foldName(row.text('openHouseStatus') || 'active');
  const isCancelled = status.startsWith('cancel');
  const isPublic = foldName(row.text('openHouseType') || 'public') === 'public';
  const isWanted = (day || start || end) && isPublic && (isCancelled || status === 'active');
  return isWanted ? [{ day, start, end, isCancelled }] : [];
}

export function readRow(
  { number, cells, openHouses = [] }: FileRow,
  { width, columns, codeBook, choices, regions, isDayFirst }: Reading,
): FileHome | RowNote {
  const skip = (reason: string): RowNote => ({ row: number, reason });
  if (cells.length > width)
    return skip('It has more cells than the header. Look for a stray separator.');
  if (/^(grand |sub)?totals?:?$/i.test(cells[0] ?? '')) return skip('A row of totals, not a home.');

  const row = new RowReader(cells, columns);
  const mlsNumber = readMlsNumber(row);
  const plain = readFacts(row, isDayFirst);
  const lacksTown = !plain.state || (!plain.city && !hasLetters(row.text('city')));
  const area = plain.zip && lacksTown ? zipTable().lookup(plain.zip) : undefined;
  const state = plain.state ?? area?.state ?? choices.state ?? undefined;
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
      city: plain.city ?? area?.city ?? choices.city ?? undefined,
      state,
      type,
      status,
    }),
    daysListed: readDaysListed(row),
    mayShowOnline: readMayShowOnline(row),
    openHouses: [cells, ...openHouses].flatMap((one) =>
      publicOpenHouse(new RowReader(one, columns)),
    ),
    unread: row.unread,
  };
}
