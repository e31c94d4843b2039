import { refuse, type Refusal } from '@open-house/contract/core/errors';
import { ASK_ITS_AGENT, NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import { isUnclaimed } from './feed-columns';
import { AGENT_LOCKED_OUT } from './set-hidden';
import type { ListingRow } from './tables';

/** Why nobody here could answer a request about this home, though it may be on the market. */
export function whyNobodyAnswers(listing: ListingRow): Refusal | null {
  const { listedBy, hiddenFor } = listing;
  if (listedBy ?? isUnclaimed(listing)) return ASK_ITS_AGENT;
  return hiddenFor.some((reason) => AGENT_LOCKED_OUT.includes(reason)) ? NO_AGENT_TO_ANSWER : null;
}

export function refuseIfNobodyAnswers(listing: ListingRow): void {
  const reason = whyNobodyAnswers(listing);
  if (reason) refuse(reason);
}
