import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { DAY, formatTime, HOUR, millisecondsBetween, MINUTE, type Instant } from '../core/time';
import { countOf, dotted, valuesOf } from '../core/words';
import { homePlace } from '../listings/place';

export const EMERGENCY_NUMBER = '911';

/** After this, the alert and its link are gone. */
export const ALERT_LIFETIME = DAY;

export const ALERT_KINDS = {
  panic: 'Panic alert',
  timer: 'Safety timer alert',
  test: 'Test alert',
};
export type AlertKind = keyof typeof ALERT_KINDS;

/** `sent` is the push service's word. Nothing proves that a push was seen. */
const PUSH_STATES = ['none', 'sending', 'sent', 'failed'] as const;
export type PushState = (typeof PUSH_STATES)[number];

/** Of the text that the server sends. `opted_out` is a number that replied STOP. */
const TEXT_STATES = [...PUSH_STATES, 'opted_out'] as const;
export type TextState = (typeof TEXT_STATES)[number];

export const TEST_TEXTS_A_DAY = 3;

const recipient = object({
  name: reply.text,
  phone: reply.text,
  push: reply.oneOf(PUSH_STATES),
  text: reply.oneOf(TEXT_STATES),
});
export type Recipient = InferType<typeof recipient>;

/** Whether the server has any way to reach them. */
export const isServed = ({ push, text }: Recipient): boolean => push !== 'none' || text !== 'none';

/** Every way that the server has to reach them has failed so far. */
export const isMissed = (contact: Recipient): boolean =>
  isServed(contact) &&
  ![contact.push, contact.text].some((way) => way === 'sent' || way === 'sending');

const alertFacts = object({
  id: reply.text,
  kind: reply.oneOf(valuesOf(ALERT_KINDS)),
  firedAt: reply.text,
  home: homePlace.nullable(),
});

/** An alert as its agent sees it. A name is the one that the agent typed, never an account's. */
export const ownAlert = alertFacts.shape({
  token: reply.text,
  recipients: reply.list(recipient),
});
export type OwnAlert = InferType<typeof ownAlert>;

/** An alert as a contact sees it. A test has no home and no point, and nor has a cleared alert. */
export const sharedAlert = alertFacts.shape({
  agentName: reply.text,
  agentPhone: reply.textOrNull,
  clearedAt: reply.textOrNull,
  point: object({ lat: reply.number, lng: reply.number, takenAt: reply.text }).nullable(),
});
export type SharedAlert = InferType<typeof sharedAlert>;

export function isEmergency({ kind, clearedAt }: Pick<SharedAlert, 'kind' | 'clearedAt'>): boolean {
  return kind !== 'test' && !clearedAt;
}

/** "less than a minute ago", "4 minutes ago", "2 hours ago" */
export function formatAge(moment: Instant, now: Instant): string {
  const age = millisecondsBetween(moment, now);
  if (age < MINUTE) return 'less than a minute ago';
  return age < 2 * HOUR
    ? `${countOf(Math.floor(age / MINUTE), 'minute')} ago`
    : `${countOf(Math.floor(age / HOUR), 'hour')} ago`;
}

export function describeFiring({ firedAt, clearedAt, home }: SharedAlert, now: Instant): string {
  const localTime = home && formatTime(firedAt, home.timeZone);
  return dotted(`Sent ${formatAge(clearedAt ?? firedAt, now)}`, localTime);
}

export function describePoint({ point, home }: SharedAlert, now: Instant): string {
  if (point) return `Their phone was here ${formatAge(point.takenAt, now)}`;
  return home
    ? 'Their phone has sent no position, so the map shows the property.'
    : 'Their phone has sent no position.';
}

/** A headline past this many characters is set smaller, so that the call buttons stay in view. */
export const LONG_HEADLINE = 32;

/** The words that a contact reads, in the push, the text, the app and the page alike. */
export function alertWords({
  kind,
  agentName,
  clearedAt,
}: Pick<SharedAlert, 'kind' | 'agentName' | 'clearedAt'>): { headline: string; advice: string } {
  if (kind === 'test') {
    return {
      headline: `TEST from ${agentName}`,
      advice: 'This is only a test, and nobody is in danger. You are their emergency contact.',
    };
  }
  if (clearedAt) return { headline: `${agentName} is safe`, advice: 'They sent an all-clear.' };
  return {
    headline: kind === 'panic' ? `${agentName} needs help` : `${agentName} missed a safety check`,
    advice: `Call them now. If they don't answer, call ${EMERGENCY_NUMBER}. Open House has not called emergency services.`,
  };
}
