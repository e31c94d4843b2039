import { object, type InferType } from 'yup';
import { ROLES, user } from '../accounts/user';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, REQUIRED, text, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const ADMIN_NOT_SUSPENDED = refusal(
  409,
  'admin_not_suspended',
  "An admin can't be suspended.",
);

/** An account as an admin sees it: without the buyer's profile, whose code must not meet a name. */
const listedUser = user.omit([
  'emailToProve',
  'hasPausedLinks',
  'hasSafetyTools',
  'agentProfile',
  'buyerProfile',
  'team',
]);
export type ListedUser = InferType<typeof listedUser>;

/** The jobs of one name. What each is about stays unsaid, since it could name an anonymous visitor. */
const jobQueue = object({
  name: reply.text,
  /** Due, and not yet started. */
  waiting: reply.number,
  running: reply.number,
  scheduled: reply.number,
  retrying: reply.number,
  /** Out of attempts. */
  dead: reply.number,
  waitingSince: reply.textOrNull,
  lastError: reply.textOrNull,
});
export type JobQueue = InferType<typeof jobQueue>;

export const JOB_STATES = ['dead', 'retrying', 'waiting', 'running', 'scheduled'] as const;

const onJobsNamed = {
  method: 'POST',
  access: 'admin',
  input: object({ name: text(128).required(REQUIRED) }),
  output: object({ count: reply.number }),
  topics: ['admin'],
} as const;

export const adminApi = defineEndpoints({
  users: {
    method: 'GET',
    path: '/admin/users',
    summary:
      'Accounts, newest first, by the start of a name, a surname or an email, or by a phone number',
    access: 'admin',
    input: pageInput.shape({ search: text(254) }),
    output: reply.page(listedUser),
    topics: ['admin'],
  },
  setRole: {
    method: 'PUT',
    path: '/admin/users/:userId/role',
    summary: "Change a role. A former agent's listings are withdrawn and their clients unlinked.",
    access: 'admin',
    isSlow: true,
    input: object({ role: choice(valuesOf(ROLES)).required(CHOOSE_ONE) }),
    topics: ['admin', 'accounts'],
  },
  setSuspended: {
    method: 'PUT',
    path: '/admin/users/:userId/suspension',
    summary: 'Suspend an account, or lift that. Its outbox and its panic alerts still count.',
    access: 'admin',
    input: object({ isSuspended: yesNo.required(CHOOSE_ONE) }),
    topics: ['admin'],
  },
  jobs: {
    method: 'GET',
    path: '/admin/jobs',
    summary: 'The jobs in the queue, counted by name, those in trouble first',
    access: 'admin',
    output: object({ queues: reply.list(jobQueue) }),
    topics: ['admin'],
  },
  retryJobs: {
    ...onJobsNamed,
    path: '/admin/jobs/retry',
    summary: 'Run the dead and failing jobs of one name now, with all their attempts back',
  },
  discardJobs: {
    ...onJobsNamed,
    path: '/admin/jobs/discard',
    summary: 'Remove the dead jobs of one name',
  },
});
