import { object, type InferType } from 'yup';
import { greetingFor } from '../contacts/first-name';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { listingBrief } from '../listings/listing';
import { textPermission } from './consent';
import { TEMPLATES, type Fillings } from './message';

export const MAX_RECIPIENTS = 500;

export const AUDIENCES = { visitors: 'Visitors', contacts: 'Client folder' };
export type TextAudience = keyof typeof AUDIENCES;

/** There is no "sent": a phone does not say whether the agent went on to send it. */
export const TURN_STATES = {
  waiting: 'Waiting',
  opened: 'Opened',
  copied: 'Copied',
  skipped: 'Skipped',
};
export type TurnState = keyof typeof TURN_STATES;

export const CANNOT_BE_TEXTED = refusal(
  422,
  'cannot_be_texted',
  "Someone you chose can't be texted. Choose the people again.",
);
export const NOTHING_TO_FILL = refusal(422, 'nothing_to_fill', 'Take it out of the message.');

/** A visit or a contact. */
export const recipient = object({
  id: reply.text,
  name: reply.text,
  phone: reply.textOrNull,
  /** Of the event that a visitor came to. */
  eventTime: reply.textOrNull,
}).concat(textPermission.pick(['block']));
export type Recipient = InferType<typeof recipient>;

/** Alike for someone who came twice or is a contact too, and not for two who share a number. */
export const personKeyOf = ({ name, phone }: Recipient): string => `${phone} ${name.toLowerCase()}`;

export function oncePerPerson<Person extends Recipient>(people: Person[]): Person[] {
  const seen = new Set<string>();
  return people.filter((person) => !seen.has(personKeyOf(person)) && seen.add(personKeyOf(person)));
}

const facts = object({
  address: reply.text,
  eventTime: reply.textOrNull,
  price: reply.text,
  link: reply.text,
  agentName: reply.text,
  alert: reply.textOrNull,
});
export type TextFacts = InferType<typeof facts>;

export function fillingsFor(
  shared: TextFacts,
  { name, eventTime }: Pick<Recipient, 'name' | 'eventTime'>,
): Fillings {
  return { ...shared, firstName: greetingFor(name), eventTime: shared.eventTime ?? eventTime };
}

const kind = reply.oneOf(valuesOf(TEMPLATES));

/** What texts are about: a listing, one of its events or one of its offer alerts. */
export const textSubject = object({
  listing: listingBrief,
  facts,
  /** In both lists, the likeliest comes first. */
  templates: reply.list(object({ kind, message: reply.text })),
  audiences: reply.list(reply.oneOf(valuesOf(AUDIENCES))),
  /** Those who start out chosen: an event's visitors, once it has begun. */
  suggested: reply.list(recipient),
});
export type TextSubject = InferType<typeof textSubject>;

const turn = recipient.shape({ state: reply.oneOf(valuesOf(TURN_STATES)) });
export type Turn = InferType<typeof turn>;

export const isDue = (turn: Turn): turn is Turn & { phone: string } =>
  turn.state === 'waiting' && !turn.block && turn.phone !== null;

const runBasics = object({ id: reply.text, kind, listing: listingBrief });

export const unfinishedRun = runBasics.shape({ waiting: reply.number });
export type UnfinishedRun = InferType<typeof unfinishedRun>;

/** One message, taken to each person in turn. */
export const textRun = runBasics.shape({ message: reply.text, facts, turns: reply.list(turn) });
export type TextRun = InferType<typeof textRun>;
