import { links } from '@open-house/contract/core/links';
import { byId, comingEvents, liveEvents, where } from '../../../test/simulation/facts';
import { browserOf } from '../door/browser.test-data';
import { mailedUrl, pagePurposeOf, STOP_EMAILS } from './mailed-links';

const newAddress = (town) => `guest-${town.newId()}@example.test`;
const open = ({ server }, url) => browserOf(server).open(url);

export const commands = {
  async leaveAtDoor(town) {
    const { id, qrToken } = town.pick(liveEvents(town));
    const page = await browserOf(town.server).checkIn({ checkInUrl: links.door(id, qrToken) });
    await page.submit({ form: 'mail', email: newAddress(town) });
  },

  async leaveWithRsvp(town) {
    const isPublic = ({ listingId }) => byId(town.rows.listings, listingId).isPublic;
    const { id } = town.pick(where(comingEvents(town), { type: 'open_house' }).filter(isPublic));
    await (
      await open(town, links.invitation(id))
    ).submit({ form: 'rsvp', eventId: id, email: newAddress(town) });
  },

  async confirm(town) {
    const email = town.pick(where(town.rows.guestEmails, { confirmedAt: null }));
    await (
      await open(town, mailedUrl(town.server, pagePurposeOf(email), email))
    ).submit({ form: 'confirm' });
  },

  async unsubscribe(town) {
    await (
      await open(town, mailedUrl(town.server, STOP_EMAILS, town.pick(town.rows.guestEmails)))
    ).submit({});
  },
};

export const weights = { confirm: 4, unsubscribe: 1 };

export const secrets = ({ rows }) =>
  rows.guestEmails
    .filter(({ address }) => address)
    .map(({ address, listingId, visitId, subjectId }) => ({
      text: address,
      readers: [],
      params: { listingId, eventId: byId(rows.visits, visitId)?.eventId ?? subjectId },
    }));
