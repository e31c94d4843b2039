import { array, object } from 'yup';
import { contactFilter } from '../contacts/contact';
import { defineEndpoints, type Input } from '../core/endpoint';
import { choice, CHOOSE_ONE, id, newId, REQUIRED } from '../core/fields';
import { phone } from '../core/phone';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { TEMPLATES, textMessage } from './message';
import {
  AUDIENCES,
  MAX_RECIPIENTS,
  recipient,
  textRun,
  textSubject,
  TURN_STATES,
  unfinishedRun,
} from './run';

const CHOOSE_SOMEONE = 'Choose at least one person.';
const PEOPLE_TOPICS = ['texting', 'contacts', 'visits'] as const;

const template = object({
  kind: choice(valuesOf(TEMPLATES)).required(CHOOSE_ONE),
  message: textMessage,
});
const audienceFilter = contactFilter.shape({ audience: choice(valuesOf(AUDIENCES)) });

export const textingApi = defineEndpoints({
  subject: {
    method: 'GET',
    path: '/texting/:subjectId',
    summary: 'Templates and facts for texts about a listing, an event or an offer alert, by its id',
    access: 'subjectAgent',
    input: object({ template: choice(valuesOf(TEMPLATES)) }),
    output: textSubject,
    topics: ['texting', 'listings', 'events'],
  },
  recipients: {
    method: 'GET',
    path: '/texting/:subjectId/recipients',
    summary:
      'Its visitors or your contacts: first those who can be texted, then why the rest cannot',
    access: 'subjectAgent',
    input: audienceFilter.concat(pageInput),
    output: reply.page(recipient),
    topics: ['contacts', 'visits'],
    spansListings: true,
  },
  everyone: {
    method: 'GET',
    path: '/texting/:subjectId/everyone',
    summary: 'Those of them who can be texted, once each, as many as one run takes',
    access: 'subjectAgent',
    input: audienceFilter,
    output: object({
      recipients: reply.list(recipient),
      /** The count stops at one more than a run takes. */
      total: reply.number,
    }),
  },
  start: {
    method: 'POST',
    path: '/texting/:subjectId/runs',
    summary: 'Start a run: one message, to be opened for each person in turn',
    access: 'subjectAgent',
    input: template.shape({
      id: newId,
      recipientIds: array(id.required(REQUIRED))
        .min(1, CHOOSE_SOMEONE)
        .max(MAX_RECIPIENTS, `Choose at most ${MAX_RECIPIENTS} people at a time.`)
        .required(CHOOSE_SOMEONE),
    }),
    output: object({ id: reply.text }),
    topics: ['texting'],
  },
  unfinished: {
    method: 'GET',
    path: '/text-runs',
    summary: 'Your runs in which someone can still be texted, newest first',
    access: 'verifiedAgent',
    input: pageInput,
    output: reply.page(unfinishedRun),
    topics: [...PEOPLE_TOPICS, 'events'],
  },
  run: {
    method: 'GET',
    path: '/text-runs/:runId',
    summary: 'A run, with each person as they stand now',
    access: 'runOwner',
    output: textRun,
    topics: [...PEOPLE_TOPICS, 'listings', 'events'],
    spansListings: true,
  },
  mark: {
    method: 'PATCH',
    path: '/text-runs/:runId',
    summary: "Record that one person's text was opened, copied or skipped, or put them back",
    access: 'runOwner',
    input: object({
      recipientId: id.required(REQUIRED),
      state: choice(valuesOf(TURN_STATES)).required(CHOOSE_ONE),
    }),
    topics: ['texting'],
  },
  discard: {
    method: 'DELETE',
    path: '/text-runs/:runId',
    summary: 'End a run and forget it',
    access: 'runOwner',
    topics: ['texting'],
  },
  saveTemplate: {
    method: 'PUT',
    path: '/me/text-templates',
    summary: 'Keep your own wording of a template',
    access: 'verifiedAgent',
    input: template,
    topics: ['texting'],
  },
  recordConsent: {
    method: 'POST',
    path: '/contacts/:contactId/text-consent',
    summary: "Record that a contact agreed to texts. It never overrides the person's own answer.",
    access: 'contactOwner',
    topics: ['contacts'],
  },
  optOut: {
    method: 'POST',
    path: '/text-opt-outs',
    summary: 'Record that a number asked for no more texts. Only its owner can undo that.',
    access: 'verifiedAgent',
    input: object({ phone: phone.required(REQUIRED) }),
    topics: ['contacts'],
  },
});

export type RunPlan = Input<typeof textingApi.start>;
