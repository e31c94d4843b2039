import { mixed, object, type InferType, type Schema } from 'yup';
import { answers } from '../buyers/buyer-profile';
import {
  choice,
  CHOOSE_ONE,
  email,
  id,
  instant,
  REQUIRED,
  text,
  wholeNumber,
  yesNo,
} from '../core/fields';
import { phone, phoneWithExtension } from '../core/phone';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { doorForm, givenAnswers } from '../door-questions/door-question';
import { event } from '../events/event';
import { feedback } from '../feedback/feedback';
import { isAgentKind, LARGEST_PARTY, VISITOR_KINDS, type VisitorKind } from './party';

/** A visit as the person who made it sees it. */
export const visit = object({
  id: reply.text,
  eventId: reply.text,
  listingId: reply.text,
  buyerId: reply.textOrNull,
  guestName: reply.textOrNull,
  anonymous: reply.flag,
  anonCode: reply.textOrNull,
  represented: reply.flag,
  buyerAgentId: reply.textOrNull,
  profileSnapshot: answers,
  checkedInAt: reply.text,
});

/** How a buyer is already known to a home's selling side. Anyone on it counts as the host. */
export const meetings = object({
  hostIsOwnAgent: reply.flag,
  metHostByName: reply.flag,
  metHostAnonymously: reply.flag,
});
export type Meetings = InferType<typeof meetings>;

/** What a buyer must know at the door to choose how to sign in. */
export const doorstep = meetings.shape({
  event,
  form: doorForm,
  visit: visit.nullable(),
  feedback: feedback.nullable(),
});
export type Doorstep = InferType<typeof doorstep>;

/** What makes a check-in safe to send late, and more than once. */
const queued = {
  id: id.required(REQUIRED),
  checkedInAt: instant,
  sentAt: instant,
};

const ownPhone = phone.when('textConsent', ([textConsent], schema) =>
  textConsent ? schema.required('Enter the number that may be texted.') : schema,
);

const ownEmail = email.when('emailConsent', ([emailConsent], schema) =>
  emailConsent ? schema.required('Enter the address that may be emailed.') : schema,
);

/** What every visitor chooses. A phone or an email is kept only for a named visitor who has no agent. */
export const identity = object({
  anonymous: yesNo.required(CHOOSE_ONE),
  /** The answers to show. Left out by an account, all that the home's state does not hold back. */
  answers: answers.default(undefined).optional(),
  /** One buyer, when these two are left out. */
  kind: choice(valuesOf(VISITOR_KINDS)),
  partySize: wholeNumber(1, LARGEST_PARTY),
  hasHomeToSell: yesNo,
  doorAnswers: givenAnswers,
  textConsent: yesNo,
  phone: ownPhone,
  emailConsent: yesNo,
  email: ownEmail,
});
export type Identity = InferType<typeof identity>;

const dropped = mixed().strip();

const ifReachable = <S extends Schema>(field: S): S =>
  field.when(['anonymous', 'represented'], ([anonymous, represented], schema) =>
    anonymous || represented ? dropped : schema,
  );

const ifRepresented = <S extends Schema>(field: S): S =>
  field.when('represented', ([represented], schema) => (represented ? schema : dropped));

/** An agent is not asked: their clients have one, and they need none. */
const represented = yesNo.required(CHOOSE_ONE).when('kind', ([kind], schema) => {
  if (!isAgentKind(kind as VisitorKind)) return schema;
  const hasClients = kind === 'agent_with_clients';
  return schema.transform(() => hasClients).default(hasClients);
});

/** A field that the guest's choices hide is dropped unjudged, whatever was typed into it before. */
export const guestIdentity = identity.shape({
  guestName: text(80).when('anonymous', ([anonymous], schema) =>
    anonymous ? dropped : schema.required(REQUIRED),
  ),
  hasHomeToSell: yesNo.when('anonymous', ([anonymous], schema) => (anonymous ? dropped : schema)),
  represented,
  agentName: ifRepresented(text(80)),
  agentPhone: ifRepresented(phoneWithExtension),
  textConsent: ifReachable(yesNo),
  phone: ifReachable(ownPhone),
  emailConsent: ifReachable(yesNo),
  email: ifReachable(ownEmail),
});
export type GuestIdentity = InferType<typeof guestIdentity>;

export const checkInInput = identity.shape(queued);
export type CheckInInput = InferType<typeof checkInInput>;

export const guestInput = guestIdentity.shape(queued);
export type GuestInput = InferType<typeof guestInput>;
