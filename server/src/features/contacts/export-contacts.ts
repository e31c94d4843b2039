import { CONTACT_SOURCES, splitName, type Contact } from '@open-house/contract/contacts/contact';
import { formatPhone } from '@open-house/contract/core/phone';
import type { Page } from '@open-house/contract/core/reply';
import type { SignedIn } from '../../access/roles';
import { readPage } from '../../db/paging';
import { writeCsv, type CsvColumns } from '../../files/write-csv';
import type { Context } from '../../services';
import { readStandings } from '../texting/standing';
import { BY_NAME, selectContacts } from './search';

function describeConsent({ texting: { block } }: Contact): string {
  if (block === 'opted_out') return 'Opted out';
  return block ? 'No' : 'Yes';
}

const COLUMNS: CsvColumns<Contact> = {
  'First Name': ({ name }) => splitName(name)[0],
  'Last Name': ({ name }) => splitName(name)[1],
  Phone: ({ phone }) => phone,
  Email: ({ email }) => email,
  Tags: ({ tags }) => tags.join(', '),
  Notes: ({ notes }) => notes,
  'Lead Source': ({ source }) => CONTACT_SOURCES[source],
  'Text Consent': describeConsent,
  'Consent Time': ({ texting }) => texting.consent?.givenAt,
  'Consent Wording': ({ texting }) => texting.consent?.wording,
};

export async function exportContacts(context: Context & SignedIn): Promise<Uint8Array> {
  const everyone = selectContacts(context).select(['notes', 'source', 'createdAt']);
  const rows: Contact[] = [];
  let cursor: string | null = null;
  // Page by page, so that a large folder does not hold up other requests.
  do {
    const page: Page<Omit<Contact, 'texting'>> = await readPage(everyone, {
      ...BY_NAME,
      cursor,
      size: 500,
    });
    const standingOf = await readStandings(context, page.items);
    for (const { phone, ...contact } of page.items)
      rows.push({ ...contact, phone: phone && formatPhone(phone), texting: standingOf(phone) });
    cursor = page.nextCursor;
  } while (cursor);
  return writeCsv(COLUMNS, rows);
}
