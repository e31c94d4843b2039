import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE } from '../core/fields';
import { reply } from '../core/reply';
import { FOLLOW_UP_KINDS, followUpTemplate } from './follow-up';

const savedTemplate = object({
  kind: reply.oneOf(FOLLOW_UP_KINDS),
  isOn: reply.flag,
  subject: reply.text,
  body: reply.text,
  days: reply.number,
  postalAddress: reply.textOrNull,
});
export type SavedTemplate = InferType<typeof savedTemplate>;

export const followUpsApi = defineEndpoints({
  templates: {
    method: 'GET',
    path: '/me/follow-ups',
    summary: 'Your two follow-up emails, and whether each is on',
    access: 'verifiedAgent',
    output: object({ templates: reply.list(savedTemplate), repliesGoTo: reply.textOrNull }),
    topics: ['follow-ups', 'accounts'],
  },
  save: {
    method: 'PUT',
    path: '/me/follow-ups',
    summary: 'Word one of them, and turn it on or off. It never goes to an earlier visitor.',
    access: 'verifiedAgent',
    input: followUpTemplate.shape({ kind: choice(FOLLOW_UP_KINDS).required(CHOOSE_ONE) }),
    topics: ['follow-ups', 'contacts'],
  },
});
