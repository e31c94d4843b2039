import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { month, monthSummary } from './month';

const reading = {
  method: 'GET',
  input: object({ month }),
  output: monthSummary,
  topics: ['events', 'visits', 'contacts', 'closings'],
} as const;

export const monthsApi = defineEndpoints({
  mine: {
    ...reading,
    path: '/me/month',
    summary: 'What you hosted, gained and closed in a month',
    access: 'verifiedAgent',
  },
  ofTeam: {
    ...reading,
    path: '/teams/:teamId/month',
    summary: "The same, at the team's listings",
    access: 'teamAgent',
  },
});
