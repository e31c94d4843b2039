import type { Instant } from '../core/time';
import { isOnMarket, type ListingBrief } from '../listings/listing';

/** A sender reads these too, so none says whether there is another offer. */
export const OFFER_STATUSES = {
  received: 'Received',
  presented: 'Presented',
  countered: 'Countered',
  best_and_final: 'Best and final asked',
  backup: 'Backup',
  accepted: 'Accepted',
  declined: 'Not accepted',
  withdrawn: 'Withdrawn',
  fell_through: 'Fell through',
  off_market: 'Home off the market',
  expired: 'Expired',
};
export type OfferStatus = keyof typeof OFFER_STATUSES;

/** Expiry follows from the clock. */
export type StoredStatus = Exclude<OfferStatus, 'expired'>;

/** A counter or an agreement to be the backup takes the place of the offer's own expiry. */
export const EXPIRING: StoredStatus[] = ['received', 'presented', 'best_and_final'];
export const UNDECIDED: StoredStatus[] = [...EXPIRING, 'countered'];
export const OPEN: StoredStatus[] = [...UNDECIDED, 'backup'];

export function statusAt(
  status: StoredStatus,
  expiresAt: Instant | null,
  now: Instant,
): OfferStatus {
  return expiresAt && expiresAt <= now && EXPIRING.includes(status) ? 'expired' : status;
}

export const isOpen = ({ status }: { status: OfferStatus }): boolean =>
  OPEN.some((open) => open === status);

export const isInPlay = (offer: { status: OfferStatus }): boolean =>
  isOpen(offer) || offer.status === 'accepted';

export function toneOf(status: OfferStatus): 'positive' | 'warning' | 'neutral' {
  if (status === 'accepted' || status === 'backup') return 'positive';
  return status === 'countered' || status === 'best_and_final' ? 'warning' : 'neutral';
}

/** One that has ended too, which is how it enters a second round. */
export const mayRevise = (offer: { status: OfferStatus; listing: ListingBrief }): boolean =>
  offer.status !== 'accepted' && isOnMarket(offer.listing.status);
