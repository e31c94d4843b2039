import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { resetPassword } from '../server/src/features/accounts/codes.test-data';
import { expect, expectAccessible, follow, sees, tap, test, type } from './support/fixtures';
import { signIn, typeDoorCode } from './support/steps';

test('after a new password, another device shows nothing private, and keeps what it has not sent', async ({
  server,
  cast,
  open,
}) => {
  const { agent, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await buyer.call(favoritesApi.add, { listingId: listing.id });
  await buyer.call(favoritesApi.saveNote, { listingId: listing.id, note: 'We would pay more.' });
  const phone = await open(buyer, '/buyer/saved');
  await sees(phone, 'We would pay more.');
  await phone.route('**/api/**/visits', (request) => request.abort());
  await typeDoorCode(phone, event.checkInCode);
  await tap(phone, 'Check in anonymously');
  await tap(phone, 'Later');
  await tap(phone, 'Saved', 'tab');

  const newPassword = 'a new password';
  const elsewhere = await resetPassword(server, buyer, newPassword);
  await sees(phone, 'Welcome back');
  await expect
    .poll(() => phone.evaluate(() => document.body.innerHTML + JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`would pay more|${buyer.anonCode}`));
  await phone.route('**/api/**', (request) => request.abort());
  await phone.goto('/buyer/saved');
  await sees(phone, 'Welcome back');

  await phone.unrouteAll();
  await type(phone, 'Password', newPassword);
  await tap(phone, 'Sign in');
  await sees(phone, 'We would pay more.');
  await expect
    .poll(() => agent.call(visitsApi.attendees, { eventId: event.id }))
    .toMatchObject({ total: 1 });

  await follow(phone, '12 Elm Street');
  await sees(phone, 'Your private note');
  await elsewhere.call(accountsApi.deleteAccount);
  await expect(phone.getByText('We would pay more.')).toHaveCount(0);
  await follow(phone, 'Session ended');
  await tap(phone, 'Remove this account from the device');
  await expect(phone.getByText('Session ended')).toHaveCount(0);
});

test("A signs out with no signal and B signs in: nothing of A's is shown or sent", async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const ann = await cast.buyer({ displayName: 'Annika Alder' });
  const ben = await cast.buyer({ displayName: 'Ben Birch' });
  const visits = async () => (await agent.call(visitsApi.attendees, { eventId: event.id })).total;

  const phone = await open(ann, '/buyer/account');
  await sees(phone, 'Annika Alder');
  await phone.route('**/api/**', (request) => request.abort());
  await typeDoorCode(phone, event.checkInCode);
  await tap(phone, 'Check in anonymously');
  await tap(phone, 'Later');
  await tap(phone, 'Account', 'tab');
  await tap(phone, 'Sign out');
  await sees(phone, '1 entry has not been sent');
  await tap(phone, 'Sign out anyway');

  await signIn(phone, ben);
  await sees(phone, "Can't sign in right now");
  await expectAccessible(phone);
  await phone.unroute('**/api/**');
  await tap(phone, 'Try again');
  await tap(phone, 'Account', 'tab');
  await expect(ann.call(accountsApi.me)).rejects.toThrow('Sign in to continue.');
  await sees(phone, 'Ben Birch');
  await follow(phone, /^Settings/);
  await follow(phone, 'Waiting to send');
  await sees(phone, 'Everything is sent');
  const onDevice = await phone.evaluate(
    () => document.body.innerHTML + JSON.stringify(localStorage),
  );
  expect(onDevice).not.toMatch(new RegExp(`Annika|${ann.email}|${ann.anonCode}`));
  expect(await visits()).toBe(0);

  await tap(phone, 'Back');
  await tap(phone, 'Sign out');
  await signIn(phone, ann);
  await expect.poll(visits).toBe(1);
});
