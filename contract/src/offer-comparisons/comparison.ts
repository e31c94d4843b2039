// Offers side by side, for the app, the seller's page and the PDF. It names no buyer.
import Big from 'big.js';
import { formatMoney } from '../core/money';
import { formatCost, LINES } from '../net-sheets/net-sheet';
import { describeTerms } from '../offers/describe';
import type { Offer } from '../offers/offer';
import { isInPlay } from '../offers/status';

export const IN_HOUSE = "This buyer's agent also works, or has worked, on the selling side.";

export interface ComparisonRow {
  label: string;
  /** One for each offer. */
  cells: string[];
  differs: boolean;
}

export function describeReach({ escalation, escalationCap }: Offer): string | null {
  if (!escalation || !escalationCap) return null;
  const { reaches, netIfReached, netAtCap, meetsAnother } = escalation;
  const now = `${formatMoney(reaches)} now, netting ${formatMoney(netIfReached)}.`;
  if (reaches === escalationCap) return `${now} That is its cap.`;
  const contest = meetsAnother ? ' Another clause could push it higher.' : '';
  return `${now}${contest} At its cap it nets ${formatMoney(netAtCap)}.`;
}

type Words = Record<string, string | null | undefined>;

/** Leaves out what no offer states. */
function rowsOf(columns: Words[], blank: string): ComparisonRow[] {
  return Object.keys(columns[0] ?? {}).flatMap((label) => {
    const stated = columns.map((column) => column[label]);
    return stated.some(Boolean)
      ? { label, cells: stated.map((words) => words ?? blank), differs: new Set(stated).size > 1 }
      : [];
  });
}

const moneyOf = (offer: Offer): Words => ({
  Price: formatMoney(offer.price),
  ...Object.fromEntries(
    offer.lines.map(({ name, amount }) => [
      LINES[name],
      amount === '0' ? null : formatCost(amount),
    ]),
  ),
});

const reachOf = ({ escalation }: Offer): Words => ({
  'Escalation could reach':
    escalation && formatMoney(escalation.reaches) + (escalation.meetsAnother ? ' or more' : ''),
  'Net if it does': escalation && formatMoney(escalation.netIfReached),
  'Net at its cap': escalation && formatMoney(escalation.netAtCap),
});

/** Less those that the money already shows, unless an overwritten line could hide what was asked. */
function otherTermsOf(offers: Offer[]): Words[] {
  const isOverwritten = offers.some(({ lines }) => lines.some(({ figure }) => figure));
  const shown = isOverwritten ? {} : { credits: null, buyerAgentPay: null };
  return offers.map((offer) => ({
    ...describeTerms({ ...offer, ...shown }, offer.listing.timeZone),
    Price: null,
  }));
}

export function compareOffers(offers: Offer[]): ComparisonRow[] {
  const agency = offers.map(({ isInHouse }) => ({
    "Buyer's agent is on the selling side too": isInHouse ? 'Yes' : null,
  }));
  return [
    ...rowsOf(offers.map(moneyOf), 'None'),
    ...rowsOf(offers.map(reachOf), '–'),
    ...rowsOf(otherTermsOf(offers), 'Not stated'),
    ...rowsOf(agency, 'No'),
  ];
}

/** The one offer in play that leaves the seller more than each of the others in play. */
export function highestNet(offers: Offer[]): Offer | undefined {
  const [best, next] = offers
    .filter(isInPlay)
    .sort((a, b) => new Big(b.netToSeller).cmp(a.netToSeller));
  return best && next && best.netToSeller !== next.netToSeller ? best : undefined;
}

/** All of them, since none may be hidden from the seller. */
export function groupOffers(offers: Offer[]): { title: string; offers: Offer[] }[] {
  return [
    { title: 'Offers in play', offers: offers.filter(isInPlay) },
    { title: 'No longer open', offers: offers.filter((offer) => !isInPlay(offer)) },
  ].filter((group) => group.offers.length > 0);
}
