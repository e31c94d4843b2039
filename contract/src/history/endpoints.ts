import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { HISTORY_TOPICS, historyEntry } from './history-entry';

export const historyApi = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/history',
    summary:
      'Your visits, RSVPs, showing requests, feedback and favorites, newest first: of all homes, or one',
    access: 'consumer',
    input: pageInput.shape({ listingId: id }),
    output: reply.page(historyEntry),
    topics: HISTORY_TOPICS,
  },
});
