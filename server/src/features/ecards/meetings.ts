import { sql } from 'kysely';
import { wayToMeet } from '../parties/meetings';

/** Only what the buyer has proved is matched, or anyone could ask who has written to an agent. */
export const meetingsByEcard = wayToMeet(
  'byName',
  (buyerId, peopleIds) => sql`exists (
    select from contacts join users buyer on buyer.id = ${buyerId}
    where contacts.agent_id = any(${peopleIds}) and source = 'lead'
      and (contacts.phone = buyer.phone or contacts.email = buyer.email and email_proved_at is not null)
  )`,
);
