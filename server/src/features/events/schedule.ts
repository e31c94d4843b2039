import { refuse } from '@open-house/contract/core/errors';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { sql, type RawBuilder } from 'kysely';
import { atomically, type Context } from '../../services';
import { lockListing, type GuardedListing } from '../listings/load-listing';
import type { ListingRow } from '../listings/tables';

/** A transaction that holds its listing's lock, with the listing as it is now. */
export type Scheduling<C extends Context = Context> = C & { listing: GuardedListing };

/**
 * Changes to one home's events, requests, proposals and blocked times take turns, with each other
 * and with a change of its status. What was read before the turn may be stale: read it again.
 */
export function changeSchedule<C extends Context, T>(
  request: C,
  listingId: string,
  work: (context: Scheduling<C>) => Promise<T>,
): Promise<T> {
  return atomically(request, async (context) =>
    work({ ...context, listing: await lockListing(context, listingId) }),
  );
}

export function refuseIfOffMarket({ status }: ListingRow): void {
  if (hasLeftMarket(status)) refuse(OFF_THE_MARKET);
}

/** True of a row whose `start` and `end` overlap the span. */
export function overlapping({ start, end }: Span): RawBuilder<boolean> {
  return sql`("end" > ${start} and start < ${end})`;
}
