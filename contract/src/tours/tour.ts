import { object, type InferType } from 'yup';
import { addDays } from '../core/days';
import { reply } from '../core/reply';
import { dayOf, HOUR, later, type Instant } from '../core/time';
import { fromWallClock } from '../core/wall-clock';
import { valuesOf } from '../core/words';
import { spanReply, type Span } from '../events/span';
import { sharedThoughts } from '../favorites/favorite';
import { listingCard } from '../listings/listing';
import { homePlace } from '../listings/place';
import { DISPLAY_STATUSES } from '../showings/display-status';

export const OPEN_HOUSE_STAY_MINUTES = 20;

export const STOP_STATUSES = {
  ...DISPLAY_STATUSES,
  moving: 'Move requested',
  unasked: 'Not requested yet',
  by_hand: 'Not arranged yet',
  agreed: 'Time agreed',
  open_house: 'Open house',
  left_out: "Doesn't fit",
};
export type StopStatus = keyof typeof STOP_STATUSES;

export const tourStop = sharedThoughts.shape({
  id: reply.text,
  home: homePlace,
  /** Null at an address that is not listed here, and for a home that has been hidden. */
  listing: listingCard.nullable(),
  /** Null when the stop is left out. */
  time: spanReply.nullable(),
  /** An estimate, from the stop before or the starting point. */
  driveMinutes: reply.numberOrNull,
  status: reply.oneOf(valuesOf(STOP_STATUSES)),
  /** Why it is left out, or when its doors are open. */
  remark: reply.textOrNull,
  /** For those who may open the request. */
  requestId: reply.textOrNull,
  /** No request can be made here, so the agent calls the home's own agent. */
  isArrangedByHand: reply.flag,
  /** Someone has said that its showing is over. */
  isDone: reply.flag,
});
export type TourStop = InferType<typeof tourStop>;

export const tourSummary = object({
  id: reply.text,
  /** An agent's tour of showings, or a buyer's own day of open houses. */
  kind: reply.oneOf(['showings', 'open_houses']),
  status: reply.oneOf(['draft', 'planned', 'cancelled']),
  start: reply.text,
  /** No visit is planned past this. */
  until: reply.text,
  timeZone: reply.text,
  buyerId: reply.textOrNull,
  buyerName: reply.textOrNull,
  agentName: reply.textOrNull,
  /** The reader planned it. */
  mayChange: reply.flag,
});
export type TourSummary = InferType<typeof tourSummary>;

export const tour = tourSummary.shape({
  /** At an open house, or a home with no rules here. */
  stayMinutes: reply.number,
  /** Where it sets out from, if not its first home. */
  origin: homePlace.nullable(),
  /** In the order of the visits, and then those that are left out. */
  stops: reply.list(tourStop),
});
export type Tour = InferType<typeof tour>;

export function titleOf({ kind, mayChange, buyerName, agentName }: TourSummary): string {
  if (kind === 'open_houses') return mayChange ? 'Your open houses' : `${buyerName}'s open houses`;
  const company = mayChange ? buyerName : agentName;
  return company ? `Tour with ${company}` : 'Tour';
}

export function wholeDayOf(instant: Instant, timeZone: string): Span {
  const day = dayOf(instant, timeZone);
  return { start: fromWallClock(day, timeZone), end: fromWallClock(addDays(day, 1), timeZone) };
}

export type Timed<Stop> = Stop & { time: Span };

export function timedStops<Stop extends { time: Span | null }>(stops: Stop[]): Timed<Stop>[] {
  return stops
    .filter((stop): stop is Timed<Stop> => stop.time !== null)
    .sort((a, b) => a.time.start.localeCompare(b.time.start));
}

type Progress = Pick<TourStop, 'time' | 'isDone'>;

/** The stop that they are at or heading for, and those after it. */
export const stopsAhead = <Stop extends Progress>(stops: Stop[], now: Instant): Timed<Stop>[] =>
  timedStops(stops).filter(({ time, isDone }) => time.end > now && !isDone);

export function hasBegun({ status, stops }: Pick<Tour, 'status' | 'stops'>, now: Instant): boolean {
  return status !== 'draft' && timedStops(stops).some(({ time }) => time.start <= now);
}

/** It is near enough, or under way, to be late for. */
export function isOnTheDay({ status, stops }: Tour, now: Instant): boolean {
  const [next] = stopsAhead(stops, now);
  return status === 'planned' && next !== undefined && next.time.start <= later(now, 12 * HOUR);
}
