import { object, type InferType } from 'yup';
import { CHOOSE_A_DATE, day, REQUIRED, text, yesNo } from '../core/fields';
import { reply } from '../core/reply';
import { listingBrief } from '../listings/listing';
import type { Day } from '../core/days';

export const DUE_SOON_DAYS = 7;

/** The agent sets a `step`. The others take their date and tick from the closing and its loan. */
export const MILESTONE_KINDS = ['step', 'loan_estimate', 'closing_disclosure', 'closing'] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export const milestone = object({
  id: reply.text,
  closingId: reply.text,
  listingId: reply.text,
  kind: reply.oneOf(MILESTONE_KINDS),
  title: reply.text,
  due: reply.text,
  done: reply.flag,
  /** It moves when the closing date does. */
  followsClosing: reply.flag,
  /** It moves when the acceptance date is corrected. No step follows both. */
  followsAcceptance: reply.flag,
});
export type Milestone = InferType<typeof milestone>;

export const dueStep = milestone.shape({ listing: listingBrief });
export type DueStep = InferType<typeof dueStep>;

export const stepInput = object({
  title: text(120).required(REQUIRED),
  due: day.required(CHOOSE_A_DATE),
  followsClosing: yesNo,
  followsAcceptance: yesNo,
});
export type StepInput = InferType<typeof stepInput>;

export function isOverdue({ due, done }: Pick<Milestone, 'due' | 'done'>, today: Day): boolean {
  return !done && due < today;
}
