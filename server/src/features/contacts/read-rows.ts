import { MAX_IMPORTED_CONTACTS, NO_CONTACT_COLUMNS } from '@open-house/contract/contacts/contact';
import { refuseField } from '@open-house/contract/core/errors';
import { foldName } from '../../files/fold-name';
import { readTable } from '../../files/read-table';
import { matchColumns, readHeading, type Column, type Field } from './columns';
import type { Entry, TakeEntry } from './entry';

const IDENTIFYING: Field[] = ['name', 'first', 'last', 'mobile', 'phone', 'email'];
const STRAY_SEPARATOR = 'More cells than the header has. Look for a stray separator.';
const LONGEST_HEADING = 60;

type RowEntry = Omit<Entry, 'place'>;

// Google puts ::: between several values in one cell, and kvCORE a bar.
const valuesIn = (cell: string): string[] => cell.split(/:::|\|/).map((value) => value.trim());

// The apostrophe is how an export keeps a cell from running as a formula.
const unguard = (cell = ''): string => cell.replace(/^'(?=[=+\-@])/, '');
const isFilled = (cell: string): boolean => !/^(|-+|#?n\/a|null)$/i.test(cell);

function readPerson(columns: Column[], cells: string[]): RowEntry {
  const read = (wanted: Field, isLabelWanted: (label: string) => boolean = () => true): string[] =>
    columns
      .filter(({ field, labelAt }) => field === wanted && isLabelWanted(cells[labelAt] ?? ''))
      .map(({ index }) => unguard(cells[index]))
      .filter(Boolean);
  const readList: typeof read = (...which) =>
    read(...which)
      .flatMap(valuesIn)
      .filter(isFilled);
  const hasOptedOut = (field: Field): boolean => read(field).map(foldName).includes('optedout');

  const [[name], [company = ''], [nickname = '']] = [
    read('name'),
    read('company'),
    read('nickname'),
  ];
  const parts = [...read('first'), ...read('middle'), ...read('last')];
  // Beside "Last name" alone, "Name" is the first name.
  const whole =
    name && !read('first')[0]
      ? [name, ...parts.filter((part) => !name.includes(part))].join(' ')
      : name;
  const [extension] = readList('extension').flatMap((cell) => /\d+/.exec(cell) ?? []);
  const landlines = readList('phone', (label) => !/fax|pager/i.test(label));
  return {
    name: whole ?? (parts.join(' ') || nickname),
    company,
    phones: [
      ...readList('mobile'),
      ...readList('phone', (label) => /mobile|cell|iphone/i.test(label)),
      ...landlines.map((phone, at) => (extension && at === 0 ? `${phone} x${extension}` : phone)),
    ],
    emails: readList('email'),
    groups: readList('groups'),
    notes: read('notes').filter(isFilled),
    optedOutOf: { texts: hasOptedOut('textConsent'), email: hasOptedOut('emailConsent') },
  };
}

/** A relative is named in the notes, and is a contact too if they have a number or an email. */
function withRelatives(main: RowEntry, relatives: RowEntry[]): RowEntry[] {
  const relate = (entry: RowEntry, others: RowEntry[]): RowEntry => {
    const names = others.map(({ name }) => name).filter(isFilled);
    return { ...entry, notes: [...entry.notes, ...names.map((name) => `Related to ${name}`)] };
  };
  const reachable = relatives.filter(({ phones, emails }) => phones.length + emails.length > 0);
  return [relate(main, relatives), ...reachable.map((relative) => relate(relative, [main]))];
}

/** Gives the headings of the columns that held something and were not read. */
export async function readRows(bytes: Uint8Array, take: TakeEntry): Promise<string[]> {
  const { header, forEachRow } = await readTable(bytes, {
    isKnownColumn: (heading) => readHeading(heading) !== undefined,
    maxRows: MAX_IMPORTED_CONTACTS,
  });
  const columns = matchColumns(header);
  const columnsOf = (wanted?: string): Column[] =>
    columns.filter(({ relative }) => relative === wanted);
  const own = columnsOf();
  if (!own.some(({ field }) => IDENTIFYING.includes(field)))
    refuseField('file', NO_CONTACT_COLUMNS);
  const ofRelatives = [...new Set(columns.flatMap(({ relative }) => relative ?? []))].map(
    columnsOf,
  );

  const isUsed = new Set(columns.flatMap(({ index, labelAt }) => [index, labelAt]));
  const unused = new Set<number>();
  await forEachRow(({ number, cells }) => {
    const place = `Row ${number}`;
    if (cells.length > header.length) return take({ place, reason: STRAY_SEPARATOR });
    for (const [index, cell] of cells.entries())
      if (!isUsed.has(index) && isFilled(cell)) unused.add(index);
    const relatives = ofRelatives.map((theirs) => readPerson(theirs, cells));
    for (const entry of withRelatives(readPerson(own, cells), relatives)) take({ place, ...entry });
  });
  return header.flatMap((heading, index) =>
    unused.has(index)
      ? [...heading].slice(0, LONGEST_HEADING).join('') || `Column ${index + 1}`
      : [],
  );
}
