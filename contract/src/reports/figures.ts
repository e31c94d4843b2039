import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { EVENT_TYPES } from '../events/event';
import { tagCounts } from '../feedback/tags';

const byPriceOpinion = object({ low: reply.number, fair: reply.number, high: reply.number });
export type ByPriceOpinion = InferType<typeof byPriceOpinion>;

/** A figure is null, never zero, when nobody has answered. */
export const summary = object({
  /** By buyers, with or without their agent. Every other figure is of these. */
  visits: reply.number,
  /** Visits by neighbors, and by agents who came alone. */
  others: object({ neighbors: reply.number, agents: reply.number }),
  feedbackCount: reply.number,
  averageOverall: reply.numberOrNull,
  averageCondition: reply.numberOrNull,
  /** Percentages, which add up to 100. */
  priceSplit: byPriceOpinion.nullable(),
  /** Of those who answered. */
  preapprovedPercent: reply.numberOrNull,
  preapproved: reply.number,
  preapprovalAnswers: reply.number,
});
export type Summary = InferType<typeof summary>;

const eventAttendance = object({
  id: reply.text,
  type: reply.oneOf(valuesOf(EVENT_TYPES)),
  start: reply.text,
  end: reply.text,
  rsvps: reply.number,
  /** Null until the event starts. */
  visits: reply.numberOrNull,
});
export type EventAttendance = InferType<typeof eventAttendance>;

/** All that the dashboard, a report and its PDF count. It names nobody, so it can be stored. */
export const figures = summary.shape({
  /** Visits that an agent took for junk. No other figure counts them. */
  leftOut: reply.number,
  favorites: reply.number,
  rsvps: reply.number,
  /** Oldest first. */
  attendance: reply.list(eventAttendance),
  /** Counts, not percentages. */
  priceByReadiness: object({
    preapproved: byPriceOpinion,
    closingSoon: byPriceOpinion,
    notPreapproved: byPriceOpinion,
  }),
  interest: object({ strong: reply.number, maybe: reply.number, none: reply.number }),
  /** How many said that each held them back. */
  tags: tagCounts,
  closeWindows: object({
    '0-3': reply.number,
    '3-6': reply.number,
    '6-12': reply.number,
    '12+': reply.number,
  }),
  represented: reply.number,
  firstTime: reply.number,
  firstTimeAnswers: reply.number,
  medianDownPayment: reply.textOrNull,
  averageMonthsSearching: reply.numberOrNull,
});
export type Figures = InferType<typeof figures>;
