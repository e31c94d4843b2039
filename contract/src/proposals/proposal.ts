import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { spanReply } from '../events/span';
import { listingBrief } from '../listings/listing';

export const PROPOSAL_STATUSES = {
  proposed: 'Proposed',
  accepted: 'Accepted',
  declined: 'Declined',
  cancelled: 'Cancelled',
};
export type ProposalStatus = keyof typeof PROPOSAL_STATUSES;

export const proposal = object({
  id: reply.text,
  listingId: reply.text,
  listing: listingBrief,
  sellerName: reply.text,
  /** Once it is accepted, its times and its cancellation follow its open house. */
  start: reply.text,
  end: reply.text,
  proposedTimes: spanReply,
  note: reply.text,
  status: reply.oneOf(valuesOf(PROPOSAL_STATUSES)),
  declineReason: reply.textOrNull,
  eventId: reply.textOrNull,
});
export type Proposal = InferType<typeof proposal>;

/** A time when the home cannot be shown. It holds no reason, since buyers read it. */
export const blockedTime = object({ id: reply.text, start: reply.text, end: reply.text });
export type BlockedTime = InferType<typeof blockedTime>;
