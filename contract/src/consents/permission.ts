import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

/** Why an agent may not send someone "texts" or "emails". */
export const blocksOf = (messages: string): Record<ConsentBlock, string> => ({
  represented: 'Has an agent, so contact goes through them',
  no_consent: `Hasn't agreed to ${messages}`,
  declined: `Didn't agree to ${messages} at sign-in`,
  opted_out: `Opted out of ${messages}`,
});
type ConsentBlock = 'represented' | 'no_consent' | 'declined' | 'opted_out';

export const EMAIL_BLOCKS = blocksOf('emails');

/** Where one person stands with one agent, for texts or for email. */
export const permission = object({
  /** The number or the email address that decides it. */
  address: reply.textOrNull,
  block: reply.oneOf(valuesOf(EMAIL_BLOCKS)).nullable(),
  consent: object({
    wording: reply.text,
    givenAt: reply.text,
    byAgent: reply.flag,
    enteredByHost: reply.flag,
  }).nullable(),
  optedOutAt: reply.textOrNull,
});
export type Permission = InferType<typeof permission>;
