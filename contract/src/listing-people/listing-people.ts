import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { MAX_PARTIES, PARTS } from '../parties/parts';

/** An agent as buyers and sellers see them. */
export const listingAgent = object({
  name: reply.text,
  brokerage: reply.text,
  phone: reply.text,
  photoId: reply.textOrNull,
});
export type ListingAgent = InferType<typeof listingAgent>;

const listingPerson = object({
  id: reply.text,
  name: reply.text,
  part: reply.oneOf(valuesOf(PARTS)),
  /** This and the next two are an agent's, and null for a seller. */
  brokerage: reply.textOrNull,
  phone: reply.textOrNull,
  photoId: reply.textOrNull,
});
export type ListingPerson = InferType<typeof listingPerson>;

export const listingPeople = object({
  /** The lead agent first, then the others as they joined. */
  people: reply.list(listingPerson),
  /** The unused ones. Only its agents get them. */
  invitations: reply.list(
    object({ id: reply.text, part: reply.oneOf(valuesOf(MAX_PARTIES)), expiresAt: reply.text }),
  ),
});
export type ListingPeople = InferType<typeof listingPeople>;
