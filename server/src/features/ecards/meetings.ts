import { sql } from 'kysely';
import { wayToMeet } from '../parties/meetings';
import { ECARD_ENTRY } from './take-lead';

/** Only what the buyer has proved is matched, or anyone could ask who has written to an agent. */
export const meetingsByEcard = wayToMeet(
  'byName',
  (buyerId, peopleIds) => sql`exists (
    select from contacts join users buyer on buyer.id = ${buyerId}
    where contacts.agent_id = any(${peopleIds})
      and (source = 'lead' or exists (
        select from contact_entries where contact_id = contacts.id and title = ${ECARD_ENTRY}
      ))
      and (buyer.phone = any(other_phones || contacts.phone::text)
        or buyer.email = any(other_emails || contacts.email) and email_proved_at is not null)
  )`,
);
