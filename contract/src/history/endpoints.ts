import { defineEndpoints } from '../core/endpoint';
import { pageInput, reply } from '../core/reply';
import { HISTORY_TOPICS, historyEntry } from './history-entry';

export const historyApi = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/history',
    summary: 'Your visits, RSVPs, showing requests, feedback and favorites, newest first',
    access: 'consumer',
    input: pageInput,
    output: reply.page(historyEntry),
    topics: HISTORY_TOPICS,
  },
});
