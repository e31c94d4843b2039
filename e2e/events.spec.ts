import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import {
  expect,
  expectAccessible,
  follow,
  outgoingLinks,
  sees,
  tap,
  test,
  type,
} from './support/fixtures';
import { download, qrCodeOn } from './support/steps';

const NEXT_YEAR = new Date().getFullYear() + 1;

test('acceptance 2: a pending agent who tries to publish an event sees "Verification required", and nothing is saved', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const listing = await cast.listing(agent);
  await cast.setAgentStatus(agent, 'pending');

  const page = await open(agent);
  await sees(page, 'Verification pending');
  await expectAccessible(page);
  await tap(page, 'New event');
  await sees(page, 'Verification required');
  await page.goto(`/listings/${listing.id}/new-event`);
  await sees(page, 'Verification required');
  await expect(page.getByRole('button', { name: 'Publish' })).toHaveCount(0);
  await expect(cast.event(agent, listing)).rejects.toThrow('Verification required');

  await cast.setAgentStatus(agent, 'verified');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
  expect((await agent.call(eventsApi.ofListing, { listingId: listing.id })).items).toEqual([]);

  await agent.call(listingsApi.update, { listingId: listing.id, status: 'withdrawn' });
  await sees(page, 'This home is not on the market.');
});

test('an open house is published, fills up, moves and is cancelled, and each side sees it happen', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const { id: listingId } = await cast.listing(agent);
  const host = await open(agent, `/listings/${listingId}/new-event`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await type(host, 'Starts', `${NEXT_YEAR}-06-05T11:00`);
  await expect(host.getByLabel('Ends', { exact: true })).toHaveValue(`${NEXT_YEAR}-06-05T13:00`);
  await type(host, 'Ends', `${NEXT_YEAR}-06-05T10:00`);
  await tap(host, 'Publish');
  await sees(host, 'End time must be after start time.');
  await expectAccessible(host);
  await type(host, 'Ends', `${NEXT_YEAR}-06-05T12:30`);
  await type(host, 'Capacity (optional)', '1');
  await tap(host, 'Publish');

  await tap(host, 'Share invitation');
  const [event] = (await agent.call(eventsApi.ofListing, { listingId })).items;
  expect(event.start).toBe(`${NEXT_YEAR}-06-05T15:00:00.000Z`);
  await sees(host, 'Copied.');
  expect(await host.evaluate(() => navigator.clipboard.readText())).toMatch(
    new RegExp(`/invitation/${event.id}$`),
  );

  const phone = await open(await cast.buyer(), `/events/${event.id}`);
  await sees(phone, '1 spot left');
  await tap(phone, 'RSVP');
  await sees(host, '1 of 1 RSVP');
  await tap(phone, 'Cancel RSVP');
  await sees(host, '0 of 1 RSVP');
  await tap(phone, 'RSVP');
  await sees(phone, "You're going");
  await sees(await open(null, `/events/${event.id}`), 'RSVPs are full.');

  await tap(phone, 'Directions');
  expect((await outgoingLinks(phone))[0]).toContain('destination=12%20Elm%20Street%2C%20Cambridge');
  expect(String((await download(phone, 'Add to calendar')).bytes)).toContain(
    `DTSTART:${NEXT_YEAR}0605T150000Z`,
  );

  await follow(host, 'Move or cancel');
  await type(host, 'Starts', `${NEXT_YEAR}-06-06T14:00`);
  await tap(host, 'Save changes');
  await expect(phone.getByRole('article')).toContainText(`Jun 6, ${NEXT_YEAR} · 2–3:30 PM`);
  await follow(host, 'Move or cancel');
  await agent.call(eventsApi.update, { eventId: event.id, start: event.start, end: event.end });
  await expect(host.getByLabel('Starts', { exact: true })).toHaveValue(`${NEXT_YEAR}-06-05T11:00`);
  await tap(host, 'Cancel event');
  await tap(host, 'Cancel the event');
  await expect(phone.getByRole('article')).toContainText('Cancelled');
});

test('three taps lead from Today to a live QR code, and an event can end or start early', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const listing = await cast.listing(agent);
  const host = await open(agent);
  await tap(host, 'New event');
  await follow(host, listing.address);
  await tap(host, 'Start now');
  await expect(qrCodeOn(host)).toBeVisible();

  const [{ id: eventId }] = (await agent.call(eventsApi.hosting)).items;
  await host.goto(`/events/${eventId}/edit`);
  await tap(host, 'End now');
  await tap(host, 'End the event');
  await sees(host, 'Check-in closes in 30 minutes.');
  expect(Date.parse((await agent.call(eventsApi.get, { eventId })).end)).toBeLessThan(Date.now());

  const start = later(new Date().toISOString(), 20 * MINUTE);
  await cast.event(agent, await cast.listing(agent, { address: '9 Oak Lane' }), { start });
  const next = host.getByRole('article', { name: '9 Oak Lane' });
  await tap(next, 'Start now');
  await expect(next).toContainText('Live');
});

test("with no signal, Today keeps its events and they go live by the phone's clock", async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const start = later(new Date().toISOString(), DAY + HOUR);
  await cast.event(agent, await cast.listing(agent), { start });
  const host = await open(agent);
  await sees(host, 'Next 7 days');
  await expect
    .poll(() => host.evaluate(() => JSON.stringify(localStorage)))
    .toContain('hosted-events');

  await host.route('**/api/**', (route) => route.abort());
  await host.clock.setSystemTime(later(start, MINUTE));
  await host.reload();
  await expect(host.getByRole('article', { name: '12 Elm Street' })).toContainText('Live');
  await tap(host, 'Open console');
  await expect(qrCodeOn(host)).toBeVisible();
});

test("a buyer who RSVP'd opens on check-in while the event is live, until they are in", async ({
  cast,
  open,
}) => {
  const { listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  const phone = await open(buyer, '/', {
    geolocation: { latitude: listing.lat, longitude: listing.lng },
  });
  const prompt = phone.getByRole('article', { name: `Check in at ${listing.address}` });
  await tap(prompt, "I'm here");
  await tap(phone, 'Check in anonymously');
  await tap(phone, 'Later');
  await tap(phone, 'Search', 'tab');
  await expect(prompt).toHaveCount(0);
});
