import { links } from '@open-house/contract/core/links';
import { eventStatusAt } from '@open-house/contract/events/event';
import { standingCodesApi } from '@open-house/contract/standing-codes/endpoints';
import { expect } from 'vitest';
import { byId, comingEvents, has, verifiedAgents, where } from '../../../test/simulation/facts';
import { browserOf } from '../door/browser.test-data';

export const commands = {
  async switchFor(town) {
    const hosted = { type: 'open_house', hostId: verifiedAgents(town.rows) };
    const { id: eventId, hostId } = town.pick(where(comingEvents(town), hosted));
    await town.as(hostId)(town.pick([standingCodesApi.mine, standingCodesApi.replace]));
    await town.as(hostId)(standingCodesApi.switchFor, {
      eventId,
      isOn: town.pick([true, true, false]),
    });
  },

  async scan({ rows, now, pick, server }) {
    const { agentId, token } = pick(rows.standingCodes);
    const { url, html } = await browserOf(server).open(links.standingCode(token));
    const mayOpen = (event) =>
      event.hostId === agentId &&
      eventStatusAt(event, now) === 'live' &&
      byId(rows.listings, event.listingId).isPublic &&
      has(rows.standingDoors, { agentId, eventId: event.id });
    const opened = rows.events.filter(({ qrToken }) => (url + html).includes(qrToken));
    expect(opened.filter((event) => !mayOpen(event))).toEqual([]);
  },
};
