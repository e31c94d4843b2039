import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { REPORT_REASONS } from './abuse-report';

export const CASE_STATUSES = { open: 'Open', hidden: 'Hidden', dismissed: 'Dismissed' };
export type CaseStatus = keyof typeof CASE_STATUSES;

/** Something that was reported. It never says by whom. */
const moderationCase = object({
  id: reply.text,
  /** A noun, such as "listing" or "comment". */
  kind: reply.text,
  text: reply.text,
  route: reply.textOrNull,
  /** Null for an author who is anonymous or has no account. */
  author: object({ id: reply.text, displayName: reply.text, isSuspended: reply.flag }).nullable(),
  status: reply.oneOf(valuesOf(CASE_STATUSES)),
  openedAt: reply.text,
  reportCount: reply.number,
  latestReports: reply.list(
    object({
      id: reply.text,
      reason: reply.oneOf(valuesOf(REPORT_REASONS)),
      note: reply.textOrNull,
    }),
  ),
});
export type ModerationCase = InferType<typeof moderationCase>;

export const moderationApi = defineEndpoints({
  cases: {
    method: 'GET',
    path: '/admin/moderation-cases',
    summary: 'What people have reported: open cases oldest first, and others newest first',
    access: 'admin',
    input: pageInput.shape({ status: choice(valuesOf(CASE_STATUSES)) }),
    output: reply.page(moderationCase),
    topics: ['admin'],
  },
  decide: {
    method: 'PUT',
    path: '/admin/moderation-cases/:caseId/status',
    summary: 'Hide the thing, or dismiss its reports, which also shows a hidden thing again',
    access: 'admin',
    input: object({ status: choice(['hidden', 'dismissed']).required(CHOOSE_ONE) }),
    topics: ['admin'],
  },
});
