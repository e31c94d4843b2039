// Which entries in an item's record count for the accepted buyers.
import type { RecordKind } from '@open-house/contract/compliance/record';
import type { GuardedClosing } from '../closings/guarded-closing';
import { foldText } from '../contacts/search-keys';

export const ON_PAPER_BY_NAME: RecordKind[] = ['delivered_on_paper', 'signed_on_paper', 'declined'];

/** A visitor's acknowledgement settles nothing. */
export const SIGNATURES: RecordKind[] = ['acknowledged_by_buyer', 'signed_on_paper'];

export interface Entry {
  kind: RecordKind;
  person: string | null;
  partyId: number | null;
  isBuyers: boolean;
}

function names({ kind, person }: Entry, name: string): boolean {
  const words = foldText(person ?? '').split(' ');
  return (
    ON_PAPER_BY_NAME.includes(kind) &&
    foldText(name)
      .split(' ')
      .every((word) => words.includes(word))
  );
}

/** Visitors are handed the same forms, so paper is a buyer's only by their name or the agent's word. */
export function isBuyersPaper(entry: Entry, closing: GuardedClosing): boolean {
  const known = [closing.buyerOnOffer, ...closing.buyers.map(({ name }) => name)];
  return entry.isBuyers || known.some((name) => name && names(entry, name));
}

export function entriesThatCount(entries: Entry[], closing: GuardedClosing | undefined): Entry[] {
  return entries.filter(
    (entry) => !closing || !ON_PAPER_BY_NAME.includes(entry.kind) || isBuyersPaper(entry, closing),
  );
}

/** Takes the entries that count. Of several buyers, each must have signed by name. */
export function isSignedByAll(entries: Entry[], buyers: GuardedClosing['buyers']): boolean {
  const signatures = entries.filter(({ kind }) => SIGNATURES.includes(kind));
  if (buyers.length <= 1) return signatures.length > 0;
  return buyers.every(({ partyId, name }) =>
    signatures.some((entry) => entry.partyId === partyId || names(entry, name)),
  );
}
