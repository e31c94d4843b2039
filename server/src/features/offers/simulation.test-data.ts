import { DAY, later } from '@open-house/contract/core/time';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { OPEN } from '@open-house/contract/offers/status';
import {
  asParty,
  byId,
  changed,
  has,
  homes,
  knowsOfStep,
  removed,
  verifiedAgents,
  where,
  whoHas,
} from '../../../test/simulation/facts';

const byListingAgent = (endpoint, inputOf) => (town) => {
  const offer = town.pick(where(town.rows.offers, { status: OPEN }));
  return asParty(
    town,
    offer.listingId,
    'manage',
  )(endpoint, { offerId: offer.id, ...inputOf(town, offer) });
};

const bySender = (endpoint, inputOf) => (town) => {
  const offer = town.pick(where(town.rows.offers, { senderId: verifiedAgents(town.rows) }));
  return town.as(offer.senderId)(endpoint, { offerId: offer.id, ...inputOf?.(town, offer) });
};

export const commands = {
  send: ({ rows, now, pick, as, newText }) =>
    as(pick(verifiedAgents(rows)))(offersApi.send, {
      listingId: pick(homes(rows, 'active', 'under_offer')).id,
      buyerName: newText('Bidder'),
      price: pick(['490000', '510000']),
      expiresAt: pick([null, later(now, DAY)]),
    }),
  revise: bySender(offersApi.revise, ({ pick }, { buyerName }) => ({
    buyerName,
    price: pick(['520000', '530000']),
  })),
  withdraw: bySender(offersApi.withdraw),
  answer: byListingAgent(offersApi.answer, ({ pick }) => ({
    status: pick(['presented', 'backup', 'declined']),
  })),
  counter: byListingAgent(offersApi.counter, () => ({ price: '540000' })),
  accept: byListingAgent(offersApi.accept, (_, { version }) => ({ version })),
};

export const weights = { send: 3, revise: 1, withdraw: 1, answer: 1, counter: 1, accept: 1 };

export const invariants = {
  'an offer lasts as long as its home': (town) =>
    removed(town, 'offers').filter(({ listingId }) => byId(town.rows.listings, listingId)),

  'every seller hears of each new offer': (town) =>
    changed(town, 'offers').filter(
      ({ was, listingId }) =>
        !was &&
        whoHas(town.rows, listingId, 'sell').some((id) => !knowsOfStep(town, id, listingId)),
    ),

  'only a home on the market has an open offer': ({ rows }) =>
    where(rows.offers, { status: OPEN }).filter(
      ({ listingId }) => !has(rows.listings, { id: listingId, status: ['active', 'under_offer'] }),
    ),

  'an accepted offer has a closing that has not fallen through': ({ rows }) =>
    where(rows.offers, { status: 'accepted' }).filter(
      ({ closingId }) => !has(rows.closings, { id: closingId, status: ['open', 'closed'] }),
    ),
};

/** Who reads an offer by link. Its page is also the reply to the form that made it. */
export const holdersOf = ({ before, step }, offerId) =>
  byId(before.offers, offerId) ? [offerId] : step.callers;

// A closing shows its buyer's name to more people.
export const secrets = (town) =>
  town.rows.offers
    .filter(({ id }) => !has(town.rows.offerEntries, { offerId: id, kind: 'accepted' }))
    .map(({ id: offerId, listingId, road, senderId, buyerName }) => ({
      text: buyerName,
      readers: [
        senderId,
        ...(road === 'link' ? holdersOf(town, offerId) : []),
        ...whoHas(town.rows, listingId, 'follow'),
      ],
      params: { offerId, listingId },
    }));
