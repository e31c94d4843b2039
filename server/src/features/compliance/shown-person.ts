import { sql, type RawBuilder } from 'kysely';
import type { ListingGrant } from '../listings/access';
import { reportViewerOf } from '../reports/access';
import { isInScope, isShownTo } from '../visits/attendees';

/**
 * Whose a disclosure record is, to select. An agent who joined late must not learn an earlier
 * visitor's code from it. They get no code at all, since some would say who had not come before.
 */
export function shownPerson(grant: ListingGrant): RawBuilder<string | null> {
  const scope = { listingId: grant.listing.id };
  return sql`case when kind = 'acknowledged' and happened_at is null and exists (
    select from visits where ${isInScope(scope)} and not ${isShownTo(reportViewerOf(grant), scope)}
  ) then 'An anonymous buyer' else person end`;
}
