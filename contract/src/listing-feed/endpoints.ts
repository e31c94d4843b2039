import { object, type InferType } from 'yup';
import { oneTimeCode } from '../accounts/credentials';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { email, REQUIRED, text, yesNo } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const NO_FEED_EMAIL = refusal(
  409,
  'no_feed_email',
  'The listing service has no email for your member ID. Ask an admin to grant you its listings.',
);
export const CLAIMED_BY_ANOTHER = refusal(
  409,
  'claimed_by_another',
  'Another account has claimed this member ID. Ask an admin to put that right.',
);
export const NO_SUCH_MEMBER = refusal(
  422,
  'no_such_member',
  'No verified agent has both that email and that member ID.',
);

/** By their RESO names, in the order in which they are read. */
export const FEED_RESOURCES = {
  Member: 'Agents',
  Property: 'Listings',
  OpenHouse: 'Open houses',
  Media: 'Photos',
};
export type FeedResource = keyof typeof FEED_RESOURCES;

const resourceState = object({
  resource: reply.oneOf(valuesOf(FEED_RESOURCES)),
  isWorking: reply.flag,
  syncedAt: reply.textOrNull,
  /** When all of its keys were last compared with ours. */
  sweptAt: reply.textOrNull,
  /** How many the last sweep missed, if that was too many to remove unasked. */
  heldRemovals: reply.number,
  lastError: reply.textOrNull,
  pausedUntil: reply.textOrNull,
});
export type ResourceState = InferType<typeof resourceState>;

const feedState = object({
  /** Null when this server has no feed. */
  host: reply.textOrNull,
  homes: reply.number,
  claimedHomes: reply.number,
  homesAwaitingPhotos: reply.number,
  resources: reply.list(resourceState),
  /** The commonest reasons for which homes on the market were left out. */
  skipped: reply.list(object({ reason: reply.text, count: reply.number })),
});
export type FeedState = InferType<typeof feedState>;

const feedClaim = object({
  hasFeed: reply.flag,
  memberId: reply.text,
  /** On the market under that member ID. */
  homes: reply.number,
  claimedBy: reply.oneOf(['you', 'another']).nullable(),
  /** Where a code would go, partly hidden. */
  emailHint: reply.textOrNull,
});
export type FeedClaim = InferType<typeof feedClaim>;

const claimed = {
  method: 'POST',
  output: object({ homes: reply.number }),
  topics: ['listings', 'events', 'admin'],
} as const;

export const listingFeedApi = defineEndpoints({
  state: {
    method: 'GET',
    path: '/admin/feed',
    summary: 'How the listing feed is doing',
    access: 'admin',
    output: feedState,
    topics: ['admin'],
  },
  sync: {
    method: 'POST',
    path: '/admin/feed/sync',
    summary: "Fetch the feed's changes and compare all of its keys, now",
    access: 'admin',
    input: object({ allowsRemovals: yesNo }),
    topics: ['admin'],
  },
  grant: {
    ...claimed,
    path: '/admin/feed/claims',
    summary: "Give a verified agent the feed's homes of their member ID",
    access: 'admin',
    input: object({ email: email.required(REQUIRED), memberId: text(40).required(REQUIRED) }),
  },
  myClaim: {
    method: 'GET',
    path: '/me/feed-claim',
    summary: 'What the feed has under your member ID',
    access: 'verifiedAgent',
    output: feedClaim,
    topics: ['listings'],
  },
  sendClaimCode: {
    method: 'POST',
    path: '/me/feed-claim/code',
    summary: "Send a code to the feed's email for your member ID",
    access: 'verifiedAgent',
    output: object({ notice: reply.text }),
  },
  claim: {
    ...claimed,
    path: '/me/feed-claim',
    summary: 'Claim your homes with that code',
    access: 'verifiedAgent',
    input: object({ code: oneTimeCode }),
  },
});
