import { sql } from 'kysely';
import { isSoldByAny, wayToMeet } from '../parties/meetings';

/** A request names its buyer, whatever became of it. */
export const meetingsByRequest = wayToMeet(
  'byName',
  (buyerId, peopleIds) => sql`exists (
    select from showing_requests request
    where request.buyer_id = ${buyerId} and ${isSoldByAny(peopleIds, 'request.listingId')}
  )`,
);
