import { object, type InferType } from 'yup';
import { agentContact } from '../agents/agent-profile';
import { brand } from '../brands/brand';
import { dateInWords } from '../core/days';
import { refusal } from '../core/errors';
import { day, text } from '../core/fields';
import { reply } from '../core/reply';
import { listedBy, listingBrief } from '../listings/listing';
import { showingFeedback } from '../showing-feedback/showing-feedback';
import { onlyInTotals } from '../visits/attendee';
import { figures, summary } from './figures';

const MAX_NOTE_CHARACTERS = 2000;

export const DAYS_OUT_OF_ORDER = "The last day can't be before the first.";

export const NO_SELLER = refusal(
  409,
  'no_seller',
  'No seller is linked to this listing yet. Invite them, or send the report by link.',
);

/** Days in the listing's zone, both included. Left out, they mean the day it was listed and today. */
export const periodInput = object({
  from: day,
  to: day.test('order', DAYS_OUT_OF_ORDER, (to, { parent }) => {
    const { from } = parent as { from: unknown };
    return !to || typeof from !== 'string' || from <= to;
  }),
});

export const reportInput = periodInput.shape({ note: text(MAX_NOTE_CHARACTERS) });
export type ReportInput = InferType<typeof reportInput>;

const period = object({ from: reply.text, to: reply.text });
export type Period = InferType<typeof period>;

/** How a listing is doing now. Its id is the listing's. */
export const activity = object({ id: reply.text, listing: listingBrief, summary: figures });
export type Activity = InferType<typeof activity>;

const buyersAgent = agentContact.shape({ visits: reply.number, strongInterest: reply.number });
export type BuyersAgent = InferType<typeof buyersAgent>;

/** What a preview and a sent report share. Their visitors are read by the page. */
export const reportContent = period.shape({
  listing: listingBrief,
  listedBy: listedBy.nullable(),
  /** Who prepared it. Null once their account is deleted. */
  agent: agentContact.concat(brand).nullable(),
  note: reply.text,
  summary: figures,
  buyersAgents: reply.list(buyersAgent),
  showingFeedback: reply.list(showingFeedback),
  onlyInTotals,
});
export type ReportContent = InferType<typeof reportContent>;

const sent = { id: reply.text, listingId: reply.text, sentAt: reply.text };

export const report = reportContent.shape(sent);
export type Report = InferType<typeof report>;

export const reportCard = period.shape({ ...sent, listing: listingBrief, summary });
export type ReportCard = InferType<typeof reportCard>;

/** "Mar 1 – Mar 7, 2027" */
export function formatPeriod({ from, to }: Period): string {
  const [first, last] = [dateInWords(from), dateInWords(to)];
  if (from === to) return last;
  return `${first.replace(`, ${to.slice(0, 4)}`, '')} – ${last}`;
}
