import { object } from 'yup';
import { encoding } from '../core/encodings';
import { defineEndpoints } from '../core/endpoint';
import { newId } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { contact, contactFilter, contactImport, contactInput, listedContact } from './contact';

// A contact can go with the visit that it was filed from.
const READ_TOPICS = ['contacts', 'visits'] as const;

export const contactsApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/contacts',
    summary: 'Your contacts by name. `matching` searches every field, whatever the accents.',
    access: 'verifiedAgent',
    input: contactFilter.concat(pageInput),
    output: reply.page(listedContact),
    topics: READ_TOPICS,
  },
  tags: {
    method: 'GET',
    path: '/contacts/tags',
    summary: 'The tags that you use most',
    access: 'verifiedAgent',
    output: object({ tags: reply.list(reply.text) }),
    topics: READ_TOPICS,
  },
  exportAll: {
    method: 'GET',
    path: '/contacts/export',
    summary: 'Your contacts as CSV for a CRM',
    access: 'verifiedAgent',
    download: 'text/csv',
  },
  importFile: {
    method: 'POST',
    path: '/contact-imports',
    summary: 'Add contacts from Google or Outlook CSV, .xlsx or vCard. Nothing on file is erased.',
    access: 'verifiedAgent',
    upload: { maxMegabytes: 30 },
    input: object({ encoding }),
    output: contactImport,
    topics: ['contacts'],
  },
  create: {
    method: 'POST',
    path: '/contacts',
    summary: 'Add a contact',
    access: 'verifiedAgent',
    input: contactInput.shape({ id: newId }),
    output: listedContact,
    topics: ['contacts'],
  },
  get: {
    method: 'GET',
    path: '/contacts/:contactId',
    summary: 'A contact, and whether they can be texted',
    access: 'contactOwner',
    output: contact,
    topics: READ_TOPICS,
  },
  update: {
    method: 'PUT',
    path: '/contacts/:contactId',
    summary: "Replace a contact's details",
    access: 'contactOwner',
    input: contactInput,
    output: listedContact,
    topics: ['contacts'],
  },
  remove: {
    method: 'DELETE',
    path: '/contacts/:contactId',
    summary: 'Delete a contact. Their opt-out, if any, stays.',
    access: 'contactOwner',
    topics: ['contacts'],
  },
});
