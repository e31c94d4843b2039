import { HOUR, later } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { comingWeekendDays } from '@open-house/contract/events/days';
import { dayInWords } from '@open-house/contract/core/days';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { pdfOf } from '../server/src/files/pdf.test-data';
import { moveIn } from '../server/src/features/households/household.test-data';
import { onTheRoad } from '../server/src/features/tours/tour.test-data';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  outgoingLinks,
  sees,
  shown,
  tap,
  test,
  type,
} from './support/fixtures';
import { download, openInstalled, pickFiles } from './support/steps';

const BOSTON = 'America/New_York';
const IN_BOSTON = { timezoneId: BOSTON };
const [WEEKEND_DAY] = comingWeekendDays(new Date().toISOString(), BOSTON);
const at = (time) => fromWallClock(`${WEEKEND_DAY}T${time}`, BOSTON);
const stopAt = (page, name) => page.getByRole('article', { name });

async function shortlist(cast) {
  const [lister, agent] = await Promise.all([
    cast.agent(),
    cast.agent({ displayName: 'Robin Rep' }),
  ]);
  const buyer = await cast.buyer({ agentCode: agent.agentCode });
  const homes = await Promise.all([1, 2].map((step) => cast.listing(lister, onTheRoad(step))));
  for (const { id } of homes) await buyer.call(favoritesApi.add, { listingId: id });
  return { lister, agent, buyer, homes };
}

test('an agent plans a tour, records the agreement that it lacks, and sees it follow a refusal', async ({
  cast,
  open,
}) => {
  const { lister, agent, buyer } = await shortlist(cast);
  const page = await open(agent, '/agent', IN_BOSTON);
  await tap(page, 'Plan a tour');
  await follow(page, 'Bea Buyer');
  await tap(page, 'Choose homes');
  await tap(page, 'Add 1 Long Road');
  await tap(page, 'Add 2 Long Road');
  await follow(page, 'Any other address');
  await type(page, 'Street address', '5 Birch Road');
  await type(page, 'City or town', 'Somerville');
  await type(page, 'State', 'ma');
  await tap(page, 'Use this address');
  await tap(page, 'See the tour · 3 homes');
  await tap(page, 'Request 2 showings');
  await sees(stopAt(page, '1 Long Road'), /^Requested$/);
  await expectAccessible(page);

  await tap(page, 'Record one');
  await tap(page, 'Record an agreement');
  await choose(page, 'Kind', 'Touring only');
  await type(page, 'Last day', WEEKEND_DAY);
  await type(page, 'Percent', '2.5%');
  await tap(page, 'Save');
  const buffer = Buffer.from(await pdfOf('Signed').arrayBuffer());
  await pickFiles(page, 'Attach the signed PDF', {
    name: 'signed.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await sees(page, 'Open the signed PDF');
  await expectAccessible(page);
  await tap(page, 'Back');

  const [first, second] = (await lister.call(showingsApi.inbox, {})).items;
  await lister.call(showingsApi.confirm, { requestId: second.id, slot: second.slots[0] });
  await lister.call(showingsApi.decline, { requestId: first.id, reason: 'Painters are in.' });
  await sees(stopAt(page, first.listing.address), 'Painters are in.');
  await sees(stopAt(page, second.listing.address), 'Confirmed');
  await expect(shown(page, 'No buyer agreement on')).toHaveCount(0);

  const phone = await open(buyer, '/buyer/account');
  await follow(phone, 'Buyer agreement');
  await sees(phone, '2.5% of the price');
  expect((await download(phone, 'Open the signed PDF')).bytes).toEqual(buffer);
});

test('on the day, the itinerary gives directions and takes votes and notes with no signal', async ({
  cast,
  open,
}) => {
  const { agent, buyer, homes } = await shortlist(cast);
  const partner = await cast.buyer({ displayName: 'Hollis Mate' });
  await moveIn(partner, buyer);
  const listingId = homes[0].id;
  await partner.call(favoritesApi.react, { listingId, reaction: 'dislike' });
  const { id: tourId } = await agent.call(toursApi.create, {
    buyerId: buyer.id,
    start: at('10:00'),
  });
  await agent.call(toursApi.addListing, { tourId, listingId });
  await agent.call(toursApi.addAddress, {
    tourId,
    address: '5 Birch Road',
    city: 'Lynn',
    state: 'MA',
  });
  await agent.call(toursApi.send, { tourId });

  const phone = await openInstalled(open, buyer, '/buyer/saved');
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .toContain('5 Birch Road');
  await phone.context().setOffline(true);
  await phone.clock.setSystemTime(at('10:01'));
  await phone.reload();
  await follow(phone, 'Tour with Robin Rep');
  await tap(phone, 'Directions to 1 Long Road');
  expect((await outgoingLinks(phone)).at(-1)).toContain('destination=1%20Long%20Road');

  await tap(stopAt(phone, '1 Long Road'), 'Like', 'checkbox');
  await tap(stopAt(phone, '5 Birch Road'), 'Add note');
  await type(phone, 'Note', 'Damp cellar.');
  await tap(phone, 'Save note');
  await sees(phone, '2 waiting to send');
  await phone.reload();
  await tap(phone, 'Side by side');
  for (const words of [/^Liked$/, 'Disliked', 'Damp cellar.'])
    await sees(phone.getByRole('table'), words);
  await expectAccessible(phone);

  await phone.context().setOffline(false);
  await expect
    .poll(async () => (await buyer.call(toursApi.get, { tourId })).stops)
    .toMatchObject([{ reaction: 'like' }, { note: 'Damp cellar.' }]);
  expect((await buyer.call(favoritesApi.thoughts, { listingId })).reaction).toBe('like');
});

test('a buyer plans their open houses, and is told which cannot fit', async ({ cast, open }) => {
  const { lister, buyer, homes } = await shortlist(cast);
  await cast.event(lister, homes[0], { start: at('13:00') });
  await cast.event(lister, homes[1], { start: at('08:00') });
  const page = await open(buyer, '/buyer/saved', IN_BOSTON);
  await tap(page, 'Plan my open houses');
  await choose(page, 'Coming weekends', dayInWords(WEEKEND_DAY));
  await tap(page, 'Make my plan');
  await sees(stopAt(page, '1 Long Road'), '1–1:20 PM');
  await sees(stopAt(page, '2 Long Road'), 'Open 8–10 AM, which leaves no time in your hours.');
  await expectAccessible(page);
});

test('the calendar warns of a clash as an agenda and as a week, and can be subscribed to', async ({
  cast,
  open,
}) => {
  const { lister, homes } = await shortlist(cast);
  await cast.event(lister, homes[0], { start: at('13:00') });
  await cast.event(lister, homes[1], { start: later(at('13:00'), HOUR) });
  const page = await open(lister, '/agent', IN_BOSTON);
  await tap(page, 'Calendar');
  await sees(page, 'You are also booked at 2 Long Road.');
  await expectAccessible(page);
  await page.setViewportSize({ width: 1440, height: 900 });
  await sees(page, 'Booked in two places');
  await expectAccessible(page);

  await follow(page, 'Subscribe');
  await tap(page, 'Make a private address');
  const url = await shown(page, /open-house\.ics$/).innerText();
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Open house: 1 Long Road');
});
