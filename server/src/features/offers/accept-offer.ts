import { closingDates } from '@open-house/contract/closings/closing';
import { usualClosingDay, type OfferDates } from '@open-house/contract/closings/usual-steps';
import { addDays, daysBetween, earlierOf, laterOf, type Day } from '@open-house/contract/core/days';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import { dayOf } from '@open-house/contract/core/time';
import type { offersApi } from '@open-house/contract/offers/endpoints';
import { OFFER_CHANGED, OFFER_EXPIRED } from '@open-house/contract/offers/offer';
import { statusAt, UNDECIDED } from '@open-house/contract/offers/status';
import { depositsOf, type Terms } from '@open-house/contract/offers/terms';
import { validate } from '../../http/read-request';
import { clientIdsOf } from '../agents/profiles';
import { startClosing, type AcceptedTerms } from '../closings/start-closing';
import { todayAt } from '../listings/today-at';
import { partOf } from '../parties/parties';
import { readSellingSide } from '../parties/selling-side';
import type { OfferRequest } from './access';
import { bargained, notePresented, requireOpen } from './answers';
import { SENDERS_PHONE } from './read-offers';
import { lockOffers, setStatus } from './record';
import { requireLawful } from './take-offer';

type Accepting = OfferRequest & { input: Input<typeof offersApi.accept> };

/** It may have been signed in time and recorded late, but then the agent must give the day. */
function requireInTime({ now, offer, listing, input: { acceptedOn } }: Accepting): void {
  const { expiresAt } = offer.terms;
  if (!expiresAt || statusAt(offer.status, expiresAt, now) !== 'expired') return;
  if (!acceptedOn || acceptedOn > dayOf(expiresAt, listing.timeZone)) refuse(OFFER_EXPIRED);
}

/** A date that passed while the offer waited, as a backup's may, moves on by the days of the wait. */
function caughtUp({ offer, listing }: Accepting, acceptedOn: Day, day: Day): Day {
  const waited = daysBetween(dayOf(offer.revisedAt, listing.timeZone), acceptedOn);
  return day < acceptedOn ? laterOf(acceptedOn, addDays(day, waited)) : day;
}

function datesOf(terms: Terms, acceptedOn: Day, place: (day: Day) => Day): OfferDates {
  const contingency = (by: Day | null, isWaived?: boolean | null): Day | null | undefined => {
    if (by) return place(by);
    return isWaived ? null : undefined;
  };
  return {
    deposits: depositsOf(terms).map(({ amount, due }) => ({
      amount,
      due: place(due ?? acceptedOn),
    })),
    contingencies: {
      inspection: contingency(terms.inspectionBy, terms.waivesInspection),
      mortgage: contingency(terms.mortgageBy, terms.waivesMortgage),
      appraisal: contingency(terms.appraisalBy, terms.waivesAppraisal),
      homeSale: contingency(terms.homeSaleBy),
    },
  };
}

/** The buyer's account joins only while the sender still acts for them, from outside the selling side. */
async function buyingSideOf(
  context: Accepting,
): Promise<Pick<AcceptedTerms, 'buyerIds' | 'buyersAgentId' | 'outsideAgent'>> {
  const { db, offer, listing } = context;
  const { senderId, buyerId, agentName, sendTo } = offer;
  const { phone } = await db
    .selectFrom('offers')
    .select(SENDERS_PHONE.as('phone'))
    .where('id', '=', offer.id)
    .executeTakeFirstOrThrow();
  if (!senderId || phone === null)
    return { outsideAgent: agentName && offer.road !== 'app' ? { name: agentName, sendTo } : null };
  const sellingSide = await readSellingSide(context, listing.id);
  const clientIds = sellingSide.includes(senderId) ? [] : await clientIdsOf(context, senderId);
  return {
    buyersAgentId: partOf(listing, { id: senderId }, 'coordinate') ? null : senderId,
    buyerIds: clientIds.filter((id) => id === buyerId && !sellingSide.includes(id)),
  };
}

export async function acceptOffer(context: Accepting): Promise<{ closingId: string }> {
  const { offer, listing, input } = context;
  if (offer.version !== input.version) refuse(OFFER_CHANGED);
  if (offer.closingId) return { closingId: offer.closingId };
  requireOpen(offer);
  requireLawful(listing, offer.terms);
  requireInTime(context);

  const acceptedOn = input.acceptedOn ?? todayAt(context, listing);
  const offeredDay = offer.terms.closingOn ?? usualClosingDay(listing.state, acceptedOn);
  const closingOn = input.closingOn ?? caughtUp(context, acceptedOn, offeredDay);
  const terms = { ...bargained(offer.terms, input), closingOn };
  const { id: closingId } = await startClosing(context, listing.id, {
    ...validate(closingDates, { acceptedOn, closingOn }),
    ...datesOf(terms, acceptedOn, (day) =>
      earlierOf(caughtUp(context, acceptedOn, day), closingOn),
    ),
    ...(await buyingSideOf(context)),
    price: terms.price,
    buyerName: offer.buyerName,
    financed: terms.financing !== 'cash',
  });

  await notePresented(context);
  await setStatus(
    { ...context, isSideEffect: true },
    { status: 'accepted', terms, closingId },
    { terms },
  );
  for (const other of await lockOffers(context, [listing.id], UNDECIDED))
    await setStatus({ ...context, offer: other, isSideEffect: true }, { status: 'declined' });
  return { closingId };
}
