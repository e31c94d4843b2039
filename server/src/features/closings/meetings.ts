import { sql } from 'kysely';
import { isSoldByAny, wayToMeet } from '../parties/meetings';

/** Also a closing that fell through, or that the buyer has left. */
export const meetingsAtClosings = wayToMeet(
  'byName',
  (buyerId, peopleIds) => sql`exists (
    select from closing_parties party join closings on closings.id = party.closing_id
    where party.user_id = ${buyerId} and ${isSoldByAny(peopleIds, 'closings.listingId')}
  )`,
);
