import type { InferType } from 'yup';
import { refusal } from '../core/errors';
import type { Instant } from '../core/time';
import { commentNotes } from '../feedback/comment-notes';
import { feedback } from '../feedback/feedback';
import { namedAgent, type ShowingRequest } from '../showings/showing-request';

export const FROM_SHOWING_AGENTS = 'From agents who showed it';
export const AGENT_FEEDBACK_READERS =
  'The listing agent and the sellers read this, with your name. Leave out anything that says who your client is.';

export const NO_FEEDBACK_WANTED = refusal(
  409,
  'no_feedback_wanted',
  "Feedback is for a showing of another agent's listing, once it has taken place.",
);
export const FEEDBACK_GIVEN = refusal(
  409,
  'feedback_given',
  'Your feedback on this showing is already in.',
);

export const showingFeedback = feedback
  .pick(['id', 'overall', 'condition', 'priceOpinion', 'interest', 'tags', 'comment', 'createdAt'])
  .shape({ agent: namedAgent, commentNotes });
export type ShowingFeedback = InferType<typeof showingFeedback>;

export function hasTakenPlace(
  {
    kind,
    status,
    showing,
    outcome,
  }: Pick<ShowingRequest, 'kind' | 'status' | 'showing' | 'outcome'>,
  now: Instant,
): boolean {
  if (kind !== 'showing' || status !== 'confirmed' || !showing) return false;
  return outcome ? outcome !== 'no_show' : showing.end <= now;
}
