import { sql } from 'kysely';
import { wayToMeet } from '../parties/meetings';

/** Someone who is or was in the buyer's household would know their answers and their agent. */
export const meetingsAtHome = wayToMeet(
  'byName',
  (buyerId, peopleIds) => sql`exists (
    select from household_members own join household_members fellow using (household_id)
    where own.user_id = ${buyerId} and fellow.user_id <> own.user_id and fellow.user_id = any(${peopleIds})
  )`,
);
