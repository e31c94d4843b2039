import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { listingBrief } from '../listings/listing';
import { disclosureDocument } from './document';
import { FACT_QUESTIONS } from './facts';
import { BASES, DUTIES, STAGES, type Rule } from './rule';

export const MAX_ADDED_ITEMS = 100;

export const TOO_MANY_ITEMS = refusal(
  409,
  'too_many_items',
  `A listing holds at most ${MAX_ADDED_ITEMS} items of your own.`,
);
export const ITEM_MUST_STAY = refusal(
  409,
  'item_must_stay',
  'This item stays in the record. Mark it not applicable instead.',
);
export const TITLE_MUST_STAY = refusal(
  409,
  'title_must_stay',
  'The record says what was delivered or signed under this title, so it stays.',
);

export const NOT_REVIEWED =
  'No lawyer has reviewed this list, and it may be incomplete. Check it with your broker.';

export const ITEM_STATUSES = {
  not_delivered: 'Not delivered',
  not_posted: 'Not posted',
  with_visitors: 'Delivered to visitors',
  in_packet: 'Sent in a packet',
  awaiting: 'Awaiting acknowledgement',
  acknowledged: 'Acknowledged',
  declined: 'Declined to sign',
  posted: 'Posted',
  sent_by_lender: 'Sent by the lender',
  not_applicable: 'Not applicable',
  no_longer_listed: 'No longer applies',
};
export type ItemStatus = keyof typeof ITEM_STATUSES;

const complianceItem = object({
  id: reply.text,
  listingId: reply.text,
  title: reply.text,
  stage: reply.oneOf(valuesOf(STAGES)),
  duty: reply.oneOf(DUTIES),
  /** Null for an item that the agent added. */
  rule: object({
    basis: reply.oneOf(valuesOf(BASES)),
    onlyIf: reply.text.optional(),
    isPaperOnly: reply.flag.optional(),
    note: reply.text.optional(),
    citation: reply.text.optional(),
    source: reply.text.optional(),
    unconfirmed: reply.text.optional(),
  }).nullable(),
  status: reply.oneOf(valuesOf(ITEM_STATUSES)),
  /** Of the attached PDF. */
  version: reply.numberOrNull,
  documentId: reply.textOrNull,
  delivered: reply.flag,
  /** The accepted buyer has this version in the app. */
  hasReachedBuyer: reply.flag,
  /** In alphabetical order, which says nothing of who acknowledged when. */
  acknowledgedBy: reply.list(reply.text),
  updatedAt: reply.text,
});
export type ComplianceItem = InferType<typeof complianceItem>;

export const itemDetail = complianceItem.shape({
  listing: listingBrief,
  /** Newest first. */
  documents: reply.list(disclosureDocument),
  hasAcceptedOffer: reply.flag,
  acceptedBuyerName: reply.textOrNull,
});
export type ItemDetail = InferType<typeof itemDetail>;

export const checklist = object({
  listing: listingBrief,
  items: reply.list(complianceItem),
  /** Off the list until one is marked applicable. */
  specialCases: reply.list(complianceItem),
  missingFacts: reply.list(reply.oneOf(valuesOf(FACT_QUESTIONS))),
  /** False where only the federal rules are known. */
  hasStateRules: reply.flag,
  acceptedBuyerName: reply.textOrNull,
});
export type Checklist = InferType<typeof checklist>;

export const isOutstanding = ({ status }: ComplianceItem): boolean =>
  ['not_delivered', 'not_posted', 'with_visitors', 'in_packet', 'awaiting'].includes(status);

/** It has a PDF for the accepted buyer to acknowledge, which they do not hold yet. */
export const isReadyForBuyer = (item: ComplianceItem): boolean =>
  item.duty === 'sign' && item.version !== null && isOutstanding(item) && !item.hasReachedBuyer;

export const isSetAside = ({ status }: ComplianceItem): boolean =>
  status === 'not_applicable' || status === 'no_longer_listed';

/** What an item rests on, in a line. */
export function describeBasis({ rule }: ComplianceItem): string {
  if (!rule) return 'Added by the agent';
  return rule.citation ?? 'Check with your broker';
}

/** How firm a rule is, and where it was read. */
export function describeSource({ basis, source }: Pick<Rule, 'basis' | 'source'>): string {
  return source ? `${BASES[basis]}, read at ${source}` : BASES[basis];
}

/** "3 of 11 outstanding". It counts, and never judges the closing. */
export function describeProgress(items: ComplianceItem[]): string {
  const outstanding = items.filter(isOutstanding).length;
  const listed = items.filter((item) => !isSetAside(item)).length;
  return outstanding > 0
    ? `${outstanding} of ${listed} outstanding`
    : 'Nothing on this list is outstanding';
}

/** By when they are due, with those that do not apply last. */
export function groupItems(items: ComplianceItem[]): { title: string; items: ComplianceItem[] }[] {
  const byStage = valuesOf(STAGES).map((stage) => ({
    title: STAGES[stage],
    items: items.filter((item) => item.stage === stage && !isSetAside(item)),
  }));
  return [...byStage, { title: 'Set aside', items: items.filter(isSetAside) }].filter(
    (group) => group.items.length > 0,
  );
}
