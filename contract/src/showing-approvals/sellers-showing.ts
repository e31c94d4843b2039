import type { InferType } from 'yup';
import { reply } from '../core/reply';
import { dotted } from '../core/words';
import { namedAgent, OUTCOMES, SHOWING_KINDS, showingRequest } from '../showings/showing-request';

/** When and which agent. It has nothing of the buyer, and no typed text that could name them. */
export const sellersShowing = showingRequest
  .pick([
    'id',
    'listingId',
    'listing',
    'kind',
    'status',
    'slots',
    'minutes',
    'expiresAt',
    'suggestion',
    'eventId',
    'showing',
    'lateMinutes',
    'outcome',
    'mayAnswer',
  ])
  .shape({
    agent: namedAgent.nullable(),
    /** They asked by link, and nobody has checked that they are an agent. */
    isUnchecked: reply.flag,
  });
export type SellersShowing = InferType<typeof sellersShowing>;

export const UNCHECKED_AGENT = 'They are not on the app, and their license has not been checked.';

/** "Showing · Robin Rep · Harbor Realty" */
export function describeVisitor({ kind, agent }: SellersShowing): string {
  return dotted(
    kind !== 'showing' && SHOWING_KINDS[kind],
    agent?.name ?? 'Through your agent',
    agent?.brokerage,
  );
}

export function describeProgress({ outcome, lateMinutes }: SellersShowing): string | null {
  if (outcome) return OUTCOMES[outcome];
  return lateMinutes ? `Running ${lateMinutes} minutes late` : null;
}
