import { object, type InferType } from 'yup';
import { agentContact } from '../agents/agent-profile';
import { reply } from '../core/reply';
import { formatMoment, formatSpan } from '../core/time';
import { valuesOf } from '../core/words';
import { spanReply } from '../events/span';
import { listingBrief } from '../listings/listing';

export const REQUEST_STATUSES = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};
export type RequestStatus = keyof typeof REQUEST_STATUSES;

export const SHOWING_KINDS = {
  showing: 'Showing',
  inspection: 'Inspection',
  appraisal: 'Appraisal',
};

export const OUTCOMES = {
  left: 'The visitor has left',
  no_show: 'Nobody came',
  over: 'The showing is over',
  unseen: 'No sign that anyone came',
};

export const showingAgent = agentContact.shape({
  licenseNo: reply.textOrNull,
  /** An admin has checked the license, as for no agent by link. */
  isVerified: reply.flag,
});
export type ShowingAgent = InferType<typeof showingAgent>;

/** As much of them as a seller sees. */
export const namedAgent = showingAgent.pick(['name', 'brokerage']);
export type NamedAgent = InferType<typeof namedAgent>;

/** Only those who asked and those who answer for the listing see one. A seller sees a part. */
export const showingRequest = object({
  id: reply.text,
  listingId: reply.text,
  listing: listingBrief,
  kind: reply.oneOf(valuesOf(SHOWING_KINDS)),
  /** A buyer, an agent on the app or by link, or someone who phoned the listing's side. */
  askedBy: reply.oneOf(['buyer', 'agent', 'link', 'phone']),
  /** Null when no buyer on the app is coming. */
  buyerId: reply.textOrNull,
  buyerName: reply.textOrNull,
  /** Null for a represented buyer, whose agent is the one to contact. */
  buyerContact: object({ phone: reply.textOrNull, email: reply.textOrNull }).nullable(),
  buyerAgent: agentContact.nullable(),
  /** Who attends for the visitor, or the inspector or appraiser. */
  agent: showingAgent.nullable(),
  /** The event's host attends too. Null until it is booked. */
  hostAttends: reply.flagOrNull,
  slots: reply.list(reply.text),
  minutes: reply.number,
  note: reply.text,
  status: reply.oneOf(valuesOf(REQUEST_STATUSES)),
  /** Why it is `declined`, when nobody declined it. */
  endedAs: reply.oneOf(['cancelled', 'expired']).nullable(),
  /** When its last time will have passed. Null unless it, or its move, waits for an answer. */
  expiresAt: reply.textOrNull,
  /** The sellers have been asked, and it goes to the agent at this moment. */
  sellersUntil: reply.textOrNull,
  /** Another time from the listing's side, which waits for whoever asked. */
  suggestion: spanReply.nullable(),
  declineReason: reply.textOrNull,
  eventId: reply.textOrNull,
  /** The event's times as they are now: it may have moved since it was confirmed. */
  showing: spanReply.nullable(),
  lateMinutes: reply.numberOrNull,
  outcome: reply.oneOf(valuesOf(OUTCOMES)).nullable(),
  /** For the agent who attends, once it is confirmed. */
  instructions: reply.textOrNull,
  /** The reader answers for the listing. */
  mayAnswer: reply.flag,
  /** The reader is `agent`. */
  isAttending: reply.flag,
  createdAt: reply.text,
});
export type ShowingRequest = InferType<typeof showingRequest>;

export function visitorOf({
  buyerName,
  agent,
}: Pick<ShowingRequest, 'buyerName' | 'agent'>): string {
  return buyerName ?? agent?.name ?? 'A former user';
}

export type RequestTiming = Pick<ShowingRequest, 'showing' | 'suggestion' | 'slots' | 'listing'>;

/** The time that was booked or suggested, or else the times that were asked for. */
export function timesOf({
  showing,
  suggestion,
  slots,
  listing: { timeZone },
}: RequestTiming): string[] {
  const span = showing ?? suggestion;
  return span ? [formatSpan(span, timeZone)] : slots.map((slot) => formatMoment(slot, timeZone));
}

/** Those that wait for an answer, though another may be booked: "Sat, Mar 6 · 2 PM or …" */
export const wantedTimesOf = (request: RequestTiming): string =>
  timesOf({ ...request, showing: null }).join(' or ');

/** For a notice: the home, and the times that its news is about. */
export function placeAndTimesOf(
  request: RequestTiming & Pick<ShowingRequest, 'expiresAt'>,
): string {
  const times = request.expiresAt ? wantedTimesOf(request) : timesOf(request).join(' or ');
  return `${request.listing.address}, ${times}`;
}
