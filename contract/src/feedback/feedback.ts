import { array, object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, text, wholeNumber } from '../core/fields';
import { reply } from '../core/reply';
import { DAY, later, type Instant } from '../core/time';
import { valuesOf } from '../core/words';
import { FEEDBACK_TAGS } from './tags';

export const MAX_COMMENT_CHARACTERS = 500;

export const FEEDBACK_LOCKED = refusal(
  409,
  'feedback_locked',
  'Feedback can be edited for 7 days, and those have passed.',
);
export const NOT_CHECKED_IN = refusal(409, 'not_checked_in', 'Check in before you leave feedback.');
export const FOR_ANOTHER_VISIT = refusal(
  409,
  'for_another_visit',
  "This was written for a check-in that wasn't accepted, so nobody has seen it.",
);

export const PRICE_OPINIONS = { low: 'Low', fair: 'Fair', high: 'High' };
export type PriceOpinion = keyof typeof PRICE_OPINIONS;

export const INTERESTS = {
  none: 'Not interested',
  maybe: 'Maybe interested',
  strong: 'Strong interest',
};

const rating = wholeNumber(1, 5).required('Choose from 1 to 5 stars.');

export const opinions = object({
  overall: rating,
  condition: rating,
  priceOpinion: choice(valuesOf(PRICE_OPINIONS)).required(CHOOSE_ONE),
  interest: choice(valuesOf(INTERESTS)).required(CHOOSE_ONE),
  tags: array(choice(FEEDBACK_TAGS).required(CHOOSE_ONE))
    .nullable()
    .typeError('Send a list.')
    .max(FEEDBACK_TAGS.length, 'Name each at most once.'),
  comment: text(MAX_COMMENT_CHARACTERS),
});
export type Opinions = InferType<typeof opinions>;

export const feedback = object({
  id: reply.text,
  visitId: reply.text,
  listingId: reply.text,
  overall: reply.number,
  condition: reply.number,
  priceOpinion: reply.oneOf(valuesOf(PRICE_OPINIONS)),
  interest: reply.oneOf(valuesOf(INTERESTS)),
  tags: reply.list(reply.oneOf(FEEDBACK_TAGS)),
  comment: reply.text,
  createdAt: reply.text,
});
export type Feedback = InferType<typeof feedback>;

export function isEditableAt({ createdAt }: { createdAt: Instant }, moment: Instant): boolean {
  return moment <= later(createdAt, 7 * DAY);
}

/** As they are stored: nothing left out, and each tag once, in order. */
export function completed(given: Opinions): Pick<Feedback, keyof Opinions> {
  const tags = FEEDBACK_TAGS.filter((tag) => given.tags?.includes(tag));
  return { ...given, tags, comment: given.comment ?? '' };
}
