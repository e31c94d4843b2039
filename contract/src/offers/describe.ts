import { dayInWords, type Day } from '../core/days';
import { formatMoney } from '../core/money';
import { formatMoment } from '../core/time';
import { dotted } from '../core/words';
import { ENTRY_KINDS, type OfferEntry, type SentOffer } from './offer';
import { depositsOf, FINANCING, type Terms } from './terms';

function contingency(by: Day | null, isWaived?: boolean | null): string | null {
  return isWaived ? 'Waived' : by && `By ${dayInWords(by)}`;
}

/** By label. Null for what the offer does not state. */
export function describeTerms(offer: Terms, timeZone: string): Record<string, string | null> {
  const { financing, loanAmount, escalationStep, escalationCap } = offer;
  const deposits = depositsOf(offer).map(
    ({ amount, due }) => formatMoney(amount) + (due ? ` by ${dayInWords(due)}` : ''),
  );
  const loan = [financing && FINANCING[financing], loanAmount && `${formatMoney(loanAmount)} loan`];
  return {
    Price: formatMoney(offer.price),
    Escalation:
      escalationStep &&
      escalationCap &&
      `${formatMoney(escalationStep)} over, up to ${formatMoney(escalationCap)}`,
    Deposits: deposits.join(', then ') || null,
    Financing: loan.filter(Boolean).join(', ') || null,
    Inspection: contingency(offer.inspectionBy, offer.waivesInspection),
    'Mortgage contingency': contingency(offer.mortgageBy, offer.waivesMortgage),
    'Appraisal contingency': contingency(offer.appraisalBy, offer.waivesAppraisal),
    "Sale of the buyer's home": contingency(offer.homeSaleBy),
    'Credits asked': offer.credits,
    "Buyer's agent's pay asked": offer.buyerAgentPay,
    Closing: offer.closingOn && dayInWords(offer.closingOn),
    Expires: offer.expiresAt && formatMoment(offer.expiresAt, timeZone),
  };
}

export const statedTerms = (offer: SentOffer): [label: string, words: string][] =>
  Object.entries({
    Buyer: offer.buyerName,
    ...describeTerms(offer, offer.listing.timeZone),
  }).flatMap(([label, words]) => (words ? [[label, words]] : []));

/** "Price: $510,000 (was $500,000)" */
function describeChanges(before: Terms, after: Terms, timeZone: string): string[] {
  const was = describeTerms(before, timeZone);
  return Object.entries(describeTerms(after, timeZone))
    .filter(([label, words]) => words !== was[label])
    .map(
      ([label, words]) => `${label}: ${words ?? 'none'}${was[label] ? ` (was ${was[label]})` : ''}`,
    );
}

export interface DescribedEntry {
  kind: OfferEntry['kind'];
  title: string;
  when: string;
  lines: string[];
}

const SENDERS_OWN: OfferEntry['kind'][] = [
  'received',
  'revised',
  'withdrawn',
  'attached',
  'detached',
];

/** Newest first. */
export function describeHistory({ history, listing: { timeZone } }: SentOffer): DescribedEntry[] {
  let latest: Terms | null = null;
  const described = history.map(({ kind, at, actor, terms, note }) => {
    const changes = latest && terms ? describeChanges(latest, terms, timeZone) : [];
    if (terms && kind !== 'countered') latest = terms;
    const isOnBehalf = actor === 'listing_agent' && SENDERS_OWN.includes(kind);
    return {
      kind,
      title: ENTRY_KINDS[kind],
      when: dotted(formatMoment(at, timeZone), isOnBehalf && 'entered by the listing agent'),
      lines: note ? [...changes, note] : changes,
    };
  });
  return described.reverse();
}

/** The counter or the request for best and final that waits for the sender's answer. */
export function waitingRequest(offer: SentOffer): DescribedEntry | undefined {
  const isAsked = offer.status === 'countered' || offer.status === 'best_and_final';
  return describeHistory(offer).find(({ kind }) => isAsked && kind === offer.status);
}
