import { sql } from 'kysely';
import { on } from '../../domain-events';
import { listingsMerged } from '../listings/domain-events';

/** Open houses that have not begun go along with their RSVPs, unless the home has one at that time. */
export const moveOpenHousesOnMerge = on(listingsMerged, async ({ db, now }, { fromId, intoId }) => {
  // Naming "end" fires the trigger that keeps the listing's open_until.
  await sql`
    update events set listing_id = ${intoId}, "end" = "end"
    where listing_id = ${fromId} and start > ${now} and cancelled_at is null
      and not exists (select from visits where event_id = events.id)
      and not exists (
        select from events own where own.listing_id = ${intoId} and own.type = 'open_house'
          and own.cancelled_at is null and own.start < events."end" and own."end" > events.start
      )
  `.execute(db);
});
