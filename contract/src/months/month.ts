import { object, type InferType } from 'yup';
import { typed } from '../core/fields';
import { reply } from '../core/reply';

/** As YYYY-MM. */
export type Month = string;

const CHOOSE_A_MONTH = 'Choose a month, like 2027-03.';

export const month = typed()
  .matches(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, CHOOSE_A_MONTH)
  .required(CHOOSE_A_MONTH);

const figures = object({
  openHouses: reply.number,
  visitors: reply.number,
  leads: reply.number,
  showings: reply.number,
  closings: reply.number,
  /** Their prices, added up. */
  closedVolume: reply.text,
  /** How many of them have no price on record. */
  unpriced: reply.number,
});
export type MonthFigures = InferType<typeof figures>;

export const monthSummary = object({
  total: figures,
  /** Each agent's share, for the team's lead alone. */
  agents: reply.list(figures.shape({ id: reply.text, name: reply.text })),
});
export type MonthSummary = InferType<typeof monthSummary>;

const startOf = (month: Month): Date => new Date(`${month}-01T00:00:00Z`);

export function addMonths(month: Month, count: number): Month {
  const start = startOf(month);
  start.setUTCMonth(start.getUTCMonth() + count);
  return start.toISOString().slice(0, 7);
}

/** "March 2027" */
export const monthInWords = (month: Month): string =>
  startOf(month).toLocaleDateString('en-US', { month: 'long', year: 'numeric', timeZone: 'UTC' });
