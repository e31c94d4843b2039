import { object, type InferType } from 'yup';
import { agentContact } from '../agents/agent-profile';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { message } from './message';

export const MOST_UNREAD_MESSAGES = 100;

/** Who talks with an agent, or with a home's agents: a household, its sellers, a buyer's agent, a visitor. */
const THREAD_KINDS = ['household', 'sellers', 'agents', 'visit'] as const;
export type ThreadKind = (typeof THREAD_KINDS)[number];

export const THREAD_CLOSED = refusal(
  409,
  'thread_closed',
  'Nobody is on the other side of this conversation now, so it takes no new messages.',
);
export const LEFT_THREAD = refusal(
  409,
  'left_thread',
  'You are no longer part of this conversation.',
);
export const NO_AGENT_TO_ASK = refusal(
  409,
  'no_agent_to_ask',
  'Link your agent with their code to message them here.',
);
export const AWAITS_ANSWER = refusal(
  409,
  'awaits_answer',
  'You can write again once this visitor answers.',
);
export const VISITOR_HAS_AGENT = refusal(
  409,
  'visitor_has_agent',
  'This visitor has an agent. Contact their agent instead.',
);
export const ANOTHER_HOST = refusal(
  409,
  'another_host',
  "Another of this home's agents is in touch with this visitor.",
);
export const WORDS_ONLY = refusal(
  409,
  'words_only',
  'A visitor can send only text, since a file can give away who made it.',
);

export const threadSummary = object({
  id: reply.text,
  kind: reply.oneOf(THREAD_KINDS),
  /** The others' names, or "Buyer #K7M2Q". */
  title: reply.text,
  /** Who they are to the reader, and at which home. */
  subtitle: reply.text,
  /** The title is a code. */
  isAnonymous: reply.flag,
  unread: reply.number,
  isMuted: reply.flag,
  lastMessage: message.nullable(),
});
export type ThreadSummary = InferType<typeof threadSummary>;

export const thread = threadSummary.shape({
  /** Everyone else who gets what the reader writes. A visitor's id is their visit's. */
  others: reply.list(object({ id: reply.text, name: reply.text, isBlocked: reply.flag })),
  /** Why the reader cannot write now. */
  closedBecause: reply.textOrNull,
  /** Whom a host contacts in place of a represented visitor. */
  buyerAgent: agentContact.nullable(),
  listingId: reply.textOrNull,
  /** Null unless the reader is the visitor. */
  ownVisit: object({
    anonCode: reply.textOrNull,
    represented: reply.flag,
    hasSharedName: reply.flag,
  }).nullable(),
});
export type Thread = InferType<typeof thread>;

type OwnVisit = NonNullable<Thread['ownVisit']>;

export const mayShareName = ({ anonCode, represented, hasSharedName }: OwnVisit): boolean =>
  anonCode !== null && !represented && !hasSharedName;
