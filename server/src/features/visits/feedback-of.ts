import type { Feedback } from '@open-house/contract/feedback/feedback';
import { sql, type RawBuilder } from 'kysely';
import { nestedInstant, nestedRow } from '../../db/nested';

function selectFeedback(
  visitIdColumn: string,
  comment: RawBuilder<unknown>,
): RawBuilder<Feedback | null> {
  return nestedRow(sql`
    select id, visit_id, listing_id, overall, condition, price_opinion, interest, tags, ${comment} as comment,
      ${nestedInstant('feedback.createdAt')} as created_at
    from feedback where feedback.visit_id = ${sql.ref(visitIdColumn)}
  `);
}

/** A visit's feedback, to select beside it. */
export const feedbackOf = (visitIdColumn: string): RawBuilder<Feedback | null> =>
  selectFeedback(visitIdColumn, sql`comment`);

/** The same for the selling side, without a comment that an admin has hidden. */
export const moderatedFeedbackOf = (visitIdColumn: string): RawBuilder<Feedback | null> =>
  selectFeedback(visitIdColumn, sql`case when is_comment_hidden then '' else comment end`);
