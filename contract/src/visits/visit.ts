import { mixed, object, type InferType, type Schema } from 'yup';
import { answers } from '../buyers/buyer-profile';
import { CHOOSE_ONE, id, instant, REQUIRED, text, yesNo } from '../core/fields';
import { phone } from '../core/phone';
import { reply } from '../core/reply';
import { event } from '../events/event';
import { feedback } from '../feedback/feedback';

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

/** What every visitor chooses. A phone is kept only for a named visitor who has no agent. */
export const identity = object({
  anonymous: yesNo.required(CHOOSE_ONE),
  /** The answers to show. When an account leaves this out, its whole profile is copied. */
  answers: answers.default(undefined).optional(),
  textConsent: yesNo,
  phone: ownPhone,
});
export type Identity = InferType<typeof identity>;

const dropped = mixed().strip();

const ifReachable = <S extends Schema>(field: S): S =>
  field.when(['anonymous', 'represented'], ([anonymous, represented], schema) =>
    anonymous || represented ? dropped : schema,
  );

const ifRepresented = <S extends Schema>(field: S): S =>
  field.when('represented', ([represented], schema) => (represented ? schema : dropped));

/** A field that the guest's choices hide is dropped unjudged, whatever was typed into it before. */
export const guestIdentity = identity.shape({
  guestName: text(80).when('anonymous', ([anonymous], schema) =>
    anonymous ? dropped : schema.required(REQUIRED),
  ),
  represented: yesNo.required(CHOOSE_ONE),
  agentName: ifRepresented(text(80)),
  agentPhone: ifRepresented(phone),
  textConsent: ifReachable(yesNo),
  phone: ifReachable(ownPhone),
});
export type GuestIdentity = InferType<typeof guestIdentity>;

export const checkInInput = identity.shape(queued);
export type CheckInInput = InferType<typeof checkInInput>;

export const guestInput = guestIdentity.shape(queued);
export type GuestInput = InferType<typeof guestInput>;
