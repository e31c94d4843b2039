import { links } from '@open-house/contract/core/links';
import { formatDay, later, MINUTE } from '@open-house/contract/core/time';
import { comingDays } from '@open-house/contract/events/days';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { spanFrom } from '@open-house/contract/events/span';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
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

const DAY = comingDays(new Date().toISOString(), 'America/New_York', 4).at(-1);
const ENTRY_CODE = 'BOX 7391';

/** Brings the home's one showing forward, so that it is under way. */
async function startShowing(agent, listingId) {
  const [{ id: eventId }] = (await agent.call(eventsApi.ofListing, { listingId })).items;
  await agent.call(eventsApi.update, {
    eventId,
    ...spanFrom(later(new Date().toISOString(), -MINUTE), 30 * MINUTE),
  });
}

async function giveFeedback(page) {
  await choose(page, 'Overall', '4 stars');
  await choose(page, 'Condition', '3 stars');
  await choose(page, 'The price seems', 'High');
  await choose(page, 'Your interest', 'Maybe');
  await type(page, 'Comment (optional)', 'The roof worried them.');
  await tap(page, 'Send feedback');
  await sees(page, 'Your feedback is in.');
}

test("a seller approves an agent's showing; the agent gets the entry code, leaves and gives feedback", async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const listing = await cast.listing(agent);
  const host = await open(agent, `/listings/${listing.id}/manage`);
  await follow(host, 'Showings');
  await follow(host, 'Showing rules');
  await follow(host, 'Any seller', 'radio');
  await type(host, 'Shown from', '10 am');
  await type(host, 'Instructions (optional)', 'Mind the cat.');
  await type(host, 'Entry code (optional)', ENTRY_CODE);
  await expectAccessible(host);
  await tap(host, 'Save rules');
  await sees(host, 'Entry code on file');

  const home = await open(await cast.seller(agent, listing), '/seller/schedule');
  await tap(home, 'Block every week');
  await tap(home, formatDay(DAY, 'UTC').slice(0, 3), 'checkbox');
  await tap(home, 'Block these times');
  await sees(home, 'Blocked every week.');

  const robin = await cast.agent({ displayName: 'Robin Rep' });
  const phone = await open(robin, `/listings/${listing.id}`);
  await tap(phone, 'Request showing');
  await follow(phone, "A client who isn't on the app");
  await choose(phone, 'Day', formatDay(DAY, 'UTC'));
  await expect(phone.getByRole('checkbox', { disabled: true })).toHaveCount(4);
  await tap(phone, '11 AM', 'checkbox');
  await type(phone, "Client's name (optional)", 'Omar Haddad');
  await tap(phone, 'Send request');
  await sees(phone, 'Waiting for the seller');
  await tap(phone, 'Change the time');
  await choose(phone, 'Day', formatDay(DAY, 'UTC'));
  await tap(phone, '4 PM', 'checkbox');
  await tap(phone, 'Send request');

  const question = home.getByRole('article', { name: 'Showing request' });
  await expect(question).toContainText(/Robin Rep.*4\sPM/);
  await follow(question, 'Approve', 'button');
  await sees(phone, 'an hour before the showing');
  await startShowing(agent, listing.id);
  await phone.goto('/agent');
  await follow(phone, 'Omar Haddad');
  await tap(phone, 'Show entry code');
  await sees(phone, ENTRY_CODE);
  await expect(phone.getByRole('button', { name: 'Panic button' })).toBeVisible();
  await sees(host, 'Who saw the entry code');

  await tap(phone, "We've left");
  await sees(home, 'The visitor has left');
  await giveFeedback(phone);
  expect(JSON.stringify(await phone.context().storageState({ indexedDB: true }))).not.toContain(
    ENTRY_CODE,
  );
  await home.goto(`/listings/${listing.id}/activity`);
  await sees(home, 'The roof worried them.');
});

test('with no account and no script, an agent books and a seller approves; the listing agent releases the code', async ({
  server,
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const { id: listingId } = await cast.listing(agent);
  await agent.call(showingRulesApi.save, { listingId, approval: 'sellers', entryCode: ENTRY_CODE });
  const { url } = await agent.call(showingRulesApi.shareApprovalLink, {
    listingId,
    recipient: 'Olive',
  });

  const phone = await open(null, links.sharedListing(listingId), { javaScriptEnabled: false });
  await follow(phone, 'Agents: book a showing');
  await type(phone, 'Your name', 'Pat Outsider');
  await type(phone, 'Your firm', 'Far Realty');
  await type(phone, 'License number', '9577001');
  await type(phone, 'Mobile number', '617 555 0133');
  await tap(phone, 'Send me a code');
  await sees(phone, 'Enter your code');
  await type(phone, 'Code', server.codeSender.sent.at(-1).code);
  await tap(phone, 'Continue');
  await phone.getByText(formatDay(DAY, 'UTC'), { exact: true }).click();
  await choose(phone, `Times on ${formatDay(DAY, 'UTC')}`, '11 AM');
  await tap(phone, 'Request this time');
  await sees(phone, 'Waiting for the seller');

  const home = await open(null, url, { javaScriptEnabled: false });
  await follow(home, 'Approve', 'button');
  await sees(home, 'Nothing waits for your answer.');
  await startShowing(agent, listingId);

  const host = await open(agent, `/listings/${listingId}/showings`);
  await follow(host, 'Pat Outsider');
  await tap(host, 'Release the entry code');
  await sees(host, 'Nobody has checked the license');
  await tap(host, 'Release');
  await sees(host, 'Take back the entry code');
  await phone.reload();
  await tap(phone, 'Show entry code');
  await sees(phone, ENTRY_CODE);
  await tap(phone, "We've left");
  await giveFeedback(phone);
});

test('a listing agent enters an inspection', async ({ cast, open }) => {
  const agent = await cast.agent();
  const host = await open(agent, `/listings/${(await cast.listing(agent)).id}/showings`);
  await tap(host, 'Enter a showing');
  await choose(host, 'Kind of visit', 'Inspection');
  await type(host, 'Starts', `${DAY}T09:00`);
  await choose(host, 'Length', '2 hours');
  await type(host, 'Who is coming', 'Ivy Inspector');
  await tap(host, 'Book it');
  await sees(host, '9–11 AM');
  await sees(host, 'Share their link');
});

test('a seller approves a showing from its notice', async ({ cast, open }) => {
  const agent = await cast.agent();
  const listing = await cast.listing(agent);
  const [listingId, seller, buyer] = [
    listing.id,
    await cast.seller(agent, listing),
    await cast.buyer(),
  ];
  await agent.call(showingRulesApi.save, { listingId, approval: 'sellers' });
  const slot = `${DAY.slice(0, 10)}T19:00:00.000Z`;
  const { id: requestId } = await buyer.call(showingsApi.request, { listingId, slots: [slot] });

  const phone = await open(seller, '/activity');
  await follow(phone, 'Approve', 'button');
  await sees(phone, 'Showing approved.');
  await expect(phone.getByRole('button', { name: 'Approve' })).toHaveCount(0);
  expect(await buyer.call(showingsApi.get, { requestId })).toMatchObject({ status: 'confirmed' });
});
