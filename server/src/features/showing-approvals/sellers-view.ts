// The only way that a seller sees a request: in the app, on their page, or in a notice.
import { HOUR, later } from '@open-house/contract/core/time';
import type { SellersShowing } from '@open-house/contract/showing-approvals/sellers-showing';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { findRequests, type GuardedRequest } from '../showings/read-requests';
import { namedAgentOf } from '../showings/signature';

const SHOWN_AFTERWARDS = 12 * HOUR;

export function shownToSellers(request: GuardedRequest): SellersShowing {
  const { id, listingId, listing, kind, status, minutes, eventId, showing, lateMinutes, outcome } =
    request;
  const mayAnswer = request.approval === 'sellers' && request.expiresAt !== null;
  const { slots, expiresAt, suggestion } = mayAnswer
    ? request
    : { slots: [], expiresAt: null, suggestion: null };
  return {
    ...{ id, listingId, listing, kind, status, minutes, eventId, showing, lateMinutes, outcome },
    ...{ mayAnswer, slots, expiresAt, suggestion },
    agent: namedAgentOf(request),
    isUnchecked: request.askedBy === 'link',
  };
}

const startOf = ({ showing, slots }: GuardedRequest): string => showing?.start ?? slots[0] ?? '';

export async function readSellersShowings(
  context: Context,
  listingId: string,
): Promise<SellersShowing[]> {
  const { now } = context;
  const requests = await findRequests(
    context,
    sql`request.listing_id = ${listingId} and (
      approval = 'sellers' and expires_at > ${now}
      or request.status = 'confirmed' and events."end" > ${later(now, -SHOWN_AFTERWARDS)}
    )`,
  );
  return requests.sort((a, b) => startOf(a).localeCompare(startOf(b))).map(shownToSellers);
}
