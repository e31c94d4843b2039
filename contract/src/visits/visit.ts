import { object, type InferType, type TestConfig } from 'yup';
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

const kind = choice(valuesOf(VISITOR_KINDS));

type Choices = Partial<Record<'anonymous' | 'textConsent' | 'emailConsent', unknown>>;

/** yup's own `when` copies the field's schema each time, which was a fifth of a sign-in's cost. */
const requiredIf = (isAsked: (choices: Choices) => unknown, message: string): TestConfig => ({
  name: 'required',
  message,
  test: (value, { parent }) => value != null || !isAsked(parent as Choices),
});

/** What every visitor chooses. A phone or an email is kept only for a named visitor who has no agent. */
export const identity = object({
  anonymous: yesNo.required(CHOOSE_ONE),
  /** The answers to show. Left out by an account, all that the home's state does not hold back. */
  answers: answers.default(undefined).optional(),
  /** One buyer, when these two are left out. */
  kind,
  partySize: wholeNumber(1, LARGEST_PARTY),
  hasHomeToSell: yesNo,
  doorAnswers: givenAnswers,
  textConsent: yesNo,
  phone: phone.test(
    requiredIf(({ textConsent }) => textConsent, 'Enter the number that may be texted.'),
  ),
  emailConsent: yesNo,
  email: email.test(
    requiredIf(({ emailConsent }) => emailConsent, 'Enter the address that may be emailed.'),
  ),
});
export type Identity = InferType<typeof identity>;

const isYes = (answer: unknown): boolean => yesNo.cast(answer, { assert: false }) === true;

/** A field that the guest's choices hide is dropped unjudged, whatever was typed into it before. */
function applyChoices(sent: Record<string, unknown>): object {
  const visitorKind = kind.cast(sent.kind, { assert: false }) as VisitorKind;
  // An agent is not asked: their clients have one, and they need none.
  const represented = isAgentKind(visitorKind)
    ? visitorKind === 'agent_with_clients'
    : sent.represented;
  const [isNamed, hasAgent] = [!isYes(sent.anonymous), isYes(represented)];
  const hidden = [
    ...(isNamed ? [] : ['guestName', 'hasHomeToSell']),
    ...(hasAgent ? [] : ['agentName', 'agentPhone']),
    ...(isNamed && !hasAgent ? [] : ['phone', 'textConsent', 'email', 'emailConsent']),
  ];
  const shown = Object.entries(sent).filter(([field]) => !hidden.includes(field));
  return Object.fromEntries([...shown, ['represented', represented]]);
}

export const guestIdentity = identity
  .shape({
    guestName: text(80).test(requiredIf(({ anonymous }) => !anonymous, REQUIRED)),
    represented: yesNo.required(CHOOSE_ONE),
    agentName: text(80),
    agentPhone: phoneWithExtension,
  })
  .transform((sent: unknown, _, schema) => (schema.isType(sent) ? applyChoices(sent) : sent));
export type GuestIdentity = InferType<typeof guestIdentity>;

export const checkInInput = identity.shape(queued);
export type CheckInInput = InferType<typeof checkInInput>;

export const guestInput = guestIdentity.shape(queued);
export type GuestInput = InferType<typeof guestInput>;
