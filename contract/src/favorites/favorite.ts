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

/** What a buyer makes of a home. Only they, their household and their agent see it. */
const thoughts = object({
  reaction: reply.oneOf(valuesOf(REACTIONS)).nullable(),
  note: reply.textOrNull,
});

/** Of the others in the household, those who have done anything about the home. */
const housemates = reply.list(
  thoughts.shape({ id: reply.text, displayName: reply.text, isFavorite: reply.flag }),
);

export const sharedThoughts = thoughts.shape({
  housemates,
  /** Someone has joined the household since the note was written or shared, and cannot read it. */
  isNoteWithheld: reply.flag,
});
export type SharedThoughts = InferType<typeof sharedThoughts>;

/** Feedback without the ids by which a host knows the visit. */
export const ownFeedback = feedback.omit(['id', 'visitId', 'listingId']);

export const favorite = thoughts.shape({
  id: reply.text,
  createdAt: reply.text,
  listing: listingCard,
  /** From their latest visit that has any. */
  feedback: ownFeedback.nullable(),
  housemates,
});
export type Favorite = InferType<typeof favorite>;

/** One of the household likes the home, and another dislikes it. */
export function votesDiffer(home: Pick<Favorite, 'reaction' | 'housemates'>): boolean {
  const votes = [home, ...home.housemates].map(({ reaction }) => reaction);
  return votes.includes('like') && votes.includes('dislike');
}
