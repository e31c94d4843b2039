import { sql } from 'kysely';
import { wayToMeet } from '../parties/meetings';
import { visitIdsOf } from '../visits/owners';

export const meetingsInThreads = [
  wayToMeet(
    'byName',
    (buyerId, peopleIds) => sql`exists (
      select from thread_readers own join thread_readers other using (thread_id)
      where own.user_id = ${buyerId} and other.user_id <> own.user_id and other.user_id = any(${peopleIds})
    )`,
  ),
  wayToMeet(
    'byName',
    (buyerId, peopleIds) => sql`exists (
      select from threads join shared_names told on told.thread_id = threads.id
      where threads.visit_id = any(${visitIdsOf(buyerId)}) and told.agent_id = any(${peopleIds})
    )`,
  ),
];
