import type { Feedback } from '@open-house/contract/feedback/feedback';
import { sql, type RawBuilder } from 'kysely';
import { nestedInstant, nestedRow } from '../../db/nested';

/** A visit's feedback, to select beside it. */
export function feedbackOf(visitIdColumn: string): RawBuilder<Feedback | null> {
  return nestedRow(sql`
    select id, visit_id, listing_id, overall, condition, price_opinion, interest, comment,
      ${nestedInstant('feedback.createdAt')} as created_at
    from feedback where feedback.visit_id = ${sql.ref(visitIdColumn)}
  `);
}
