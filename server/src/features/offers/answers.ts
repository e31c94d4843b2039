// Each is safe to repeat, since people try again when a reply is lost.
import { isDeepStrictEqual } from 'node:util';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { formatMoment, type Instant } from '@open-house/contract/core/time';
import type { Bargain, offersApi } from '@open-house/contract/offers/endpoints';
import {
  ALREADY_PAST,
  OFFER_ACCEPTED,
  OFFER_ENDED,
  OFFER_EXPIRED,
} from '@open-house/contract/offers/offer';
import { isOpen, OPEN, statusAt } from '@open-house/contract/offers/status';
import { termsOf, type Terms } from '@open-house/contract/offers/terms';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { lockListing } from '../listings/load-listing';
import type { OfferRequest } from './access';
import { lockOffers, setStatus } from './record';
import type { OfferRow } from './tables';
import { requireTakingOffers } from './take-offer';

type Taking<Name extends keyof typeof offersApi> = { input: Input<(typeof offersApi)[Name]> };

export function requireOpen(offer: OfferRow): void {
  if (!isOpen(offer)) refuse(offer.status === 'accepted' ? OFFER_ACCEPTED : OFFER_ENDED);
}

/** The seller cannot have answered an offer that was not presented. */
export async function notePresented({ db, now, offer, actor }: OfferRequest): Promise<void> {
  if (offer.status === 'received')
    await db
      .insertInto('offerEntries')
      .values({ offerId: offer.id, kind: 'presented', at: now, actor })
      .execute();
}

export const bargained = (terms: Terms, bargain: Bargain): Terms =>
  termsOf({ ...terms, ...bargain, price: bargain.price ?? terms.price });

async function askForAnswer(
  context: OfferRequest,
  request: Pick<OfferRow, 'counter'> & {
    status: 'countered' | 'best_and_final';
    dueAt: Instant | null;
  },
): Promise<void> {
  const { now, offer, listing } = context;
  const { status, counter, dueAt } = offer;
  if (isDeepStrictEqual(request, { status, counter, dueAt })) return;
  requireOpen(offer);
  if (request.dueAt && request.dueAt <= now) refuseField('dueAt', ALREADY_PAST);
  await notePresented(context);
  await setStatus(context, request, {
    terms: request.counter,
    note: request.dueAt && `Answer by ${formatMoment(request.dueAt, listing.timeZone)}`,
  });
}

export function counterOffer(context: OfferRequest & Taking<'counter'>): Promise<void> {
  const { offer, input } = context;
  return askForAnswer(context, {
    status: 'countered',
    counter: bargained(offer.terms, input),
    dueAt: input.dueAt ?? null,
  });
}

export async function askBestAndFinal(
  context: Context & ListingGrant & Taking<'askBestAndFinal'>,
): Promise<void> {
  const { offerIds, dueAt } = context.input;
  const listing = await lockListing(context, context.listing.id);
  const open = await lockOffers(context, [listing.id], OPEN);
  for (const offerId of new Set(offerIds)) {
    const offer = open.find(({ id }) => id === offerId) ?? refuse(OFFER_ENDED);
    if (statusAt('best_and_final', offer.terms.expiresAt, context.now) === 'expired')
      refuse(OFFER_EXPIRED);
    await askForAnswer(
      { ...context, offer, listing, actor: 'listing_agent' },
      { status: 'best_and_final', counter: null, dueAt },
    );
  }
}

export async function answerOffer(context: OfferRequest & Taking<'answer'>): Promise<void> {
  const { offer, listing } = context;
  const { status } = context.input;
  if (offer.status === status) return;
  // Backups are often agreed only after the others have been turned down.
  if (status === 'backup' && offer.status === 'declined') requireTakingOffers(listing);
  else requireOpen(offer);
  if (status !== 'presented') await notePresented(context);
  else if (offer.status !== 'received') return;
  await setStatus(context, { status });
}

export async function withdrawOffer(context: OfferRequest): Promise<void> {
  if (context.offer.status === 'withdrawn') return;
  requireOpen(context.offer);
  await setStatus(context, { status: 'withdrawn' });
}
