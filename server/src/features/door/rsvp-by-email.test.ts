import { randomUUID } from 'node:crypto';
import { links } from '@open-house/contract/core/links';
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { eventTimer } from '../events/timer';
import { inboxOf } from '../guest-emails/inbox.test-data';
import { browserOf } from './browser.test-data';

const { server, cast } = useTestServer();

let agent, listing, event;
beforeEach(async () => {
  agent = await cast.agent();
  listing = await cast.listing(agent);
  event = await cast.event(agent, listing, { start: later(server.clock.now(), DAY), capacity: 1 });
});

const open = (url) => browserOf(server).open(url);
const rsvpCount = async ({ id } = event) =>
  (await agent.call(eventsApi.get, { eventId: id })).rsvpCount;

async function ask(url = links.invitation(event.id), eventId = event.id) {
  const email = `${randomUUID()}@example.test`;
  const { html } = await (await open(url)).submit({ form: 'rsvp', eventId, email });
  expect(html).toContain('Check your email');
  const page = await open((await inboxOf(server, email))[0].pageUrl);
  return {
    confirm: () => page.submit({ form: 'confirm' }),
    cancel: () => page.submit({ form: 'cancel' }),
    news: async () => (await inboxOf(server, email)).slice(1).map(({ subject }) => subject),
  };
}

test('a place is held only from the confirmation, once, and can be given back and taken again', async () => {
  const guest = await ask();
  expect(await rsvpCount()).toBe(0);
  await guest.confirm();
  expect((await guest.confirm()).html).toContain('Your place is held');
  expect(await rsvpCount()).toBe(1);
  await guest.cancel();
  expect(await rsvpCount()).toBe(0);
  await guest.confirm();
  expect(await rsvpCount()).toBe(1);
});

test('of two who confirm the last place at once, one keeps it and one is told that it is full', async () => {
  const guests = [await ask(), await ask()];
  const pages = await Promise.all(guests.map((guest) => guest.confirm()));
  expect(pages.filter(({ html }) => html.includes('RSVPs are full'))).toHaveLength(1);
  server.clock.advance(12 * HOUR);
  await server.runJobs();
  expect(await rsvpCount()).toBe(1);
  expect((await open(links.invitation(event.id))).html).not.toContain('<form');
});

test('only one who confirmed hears of a move, is reminded, and hears of a cancellation', async () => {
  const [going, silent] = [await ask(), await ask()];
  await going.confirm();
  const [eventId, start] = [event.id, later(event.start, HOUR)];
  await agent.call(eventsApi.update, { eventId, start, end: event.end });
  await server.runJobs();
  server.clock.set(later(start, -HOUR));
  await server.runJob(eventTimer);
  await server.runJobs();
  await agent.call(eventsApi.cancel, { eventId });
  expect(await going.news()).toEqual([
    'Open house has a new time',
    'Open house coming up',
    'Open house cancelled',
  ]);
  expect(await silent.news()).toEqual([]);
  expect((await silent.confirm()).html).toContain('This event was cancelled.');
});

test('two days are planned in one go: both or neither, and once however often it is sent', async () => {
  const home = await cast.listing(agent, { address: '9 Oak Lane' });
  const day = (days) => ({
    start: later(event.start, days * DAY),
    end: later(event.end, days * DAY),
  });
  const hostId = (await cast.coAgent(agent, home)).id;
  const plan = { id: randomUUID(), ...day(1), capacity: 20, hostId };
  await expect(cast.event(agent, home, { ...plan, secondDay: day(1) })).rejects.toMatchObject({
    fields: { 'secondDay.start': 'Start the second day after the first has ended.' },
  });
  for (let tries = 0; tries < 2; tries += 1)
    await cast.event(agent, home, { ...plan, secondDay: day(2) });
  expect((await agent.call(eventsApi.ofListing, { listingId: home.id })).items).toMatchObject([
    { ...day(1), capacity: 20, hostId },
    { ...day(2), capacity: 20, hostId },
  ]);
});

test('one link offers both days, then the one that is left, then the home', async () => {
  const sunday = await cast.event(agent, listing, { start: later(event.start, DAY) });
  await cast.event(agent, listing, { start: later(event.start, 2 * DAY), type: 'private' });
  const url = links.openHouses(listing.id);
  const daysOffered = async () => (await open(url)).html.match(/(?<=name="eventId" value=")[^"]+/g);
  expect(await daysOffered()).toEqual([event.id, sunday.id]);
  await (await ask(url, sunday.id)).confirm();
  expect([await rsvpCount(), await rsvpCount(sunday)]).toEqual([0, 1]);

  server.clock.set(later(event.end, HOUR));
  expect(await daysOffered()).toEqual([sunday.id]);
  expect((await open(links.invitation(event.id))).html).toContain(`href="${url}"`);
  server.clock.set(later(sunday.end, HOUR));
  expect((await open(url)).url).toBe(links.sharedListing(listing.id));
});
