import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { pushesTo, registerDevice } from '../server/src/features/notifications/pushes.test-data';
import { choose, expect, follow, sees, shown, tap, test, type } from './support/fixtures';

test('acceptance 8: an offer alert is pushed to three visitors and their agents, and the home is under offer', async ({
  server,
  cast,
  open,
}) => {
  const { agent, listing, event } = await cast.openHouse({ address: '8 Offer Way' });
  const agents = await Promise.all([cast.agent(), cast.agent(), cast.agent()]);
  const buyers = await Promise.all(agents.map(({ agentCode }) => cast.buyer({ agentCode })));
  const everyone = [...buyers, ...agents];
  await Promise.all(
    buyers.map((buyer, index) => cast.checkIn(buyer, event, { anonymous: index < 2 })),
  );
  await Promise.all(everyone.map((person) => registerDevice(person)));
  await cast.addGuest(agent, event, {
    guestName: 'Gus Guest',
    phone: '617-555-0131',
    textConsent: true,
  });

  const phone = await open(buyers[0], '/buyer/history');
  await sees(phone, 'You visited anonymously');
  const desk = await open(agent, '/offer-alert');
  await follow(desk, '8 Offer Way');
  await expect(desk.getByRole('group', { name: 'Recipients' })).toContainText(
    /4 visitors.*1 agreed to texts/,
  );
  await sees(desk, 'will be marked Under offer and leave search');
  await type(desk, 'Message', 'Best and final by noon.');
  await tap(desk, 'Send offer alert');
  await sees(desk, "Get the seller's approval");
  await tap(desk, 'The seller agreed to disclose this offer', 'checkbox');
  await tap(desk, 'Send offer alert');
  await tap(desk, 'Send now');

  await sees(phone, 'An offer was made on 8 Offer Way');
  await tap(phone, 'Show me');
  await expect(phone).toHaveURL(`/listings/${listing.id}`);
  await sees(phone, /^Under offer$/);
  await expect
    .poll(() => everyone.map(({ id }) => pushesTo(server, id, 'offer_alert').length))
    .toEqual([1, 1, 1, 1, 1, 1]);

  await sees(desk, 'Offer alert sent');
  await sees(desk, /^Under offer$/);
  const { items } = await agent.call(offerAlertsApi.sent, { listingId: listing.id });
  await tap(desk, 'Text guests');
  await expect(desk).toHaveURL(`/texting?listingId=${listing.id}&offerAlertId=${items[0].id}`);
});

test('acceptance 9: a saved search for 3 beds in Boston tells the buyer of a home that goes active', async ({
  server,
  cast,
  open,
}) => {
  const [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
  const home = { address: '9 Marlborough St', city: 'Boston', zip: '02116', beds: 3 };
  const listing = await cast.listing(agent, { ...home, status: 'draft' });
  await registerDevice(buyer);

  const phone = await open(buyer, '/buyer');
  await type(phone, 'Place or address', 'Boston');
  await tap(phone, 'Search');
  await tap(phone, 'Filters');
  await choose(phone, 'Beds', '3+');
  await tap(phone, 'Show homes');
  await tap(phone, 'Save search');
  await tap(phone, 'Search saved');
  const search = phone.getByRole('article', { name: 'Boston · 3+ bd' });
  await expect(search).toContainText('Watching for new homes');

  const desk = await open(agent, `/listings/${listing.id}/manage`);
  await follow(desk, 'Status');
  await choose(desk, 'Status', 'Active');
  await tap(desk, 'Make it active');

  await tap(phone, 'Activity, 1 unread');
  const notice = phone.getByRole('link', { name: 'New match: 9 Marlborough St, Boston' });
  await expect(notice).toContainText('Matches your search: Boston · 3+ bd');
  await expect.poll(() => pushesTo(server, buyer.id, 'saved_search_match')).toHaveLength(1);
  await notice.press('Enter');
  await expect(phone).toHaveURL(`/listings/${listing.id}`);
  await expect.poll(() => buyer.call(notificationsApi.unread)).toEqual({ count: 0 });

  await phone.goto('/buyer/saved?show=searches');
  await search.getByRole('link').click();
  await expect(phone.getByLabel('Place or address')).toHaveValue('Boston');
  await expect(phone.getByRole('article', { name: home.address })).toBeVisible();
  await tap(phone, 'Search saved');
  await tap(search, 'Delete search');
  await tap(phone, 'Delete');
  await sees(phone, 'No saved searches');
});

test('a silenced kind brings no toast, and still reaches the activity list', async ({
  cast,
  open,
}) => {
  const [{ agent, listing, event }, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
  await cast.checkIn(buyer, event);
  const phone = await open(buyer, '/activity');
  await tap(phone, 'Notification settings');
  const offers = phone.getByRole('switch', { name: 'Offer alerts' });
  await offers.click();
  await expect(offers).not.toBeChecked();
  await tap(phone, 'Back');

  const alert = { message: 'Last call.', sellerApproved: true };
  await agent.call(offerAlertsApi.send, { listingId: listing.id, ...alert });
  const notice = phone.getByRole('link', { name: alert.message });
  await expect(notice).toContainText('New');
  expect(await shown(phone, alert.message).count()).toBe(1);
  await tap(phone, 'Mark all read');
  await expect(notice).not.toContainText('New');
});
