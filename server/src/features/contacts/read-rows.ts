import { MAX_IMPORTED_CONTACTS, NO_CONTACT_COLUMNS } from '@open-house/contract/contacts/contact';
import { refuseField } from '@open-house/contract/core/errors';
import { foldName } from '../../files/fold-name';
import { readTable } from '../../files/read-table';
import type { Entry, TakeEntry } from './entry';

/** Folded headings, as Google (old and new), Outlook, CRMs and our own export spell them. */
const COLUMNS = {
  name: /^(full|display|contact|client)?name$/,
  first: /^(first|given)(name)?$/,
  middle: /^(middle|additional)name$/,
  last: /^(last|lastname|familyname|surname)$/,
  nickname: /^nickname$/,
  company: /^(company|organi[sz]ation1?)(name)?$/,
  mobile: /^(mobile|cell)(phone)?(number|no)?\d*$/,
  phone:
    /^(primary|main|home|business|work|other|car|companymain|contact)?(phone|telephone|tel)(number|no)?\d*(value)?$/,
  email: /^(primary|home|personal|work|other|contact)?email\d*(address|value)?\d*$/,
  groups: /^(tags?|labels?|categor(y|ies)|groups?|groupmembership)$/,
  notes: /^(notes?|comments?)$/,
  consent: /^textconsent$/,
};
type Column = keyof typeof COLUMNS;

const IDENTIFYING: Column[] = ['name', 'first', 'last', 'mobile', 'phone', 'email'];

const columnOf = (heading: string): Column | undefined =>
  (Object.keys(COLUMNS) as Column[]).find((column) => COLUMNS[column].test(foldName(heading)));

// Google puts several values in one cell.
const valuesIn = (cell: string): string[] => cell.split(':::').map((value) => value.trim());

// The apostrophe is how an export keeps a cell from running as a formula.
const unguard = (cell = ''): string => cell.replace(/^'(?=[=+\-@])/, '');
const isFilled = (cell: string): boolean => !/^(|-+|#?n\/a|null)$/i.test(cell);

function entryReader(header: string[]): (cells: string[]) => Omit<Entry, 'place'> {
  const folded = header.map(foldName);
  const known = folded.flatMap((heading, index) => {
    const column = columnOf(heading);
    if (!column) return [];
    const stem = heading.replace(/value$/, '');
    const labelAt = folded.findIndex((other) => [`${stem}label`, `${stem}type`].includes(other));
    return { column, index, labelAt };
  });
  if (!known.some(({ column }) => IDENTIFYING.includes(column)))
    refuseField('file', NO_CONTACT_COLUMNS);

  return (cells) => {
    const read = (
      wanted: Column,
      isLabelWanted: (label: string) => boolean = () => true,
    ): string[] =>
      known
        .filter(({ column, labelAt }) => column === wanted && isLabelWanted(cells[labelAt] ?? ''))
        .map(({ index }) => unguard(cells[index]))
        .filter(Boolean);
    const [name, company = '', nickname = ''] = [
      read('name')[0],
      read('company')[0],
      read('nickname')[0],
    ];
    const phones = [
      ...read('mobile'),
      ...read('phone', (label) => /mobile|cell|iphone/i.test(label)),
      ...read('phone', (label) => !/fax|pager/i.test(label)),
    ];
    const parts = [...read('first'), ...read('middle'), ...read('last')];
    // Beside "Last name" alone, "Name" is the first name.
    const whole =
      name && !read('first')[0]
        ? [name, ...parts.filter((part) => !name.includes(part))].join(' ')
        : name;
    return {
      name: whole ?? (parts.join(' ') || nickname),
      company,
      phones: phones.flatMap(valuesIn).filter(isFilled),
      emails: read('email').flatMap(valuesIn).filter(isFilled),
      groups: read('groups').flatMap(valuesIn).filter(isFilled),
      notes: read('notes').filter(isFilled),
      hasOptedOut: read('consent').some((answer) => foldName(answer) === 'optedout'),
    };
  };
}

export async function readRows(bytes: Uint8Array, take: TakeEntry): Promise<void> {
  const { header, forEachRow } = await readTable(bytes, {
    isKnownColumn: (heading) => columnOf(heading) !== undefined,
    maxRows: MAX_IMPORTED_CONTACTS,
  });
  const readEntry = entryReader(header);
  await forEachRow(({ number, cells }) =>
    take({
      place: `Row ${number}`,
      ...(cells.length > header.length
        ? { reason: 'More cells than the header has. Look for a stray separator.' }
        : readEntry(cells)),
    }),
  );
}
