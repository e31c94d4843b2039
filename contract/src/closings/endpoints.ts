import { defineEndpoints } from '../core/endpoint';
import { pageInput, reply } from '../core/reply';
import { dueStep } from './milestone';

export const closingsApi = defineEndpoints({
  dueSteps: {
    method: 'GET',
    path: '/me/due-steps',
    summary: "What is overdue, or due within a week, on your listings and your clients' purchases",
    access: 'verifiedAgent',
    input: pageInput,
    output: reply.page(dueStep),
    topics: ['closings', 'listings', 'clients'],
  },
});
