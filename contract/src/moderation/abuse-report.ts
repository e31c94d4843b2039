import { object, type InferType } from 'yup';
import { choice, CHOOSE_ONE, text } from '../core/fields';
import { valuesOf } from '../core/words';

export const REPORT_REASONS = {
  scam: 'Scam or spam',
  discrimination: 'Discrimination',
  abuse: 'Abusive or obscene',
  misleading: 'False or misleading',
  privacy: 'Private details',
  other: 'Something else',
};
export type ReportReason = keyof typeof REPORT_REASONS;

/** The input of every endpoint that reports something to the admins. */
export const abuseReport = object({
  reason: choice(valuesOf(REPORT_REASONS)).required(CHOOSE_ONE),
  note: text(500),
});
export type AbuseReport = InferType<typeof abuseReport>;
