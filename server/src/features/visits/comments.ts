import type { CommentNotes } from '@open-house/contract/feedback/comment-notes';
import { sql, type RawBuilder } from 'kysely';
import { nestedRow } from '../../db/nested';

/** Of a row named `feedback`, be it a visitor's or a showing agent's. */
export const NOTES_ON_FEEDBACK: RawBuilder<CommentNotes> = nestedRow(sql`
  select feedback.agent_context as context,
    case when 'admin' = any(comment_hidden_by) then 'admin' else comment_hidden_by[1] end as hidden_by
  where feedback.is_comment_hidden or feedback.agent_context is not null
`);

// Both are of a row named `visits`.
export const COMMENT_NOTES: RawBuilder<CommentNotes> = sql`(
  select ${NOTES_ON_FEEDBACK} from feedback where feedback.visit_id = visits.id
)`;

export const COMMENTS_FIRST: RawBuilder<number> = sql`coalesce((
  select case when comment <> '' and not is_comment_hidden then 2 else 1 end
  from feedback where feedback.visit_id = visits.id
), 0)`;
