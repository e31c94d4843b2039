import { object, type InferType } from 'yup';
import { agentContact } from '../agents/agent-profile';
import { answers } from '../buyers/buyer-profile';
import { reply } from '../core/reply';
import { countOf, dotted, valuesOf } from '../core/words';
import { doorAnswer } from '../door-questions/door-question';
import { commentNotes } from '../feedback/comment-notes';
import { feedback } from '../feedback/feedback';
import { VISITOR_KINDS } from './party';

/** A visit as a host or a seller sees it. They see it in no other shape. */
export const attendee = object({
  id: reply.text,
  eventId: reply.text,
  listingId: reply.text,
  /** "Buyer #K7M2Q" or a name, never both. */
  label: reply.text,
  anonymous: reply.flag,
  anonCode: reply.textOrNull,
  profileSnapshot: answers,
  kind: reply.oneOf(valuesOf(VISITOR_KINDS)),
  partySize: reply.number,
  represented: reply.flag,
  buyerAgent: agentContact.nullable(),
  // Only an agent sees these four, and only of a named visitor who has no agent.
  phone: reply.textOrNull,
  textConsent: reply.flag,
  email: reply.textOrNull,
  emailConsent: reply.flag,
  // Only an agent sees these two.
  hasHomeToSell: reply.flag,
  doorAnswers: reply.list(doorAnswer),
  /** Entered on the host's own device. Nothing tells an app's visit from the door page's. */
  guest: reply.flag,
  /** An agent took it for junk, so it is listed but not counted. */
  leftOut: reply.flag,
  checkedInAt: reply.text,
  arrivedAt: reply.text,
  arrivedLate: reply.flag,
  feedback: feedback.nullable(),
  commentNotes,
});
export type Attendee = InferType<typeof attendee>;

export function describeAgent({
  represented,
  buyerAgent,
}: Pick<Attendee, 'represented' | 'buyerAgent'>): string {
  if (buyerAgent) return dotted(`Agent: ${buyerAgent.name}`, buyerAgent.brokerage);
  return represented ? 'Has an agent' : 'No agent';
}

/** How many anonymous visits are not listed, since they came before this agent joined. */
export const onlyInTotals = reply.number;

export const explainOnlyInTotals = (count: number, who = 'you'): string =>
  `${countOf(count, 'anonymous visit')} came before ${who} joined, and ${count === 1 ? 'shows' : 'show'} only in the totals. That keeps an agent from recognizing a buyer they know by name.`;

export const LEFT_OUT_NOTE = 'Left out of the figures by an agent';

export const anonymousLabel = (anonCode: string): string => `Buyer #${anonCode}`;
