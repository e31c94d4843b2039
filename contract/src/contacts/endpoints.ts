import { object } from 'yup';
import { encoding } from '../core/encodings';
import { defineEndpoints } from '../core/endpoint';
import { CHOOSE_ONE, day, id, newId, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import {
  contact,
  contactFilter,
  contactImport,
  contactInput,
  dueContact,
  duplicate,
  listedContact,
  nextStepInput,
} from './contact';
import { timelineEntry } from './timeline';

// A contact can go with the visit that it was filed from.
const READ_TOPICS = ['contacts', 'visits'] as const;

const otherContact = object({ otherId: id.required(CHOOSE_ONE) });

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
  timeline: {
    method: 'GET',
    path: '/contacts/:contactId/timeline',
    summary: "A contact's named visits, answers, feedback and messages, newest first",
    access: 'contactOwner',
    output: object({ entries: reply.list(timelineEntry) }),
    topics: [...READ_TOPICS, 'messages'],
  },
  nextSteps: {
    method: 'GET',
    path: '/next-steps',
    summary: 'Your contacts who have a next step, soonest first',
    access: 'verifiedAgent',
    input: pageInput.shape({ until: day }),
    output: reply.page(dueContact),
    topics: ['contacts'],
  },
  planStep: {
    method: 'PUT',
    path: '/contacts/:contactId/next-step',
    summary: "Set a contact's next step",
    access: 'contactOwner',
    input: nextStepInput,
    topics: ['contacts'],
  },
  clearStep: {
    method: 'POST',
    path: '/contacts/:contactId/next-step/clear',
    summary: 'Clear the next step. One that was done joins the timeline.',
    access: 'contactOwner',
    input: object({ isDone: yesNo }),
    topics: ['contacts'],
  },
  markRepresented: {
    method: 'PUT',
    path: '/contacts/:contactId/has-agent',
    summary: 'Note that a contact has another agent, which stops texts and follow-ups',
    access: 'contactOwner',
    input: object({ hasAgent: yesNo.required(CHOOSE_ONE) }),
    topics: ['contacts'],
  },
  duplicates: {
    method: 'GET',
    path: '/contact-duplicates',
    summary: 'Pairs of your contacts who share a name, a number or an email',
    access: 'verifiedAgent',
    input: pageInput.shape({ contactId: id }),
    output: reply.page(duplicate),
    topics: ['contacts'],
  },
  keepApart: {
    method: 'POST',
    path: '/contacts/:contactId/keep-apart',
    summary: 'Say that two contacts are two people',
    access: 'contactOwner',
    input: otherContact,
    topics: ['contacts'],
  },
  merge: {
    method: 'POST',
    path: '/contacts/:contactId/merge',
    summary: 'Make two contacts one. It gives the one that stays.',
    access: 'contactOwner',
    input: otherContact,
    output: object({ id: reply.text, name: reply.text }),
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
