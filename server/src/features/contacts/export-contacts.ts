import {
  CONTACT_SOURCES,
  emailsOf,
  phonesOf,
  splitName,
  type ListedContact,
} from '@open-house/contract/contacts/contact';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { formatPhone, withoutExtension } from '@open-house/contract/core/phone';
import type { TextPermission } from '@open-house/contract/texting/consent';
import type { SignedIn } from '../../access/roles';
import { readInBatches } from '../../db/read-in-batches';
import { writeCsv, type CsvColumns } from '../../files/write-csv';
import type { Context } from '../../services';
import { BY_NAME, selectContacts } from './search';
import { readPermissionsOfEach, type ContactPermissions } from './contact-permissions';
import type { ContactRow } from './tables';

const EXPORTED = ['notes', 'source', 'hasAgent', 'nextStep', 'nextStepOn'] as const;

type Exported = ListedContact & Pick<ContactRow, (typeof EXPORTED)[number]>;

interface Line extends ContactPermissions {
  contact: Exported;
  names: [first: string, last: string];
  phones: string[];
  emails: string[];
}

function describeConsent({ block }: TextPermission): string {
  if (block === 'opted_out') return 'Opted out';
  return block ? 'No' : 'Yes';
}

const COLUMNS: CsvColumns<Line> = {
  'First Name': ({ names }) => names[0],
  'Last Name': ({ names }) => names[1],
  Phone: ({ phones }) => phones[0],
  Email: ({ emails }) => emails[0],
  Tags: ({ contact }) => contact.tags.join(', '),
  Notes: ({ contact }) => contact.notes,
  'Lead Source': ({ contact }) => CONTACT_SOURCES[contact.source],
  'Text Consent': ({ texting }) => describeConsent(texting),
  'Consent Time': ({ texting }) => texting.consent?.givenAt,
  'Consent Wording': ({ texting }) => texting.consent?.wording,
  'Email Consent': ({ emailing }) => describeConsent(emailing),
  'Other Phones': ({ phones }) => phones.slice(1).join(' | '),
  'Other Emails': ({ emails }) => emails.slice(1).join(' | '),
  'Next Step': ({ contact }) => contact.nextStep,
  'Next Step Date': ({ contact }) => contact.nextStepOn,
};

/** The consent columns speak of the first number and the first email. */
function decidingFirst(addresses: string[], { address }: TextPermission): string[] {
  const rank = (each: string): number => Number(withoutExtension(each) !== address);
  return addresses.toSorted((a, b) => rank(a) - rank(b));
}

async function toLines(contacts: Exported[], context: Context & SignedIn): Promise<Line[]> {
  const permissionsOf = await readPermissionsOfEach(context, contacts);
  return contacts.map((contact) => {
    const permissions = permissionsOf(contact);
    return {
      ...permissions,
      contact,
      names: splitName(contact.name),
      phones: decidingFirst(phonesOf(contact), permissions.texting).map(formatPhone),
      emails: decidingFirst(emailsOf(contact), permissions.emailing),
    };
  });
}

export async function exportContacts(context: Context & SignedIn): Promise<FileContent> {
  const everyone = selectContacts(context).select(EXPORTED).orderBy(BY_NAME.by).orderBy(BY_NAME.id);
  const lines = await readInBatches(context, everyone, toLines);
  return { name: 'Contacts.csv', bytes: writeCsv(COLUMNS, lines) };
}
