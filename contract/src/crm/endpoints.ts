import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { connectionInput, CRM_KINDS, crmConnection } from './connection';

export const crmApi = defineEndpoints({
  get: {
    method: 'GET',
    path: '/me/crm',
    summary: 'Your CRM connection, and the kinds that this server offers',
    access: 'verifiedAgent',
    output: object({
      connection: crmConnection.nullable(),
      kinds: reply.list(reply.oneOf(valuesOf(CRM_KINDS))),
    }),
    topics: ['follow-ups'],
  },
  connect: {
    method: 'PUT',
    path: '/me/crm',
    summary: "Send your leads to a CRM from now on. A webhook's signing secret is given only here.",
    access: 'verifiedAgent',
    input: connectionInput,
    output: object({ signingSecret: reply.textOrNull }),
    topics: ['follow-ups', 'contacts'],
  },
  disconnect: {
    method: 'DELETE',
    path: '/me/crm',
    summary: 'Stop sending leads, and forget the key',
    access: 'verifiedAgent',
    topics: ['follow-ups', 'contacts'],
  },
  sendTest: {
    method: 'POST',
    path: '/me/crm/test-leads',
    summary: 'Send a made-up lead with every field filled. A refusal says why it did not arrive.',
    access: 'verifiedAgent',
    isSlow: true,
    topics: ['follow-ups', 'contacts'],
  },
  retry: {
    method: 'POST',
    path: '/contacts/:contactId/crm-retries',
    summary: "Send a contact's failed or unconfirmed leads again",
    access: 'contactOwner',
    topics: ['contacts'],
  },
});
