import { DAY, formatDay, later, MINUTE } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { comingDays } from '@open-house/contract/events/days';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { spanFrom } from '@open-house/contract/events/span';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  tap,
  test,
  type,
} from './support/fixtures';

const BOSTON = 'America/New_York';
const [, , , FIRST_DAY, SECOND_DAY] = comingDays(new Date().toISOString(), BOSTON, 5);

const timeChoice = (page, name) =>
  page.getByRole('group', { name: 'Time' }).getByRole('checkbox', { name, exact: true });

/** As a browser whose clock is in that year writes it. */
const dayName = (day) => formatDay(day, 'UTC').replace(/,\s2038$/, '');

async function pick(page, day, time) {
  await choose(page, 'Day', dayName(day));
  await timeChoice(page, time).click();
}

async function homeForSale(cast, facts) {
  const agent = await cast.agent();
  const listing = await cast.listing(agent, facts);
  return {
    agent,
    listing,
    listingId: listing.id,
    requestPath: `/listings/${listing.id}/request-showing`,
  };
}

test('acceptance 12: confirming the second of two slots makes a private event then, and the request shows confirmed', async ({
  cast,
  open,
}) => {
  const { agent, listingId } = await homeForSale(cast);
  const host = await open(agent, '/agent/requests');
  const phone = await open(
    await cast.buyer({ displayName: 'Priya Shah' }),
    `/listings/${listingId}`,
  );
  await tap(phone, 'Request showing');
  await pick(phone, FIRST_DAY, '10 AM');
  await pick(phone, SECOND_DAY, '2:30 PM');
  await type(phone, 'Note to the agent (optional)', 'We will bring a tape measure.');
  await tap(phone, 'Send request');
  await sees(phone, 'Waiting for the listing agent');

  await sees(host, 'Priya Shah');
  await follow(host, 'Priya Shah');
  await sees(host, 'We will bring a tape measure.');
  await choose(host, 'Requested times', `${formatDay(SECOND_DAY, 'UTC')} · 2:30 PM`);
  await tap(host, 'Confirm showing');

  for (const page of [host, phone]) {
    await sees(page, /^Confirmed$/);
    await expect(page.getByRole('article').first()).toContainText('2:30–3 PMPrivate showing');
  }
  expect((await agent.call(eventsApi.ofListing, { listingId })).items).toMatchObject([
    { type: 'private', ...spanFrom(fromWallClock(`${SECOND_DAY}T14:30`, BOSTON), 30 * MINUTE) },
  ]);
});

test("a buyer's agent asks for a client; the listing agent sees a clash and suggests another time", async ({
  cast,
  open,
}) => {
  const { agent } = await homeForSale(cast, { address: '6 Birch Road' });
  await cast.event(agent, await cast.listing(agent, { address: '9 Oak Lane' }), {
    start: fromWallClock(`${FIRST_DAY}T09:00`, BOSTON),
  });
  const daniel = await cast.agent({ displayName: 'Daniel Reyes' });
  await cast.buyer({ displayName: 'Omar Haddad', agentCode: daniel.agentCode });
  const phone = await open(daniel, '/agent/clients');
  await tap(phone, 'Find homes');
  await follow(phone, '6 Birch Road');
  await tap(phone, 'Request showing');
  await tap(phone, 'Omar Haddad', 'link');
  await pick(phone, FIRST_DAY, '10 AM');
  await tap(phone, 'Send request');

  const host = await open(agent);
  await follow(host, 'Omar Haddad');
  await sees(host, "You're hosting at 9 Oak Lane");
  const buyerCard = host.getByRole('article', { name: 'Omar Haddad' });
  await expect(buyerCard.getByRole('button')).toHaveText(["Contact buyer's agent"]);
  await tap(host, 'Suggest another time');
  const sheet = host.getByRole('dialog');
  await type(sheet, 'Starts', `${FIRST_DAY}T16:00`);
  await choose(sheet, 'Length', '45 min');
  await expect(sheet).not.toContainText('conflict');
  await expectAccessible(host);
  await tap(sheet, 'Send suggestion');

  await tap(phone, 'Accept this time');
  await expect(host.getByRole('article').first()).toContainText('4–4:45 PMPrivate showing');
  await tap(phone, 'Cancel showing');
  await tap(phone, 'Cancel the showing');
  await sees(host, 'This request was withdrawn');
});

test('a seller proposes times and hears each answer, and blocks a time that buyers then cannot pick', async ({
  cast,
  open,
}) => {
  const { agent, listing, requestPath } = await homeForSale(cast);
  const host = await open(agent, '/agent/requests');
  const home = await open(await cast.seller(agent, listing), '/seller/schedule');
  async function propose(start) {
    await tap(home, 'Propose open house time');
    await type(home, 'Starts', start);
    await tap(home, 'Send to my agent');
  }

  await propose(`${FIRST_DAY}T07:00`);
  await tap(host, 'Decline');
  await type(host, 'Reason', 'Nobody comes that early.');
  await tap(host, 'Decline proposal');
  await expect(home.getByRole('article')).toContainText('DeclinedNobody comes that early.');
  await propose(`${FIRST_DAY}T13:00`);
  await tap(host, 'Accept and publish');
  await expect(home.getByRole('article').first()).toContainText(
    '1–3 PMOpen house · 0 RSVPsShare invitation',
  );

  await tap(home, 'Block a time');
  await type(home, 'Starts', `${SECOND_DAY}T09:00`);
  await type(home, 'Ends', `${SECOND_DAY}T10:00`);
  await tap(home, 'Block this time');
  await sees(home, "Buyers can't pick that time.");

  const phone = await open(await cast.buyer(), requestPath);
  await pick(phone, SECOND_DAY, '10 AM');
  await expect(phone.getByRole('checkbox', { disabled: true })).toHaveText(['9 AM', '9:30 AM']);
});

const PENSACOLA = { city: 'Pensacola', state: 'FL', zip: '32501', lat: 30.42, lng: -87.22 };

/** 2 PM on the Saturday before each clock change, and on its Sunday. */
const TWO_PM = [
  [
    'Boston',
    {},
    [
      ['2038-03-13T19', '2038-03-14T18'],
      ['2038-11-06T18', '2038-11-07T19'],
    ],
  ],
  [
    'Pensacola',
    PENSACOLA,
    [
      ['2038-03-13T20', '2038-03-14T19'],
      ['2038-11-06T19', '2038-11-07T20'],
    ],
  ],
];

for (const [city, place, weekends] of TWO_PM) {
  const tag = place === PENSACOLA ? '' : ' @variant';
  test(`from a Pacific browser, slots in ${city} keep their local time across both clock changes${tag}`, async ({
    cast,
    open,
  }) => {
    const { agent, requestPath } = await homeForSale(cast, place);
    // Any page of the site signs the browser in, and the app must start with the clock already set.
    const phone = await open(await cast.buyer(), '/api/health');
    for (const hours of weekends) {
      const slots = hours.map((hour) => `${hour}:00:00.000Z`);
      const days = hours.map((hour) => hour.slice(0, 10));
      await phone.clock.setSystemTime(later(slots[0], -DAY));
      await phone.goto(requestPath);
      for (const day of days) await pick(phone, day, '2 PM');
      await tap(phone, 'Send request');
      await sees(phone, 'Waiting for the listing agent');
      for (const day of days) await sees(phone, `${dayName(day)} · 2 PM`);
      expect((await agent.call(showingsApi.inbox)).items.at(-1).slots).toEqual(slots);
    }
  });
}
