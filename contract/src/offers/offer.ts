import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { listingBrief } from '../listings/listing';
import { netSheet } from '../net-sheets/net-sheet';
import { OFFER_STATUSES } from './status';
import { terms } from './terms';

export const MAX_VERSIONS = 30;
export const MAX_OFFER_FILES = 15;

export const TAKES_NO_OFFERS = refusal(409, 'takes_no_offers', 'This home is not on the market.');
export const OFFER_ENDED = refusal(409, 'offer_ended', 'This offer is no longer open.');
export const OFFER_ACCEPTED = refusal(
  409,
  'offer_accepted',
  'This offer was accepted. Changes now go in its closing.',
);
export const OFFER_EXPIRED = refusal(
  409,
  'offer_expired',
  'This offer has expired. It needs a revision with a later expiry.',
);
export const OFFER_CHANGED = refusal(
  409,
  'offer_changed',
  'This offer was just revised. Open it again and read its new terms.',
);
export const ALREADY_PAST = refusal(422, 'already_past', 'Choose a time that is still to come.');
export const HAS_OWN_OFFER = refusal(
  409,
  'has_own_offer',
  "You sent an offer on this home, so you can't see or answer its offers while yours is open.",
);
export const TOO_MANY_VERSIONS = refusal(
  409,
  'too_many_versions',
  `An offer can have ${MAX_VERSIONS} versions. Send a new one.`,
);
export const TOO_MANY_OFFER_FILES = refusal(
  409,
  'too_many_offer_files',
  `Each side can attach ${MAX_OFFER_FILES} PDFs to an offer. Remove one first.`,
);

export const ROADS = {
  app: 'Sent in the app',
  link: 'Sent by private link',
  typed: 'Typed in by the listing agent',
};
export type Road = keyof typeof ROADS;

export const ENTRY_KINDS = {
  ...OFFER_STATUSES,
  presented: 'Presented to the seller',
  backup: 'Kept as a backup',
  revised: 'Revised',
  attached: 'PDF attached',
  detached: 'PDF removed',
};

const ACTORS = ['sender', 'listing_agent'] as const;
export type Actor = (typeof ACTORS)[number];

const historyEntry = object({
  kind: reply.oneOf(valuesOf(ENTRY_KINDS)),
  at: reply.text,
  /** Null for what followed from something else, such as a withdrawn listing. */
  actor: reply.oneOf(ACTORS).nullable(),
  /** All of them as they then stood, if this set or changed any. */
  terms: terms.nullable(),
  note: reply.textOrNull,
});
export type OfferEntry = InferType<typeof historyEntry>;

/** All that its sender sees. Nothing in it depends on another offer or on the seller's costs. */
export const sentOffer = terms.shape({
  id: reply.text,
  listing: listingBrief,
  buyerName: reply.text,
  status: reply.oneOf(valuesOf(OFFER_STATUSES)),
  version: reply.number,
  receivedAt: reply.text,
  /** The terms that the seller has proposed in its place, while they stand. */
  counter: terms.nullable(),
  closingId: reply.textOrNull,
  history: reply.list(historyEntry),
  files: reply.list(object({ id: reply.text, name: reply.text, actor: reply.oneOf(ACTORS) })),
});
export type SentOffer = InferType<typeof sentOffer>;

/** As the home's agents and sellers see it. */
export const offer = sentOffer.concat(netSheet).shape({
  letter: reply.text,
  road: reply.oneOf(valuesOf(ROADS)),
  agentName: reply.textOrNull,
  agentFirm: reply.textOrNull,
  /** An email address or a phone number. */
  agentContact: reply.textOrNull,
  /** The buyer's agent is on the home's selling side too. */
  isInHouse: reply.flag,
  /** Its sender has deleted their account or can no longer act as an agent. */
  hasLostSender: reply.flag,
  escalation: object({
    /** Against the best price among the other open offers. */
    reaches: reply.text,
    netIfReached: reply.text,
    netAtCap: reply.text,
    /** Another open offer has a clause too, so this one could go higher. */
    meetsAnother: reply.flag,
  }).nullable(),
});
export type Offer = InferType<typeof offer>;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** 1 is A, and 27 is AA. */
export function letterOf(place: number): string {
  if (place < 1) return '';
  return (
    letterOf(Math.floor((place - 1) / LETTERS.length)) +
    LETTERS.charAt((place - 1) % LETTERS.length)
  );
}

export const nameOf = ({ letter }: { letter: string }): string => `Offer ${letter}`;
