import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { feedback } from '../feedback/feedback';
import { listingCard } from '../listings/listing';

export const MAX_FAVORITES = 1000;
export const MAX_NOTE_CHARACTERS = 2000;

export const TOO_MANY_FAVORITES = refusal(
  409,
  'too_many_favorites',
  `You can keep ${MAX_FAVORITES} favorites. Remove one to add this.`,
);

export const REACTIONS = { like: 'Liked', dislike: 'Disliked' };
export type Reaction = keyof typeof REACTIONS;

/** What a buyer makes of a home. Only they and their agent see it. */
export const thoughts = object({
  reaction: reply.oneOf(valuesOf(REACTIONS)).nullable(),
  note: reply.textOrNull,
});

/** Feedback without the ids by which a host knows the visit. */
export const ownFeedback = feedback.omit(['id', 'visitId', 'listingId']);

export const favorite = thoughts.shape({
  id: reply.text,
  createdAt: reply.text,
  listing: listingCard,
  /** From their latest visit that has any. */
  feedback: ownFeedback.nullable(),
});
export type Favorite = InferType<typeof favorite>;
