import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { MINUTE, type Instant } from '../core/time';
import { eventStatusAt } from '../events/event';
import { homePlace } from '../listings/place';
import { metersBetween } from '../visits/check-in-rules';
import { ownAlert } from './alert';
import type { Point } from './whereabouts';

export const MAX_EMERGENCY_CONTACTS = 3;
const NEAR_METERS = 500;

/** Both count from an event's end. */
export const TIMER_REMINDS_AFTER = 15 * MINUTE;
export const TIMER_ALERTS_AFTER = 30 * MINUTE;

const emergencyContact = object({
  id: reply.text,
  name: reply.text,
  phone: reply.text,
  getsPush: reply.flag,
});
export type EmergencyContact = InferType<typeof emergencyContact>;

const pausedContact = object({ pausedLinkId: reply.text, name: reply.text, phone: reply.text });

const hostedEvent = object({
  /** An event's, or that of a tour's stop that has no event. */
  id: reply.text,
  start: reply.text,
  end: reply.text,
  /** It was cancelled or given to another host after its start, and `end` is when. */
  isCutShort: reply.flag,
  /** The agent shows the home to a client, and is not its host. */
  isVisiting: reply.flag,
  home: homePlace,
  /** When the timer alerts the contacts. Null when it is off, or has been answered or run out. */
  timerDueAt: reply.textOrNull,
});
export type HostedEvent = InferType<typeof hostedEvent>;
export type TimedEvent = HostedEvent & { timerDueAt: Instant };

/** All that a phone needs to raise an alert with no signal. */
export const safetyPlan = object({
  asOf: reply.text,
  contacts: reply.list(emergencyContact),
  /** Those whom a password reset has turned off. They get no alert. */
  pausedContacts: reply.list(pausedContact),
  /** The server texts the contacts itself. */
  sendsTexts: reply.flag,
  /** In order of their start. */
  events: reply.list(hostedEvent),
  isTimerOn: reply.flag,
  /** The newest alert that has not been cleared. */
  alert: ownAlert.nullable(),
  test: ownAlert.nullable(),
});
export type SafetyPlan = InferType<typeof safetyPlan>;

/** Whether an alert reaches someone with no help from the agent, as the timer's must. */
export function reachesAnyone({
  contacts,
  sendsTexts,
}: Pick<SafetyPlan, 'contacts' | 'sendsTexts'>): boolean {
  return contacts.some(({ getsPush }) => getsPush || sendsTexts);
}

/** Those for which the panic button shows. */
export function liveEvents(events: HostedEvent[], now: Instant): HostedEvent[] {
  return events.filter((event) => eventStatusAt({ ...event, cancelledAt: null }, now) === 'live');
}

/** Background location runs only for an event that the agent is still hosting. */
export function mayTrack(events: HostedEvent[], now: Instant): boolean {
  return liveEvents(events, now).some(({ isCutShort, isVisiting }) => !isCutShort && !isVisiting);
}

/** Of the timers that are running, the one that runs out first. */
export function runningTimer(events: HostedEvent[], now: Instant): TimedEvent | undefined {
  return events
    .filter((event): event is TimedEvent => event.timerDueAt !== null && event.start <= now)
    .sort((a, b) => Date.parse(a.timerDueAt) - Date.parse(b.timerDueAt))[0];
}

interface Clues {
  point?: Point | null;
  /** The event whose console or kiosk is open. */
  shownEventId?: string | null;
}

/**
 * Where the agent should be: at an event that is still on, else the one that ended last. Among
 * several, the phone's position decides, then the screen, then the later start.
 */
export function currentEvent(
  events: HostedEvent[],
  now: Instant,
  { point, shownEventId }: Clues = {},
): HostedEvent | undefined {
  const started = events.filter(({ start }) => start <= now);
  const on = started.filter(({ end }) => now < end);
  // A point from before the newest start may be at the home that they have left since.
  const here = point && on.every(({ start }) => start <= point.takenAt) ? point : null;
  const near = on.filter(
    ({ home: { lat, lng } }) =>
      here && lat !== null && lng !== null && metersBetween(here, { lat, lng }) <= NEAR_METERS,
  );
  const likely = near.length > 0 ? near : on;
  return (
    likely.find(({ id }) => id === shownEventId) ??
    likely.at(-1) ??
    started.sort((a, b) => Date.parse(a.end) - Date.parse(b.end)).at(-1)
  );
}
