import { object, type InferType } from 'yup';
import { agentContact } from '../agents/agent-profile';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { listingBrief } from '../listings/listing';

export const REQUEST_STATUSES = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};
export type RequestStatus = keyof typeof REQUEST_STATUSES;

const span = object({ start: reply.text, end: reply.text });

/** Only the buyer, their agent and the listing's agent see one. The seller never does. */
export const showingRequest = object({
  id: reply.text,
  listingId: reply.text,
  listing: listingBrief,
  buyerId: reply.text,
  buyerName: reply.text,
  /** Null for a represented buyer, whose agent is the one to contact. */
  buyerContact: object({ phone: reply.textOrNull, email: reply.textOrNull }).nullable(),
  buyerAgent: agentContact.nullable(),
  slots: reply.list(reply.text),
  note: reply.text,
  status: reply.oneOf(valuesOf(REQUEST_STATUSES)),
  /** Why it is `declined`, when nobody declined it. */
  endedAs: reply.oneOf(['cancelled', 'expired']).nullable(),
  /** When its last time will have passed. Null unless it waits for an answer. */
  expiresAt: reply.textOrNull,
  /** Another time from the listing's agent, which waits for the buyer. */
  suggestion: span.nullable(),
  declineReason: reply.textOrNull,
  eventId: reply.textOrNull,
  /** The event's times as they are now: it may have moved since it was confirmed. */
  showing: span.nullable(),
  /** The reader is the listing's agent. */
  mayAnswer: reply.flag,
  createdAt: reply.text,
});
export type ShowingRequest = InferType<typeof showingRequest>;
