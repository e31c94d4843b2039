import { object, type InferType } from 'yup';
import { dateInWords } from '../core/days';
import { refusal } from '../core/errors';
import { choice, CHOOSE_A_DATE, CHOOSE_ONE, day, REQUIRED, text, yesNo } from '../core/fields';
import { reply } from '../core/reply';
import { formatTime } from '../core/time';
import { dotted, valuesOf } from '../core/words';

export const RECORD_MUST_STAY = refusal(
  409,
  'record_must_stay',
  'What happened in the app stays in the record.',
);

/** What the agent can say happened outside the app. */
export const PAPER_KINDS = ['delivered_on_paper', 'signed_on_paper', 'declined', 'posted'] as const;

export const RECORD_KINDS = {
  delivered_to_visitors: 'Delivered to visitors in the app',
  delivered_to_buyer: 'Delivered to the accepted buyer in the app',
  acknowledged: 'Acknowledged in the app',
  acknowledged_by_buyer: 'Acknowledged in the app as the accepted buyer',
  delivered_by_link: 'Delivered in a packet, by private link',
  acknowledged_by_link: 'Acknowledged by private link',
  delivered_on_paper: 'Delivered on paper',
  signed_on_paper: 'Acknowledged on paper',
  declined: 'Declined to sign',
  posted: 'Put on display',
};
export type RecordKind = keyof typeof RECORD_KINDS;

export const LAPSES = {
  new_version: 'A newer version followed',
  buyer_left: 'For an earlier buyer',
};

export const disclosureRecord = object({
  id: reply.text,
  itemId: reply.text,
  kind: reply.oneOf(valuesOf(RECORD_KINDS)),
  /** A name or "Buyer #K7M2Q". */
  person: reply.textOrNull,
  happenedOn: reply.text,
  /** Null on paper, and for an anonymous buyer, whom the minute could give away. */
  happenedAt: reply.textOrNull,
  version: reply.numberOrNull,
  sha256: reply.textOrNull,
  /** Why it no longer counts toward the item's status. */
  lapse: reply.oneOf(valuesOf(LAPSES)).nullable(),
});
export type DisclosureRecord = InferType<typeof disclosureRecord>;

export const paperInput = object({
  kind: choice(PAPER_KINDS).required(CHOOSE_ONE),
  person: text(160).when('kind', ([kind], schema) =>
    kind === 'posted' ? schema : schema.required(REQUIRED),
  ),
  /** The person is the accepted buyer, though the app may know them by another name. */
  isBuyers: yesNo,
  happenedOn: day.required(CHOOSE_A_DATE),
});
export type PaperInput = InferType<typeof paperInput>;

export const isOnPaper = (kind: RecordKind): boolean => PAPER_KINDS.some((paper) => paper === kind);

/** "Mar 7, 2027 · 1:30 PM" */
export function describeWhen(
  { happenedOn, happenedAt }: DisclosureRecord,
  timeZone: string,
): string {
  return dotted(dateInWords(happenedOn), happenedAt && formatTime(happenedAt, timeZone));
}
