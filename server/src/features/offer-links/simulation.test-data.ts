import { links } from '@open-house/contract/core/links';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { offerLinksApi } from '@open-house/contract/offer-links/endpoints';
import { OPEN } from '@open-house/contract/offers/status';
import { browse } from '../../../test/simulation/browse';
import { asParty, byId, changed, has, homes, where, whoHas } from '../../../test/simulation/facts';
import { isRefused } from '../../../test/simulation/town';
import { OFFER_LINK } from '../offers/sender-link';
import { holdersOf } from '../offers/simulation.test-data';
import { derivedToken } from '../private-links/issue-link';
import { bookings, hasLink, openShowing } from '../showings/simulated.test-data';

export function setUp(town) {
  town.offerForms = [];
}

const byLink = (rows, facts) => where(rows.offers, { road: 'link', ...facts });
const tokenOf = ({ server }, { id }) => derivedToken(server, OFFER_LINK, id);
const openOffer = (town, offer, subpath = '') =>
  browse(town, offer.id, links.offer(tokenOf(town, offer)) + subpath);

const isForSale = (rows, { listingId }) => isOnMarket(byId(rows.listings, listingId).status);

function stillWorks({ rows, now }, { id }) {
  const { issuerId, listingId, revokedAt, expiresAt } = byId(rows.privateLinks, id) ?? {};
  return (
    !revokedAt &&
    expiresAt > now &&
    isForSale(rows, { listingId }) &&
    whoHas(rows, listingId, 'manage').includes(issuerId) &&
    has(rows.users, { id: issuerId, isSuspended: false }) &&
    !has(rows.agentProfiles, { userId: issuerId, status: 'rejected' })
  );
}

const fillIn = ({ pick, newId, newText }, form) =>
  form.submit({
    ticket: newId(),
    agentName: newText('Outsider'),
    sendTo: `${newId()}@example.test`,
    buyerName: newText('Bidder'),
    price: pick(['495000', '515000']),
  });

export const commands = {
  async share(town) {
    const { id: listingId } = town.pick(homes(town.rows, 'active', 'under_offer'));
    const agent = asParty(town, listingId, 'manage');
    const { id, url } = await agent(offerLinksApi.share, { listingId, recipient: 'Olga' });
    town.offerForms.push({ id, url, page: await browse(town, id, url) });
  },

  async send(town) {
    const { id, url } = town.pick(town.offerForms.filter((form) => stillWorks(town, form)));
    await fillIn(town, await browse(town, id, url));
  },

  /** From a page that was opened while it still worked. */
  async sendTooLate(town) {
    const { page } = town.pick(town.offerForms.filter((form) => !stillWorks(town, form)));
    await fillIn(town, page).catch((error) => isRefused(error) || Promise.reject(error));
  },

  async sendAfterShowing(town) {
    const { rows, pick } = town;
    const shown = where(bookings(rows), { kind: 'showing' }).filter(
      (request) => hasLink(rows, request) && isForSale(rows, request),
    );
    await fillIn(town, await openShowing(town, pick(shown), '/offer'));
  },

  open: (town) => openOffer(town, town.pick(byLink(town.rows))),

  async revise(town) {
    const { rows, pick } = town;
    const offer = pick(
      byLink(rows).filter((each) => each.status !== 'accepted' && isForSale(rows, each)),
    );
    const page = await openOffer(town, offer, '/revise');
    await page.submit({ buyerName: offer.buyerName, price: pick(['520000', '530000']) });
  },

  async withdraw(town) {
    const page = await openOffer(town, town.pick(byLink(town.rows, { status: OPEN })));
    await page.submit({ withdraw: 'true' });
  },
};

export const weights = { send: 3, sendAfterShowing: 3, sendTooLate: 1, revise: 1, withdraw: 1 };

export const invariants = {
  'a form whose link has ended takes no offer': (town) =>
    town.step.name === 'offer-links.sendTooLate' ? changed(town, 'offers') : [],

  "an agent by link is sent their offer's address, and again whenever someone else changes it": (
    town,
  ) =>
    where(changed(town, 'offers'), { road: 'link' }).filter(
      ({ was, ...offer }) =>
        was?.status !== offer.status &&
        !town.step.callers.includes(offer.id) &&
        !where(town.step.sent, { to: offer.sendTo }).some(({ text }) =>
          text.includes(tokenOf(town, offer)),
        ),
    ),
};

export const secrets = (town) =>
  byLink(town.rows).map((offer) => ({
    text: tokenOf(town, offer),
    readers: holdersOf(town, offer.id),
    params: { offerId: offer.id, listingId: offer.listingId },
  }));
