import { CONTACT_SOURCES, splitName } from '@open-house/contract/contacts/contact';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { formatPhone } from '@open-house/contract/core/phone';
import type { TextPermission } from '@open-house/contract/texting/consent';
import type { SignedIn } from '../../access/roles';
import { writeCsv, type CsvColumns } from '../../files/write-csv';
import { readInBatches } from '../../db/read-in-batches';
import type { Context } from '../../services';
import { readTextPermissions } from '../consents/text-permission';
import { BY_NAME, selectContacts } from './search';
import type { ContactRow } from './tables';
const EXPORTED = ['name', 'phone', 'email', 'tags', 'notes', 'source'] as const;

interface Line {
  contact: Pick<ContactRow, (typeof EXPORTED)[number]>;
  names: [first: string, last: string];
  permission: TextPermission;
}

function describeConsent({ permission: { block } }: Line): string {
  if (block === 'opted_out') return 'Opted out';
  return block ? 'No' : 'Yes';
}

const COLUMNS: CsvColumns<Line> = {
  'First Name': ({ names }) => names[0],
  'Last Name': ({ names }) => names[1],
  Phone: ({ contact }) => contact.phone && formatPhone(contact.phone),
  Email: ({ contact }) => contact.email,
  Tags: ({ contact }) => contact.tags.join(', '),
  Notes: ({ contact }) => contact.notes,
  'Lead Source': ({ contact }) => CONTACT_SOURCES[contact.source],
  'Text Consent': describeConsent,
  'Consent Time': ({ permission }) => permission.consent?.givenAt,
  'Consent Wording': ({ permission }) => permission.consent?.wording,
};

async function toLines(contacts: Line['contact'][], context: Context & SignedIn): Promise<Line[]> {
  const permissionOf = await readTextPermissions(context, contacts);
  return contacts.map((contact) => ({
    contact,
    names: splitName(contact.name),
    permission: permissionOf(contact.phone),
  }));
}

export async function exportContacts(context: Context & SignedIn): Promise<FileContent> {
  const everyone = selectContacts(context)
    .clearSelect()
    .select(EXPORTED)
    .orderBy(BY_NAME.by)
    .orderBy(BY_NAME.id);
  const lines = await readInBatches(context, everyone, toLines);
  return { name: 'Contacts.csv', bytes: writeCsv(COLUMNS, lines) };
}
