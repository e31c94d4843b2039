import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { favorite } from '../favorites/favorite';
import { ENTRY_KINDS, HISTORY_TOPICS, historyEntry } from '../history/history-entry';
import { household } from '../households/household';

/** No profile answers: they would pick this client out among the agent's own anonymous visitors. */
const client = household.shape({
  id: reply.text,
  displayName: reply.text,
  visits: reply.number,
  favorites: reply.number,
  likes: reply.number,
  dislikes: reply.number,
});
export type Client = InferType<typeof client>;

const reading = { method: 'GET', topics: ['clients', ...HISTORY_TOPICS] } as const;

export const clientsApi = defineEndpoints({
  list: {
    ...reading,
    path: '/clients',
    summary: 'The buyers who are linked to you, by name. A household is one client.',
    access: 'verifiedAgent',
    input: pageInput,
    output: reply.page(client),
  },
  feed: {
    ...reading,
    path: '/client-activity',
    summary: 'What all your clients did, newest first',
    access: 'verifiedAgent',
    input: pageInput,
    output: reply.page(historyEntry),
  },
  get: {
    ...reading,
    path: '/clients/:buyerId',
    summary: 'One client',
    access: 'buyersAgent',
    output: client,
  },
  timeline: {
    ...reading,
    path: '/clients/:buyerId/timeline',
    summary: 'What one client did, newest first: everything, or one kind of thing',
    access: 'buyersAgent',
    input: pageInput.shape({ kind: choice(ENTRY_KINDS) }),
    output: reply.page(historyEntry),
  },
  favorites: {
    ...reading,
    path: '/clients/:buyerId/favorites',
    summary: "A client's favorites, with their ratings and notes",
    access: 'buyersAgent',
    input: pageInput,
    output: reply.page(favorite),
  },
  remove: {
    method: 'DELETE',
    path: '/clients/:buyerId',
    summary: 'End the link with a client, and your view of them',
    access: 'buyersAgent',
    topics: ['clients'],
  },
});
