import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_GRACE } from '@open-house/contract/events/event';
import { PASSWORD } from '../dev/people';
import { choose, expect, expectAccessible, sees, tap, test, type } from './support/fixtures';
import { KIOSK_PIN, startKiosk } from './support/steps';

const visitsTo = (server, event) =>
  server.db
    .selectFrom('visits')
    .select(['guestName', 'checkedInAt'])
    .where('eventId', '=', event.id)
    .orderBy('checkedInAt')
    .execute();

async function tryPin(page, pin) {
  await expect(page.getByLabel('PIN', { exact: true })).toHaveValue('');
  await type(page, 'PIN', pin);
  await tap(page, 'Unlock');
}

/** Runs in the page, which is far quicker than driving it. Gives when each guest pressed "Sign in". */
async function signInEach(names) {
  async function control(name) {
    for (;;) {
      const found = [...document.querySelectorAll('[role=button], [role=radio], input')].find(
        (element) => (element.ariaLabel ?? element.textContent) === name,
      );
      if (found) return found;
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
  const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set;

  const presses = [];
  let start = await control('Sign in here');
  for (const guestName of names) {
    start.click();
    for (const choice of ['With my name', 'No']) (await control(choice)).click();
    const field = await control('Name');
    setValue.call(field, field.value + guestName);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    const from = new Date().toISOString();
    (await control('Sign in')).click();
    start = await control('Next guest');
    presses.push({ from, to: new Date().toISOString() });
  }
  return presses;
}

test('120 sign-ins made offline, with a reload and dropped replies, give 120 visits at their own times', async ({
  server,
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const names = Array.from({ length: 120 }, (_, index) => `Guest ${index + 1}`);
  const kiosk = await open(agent, `/events/${event.id}/console`);
  await sees(kiosk, event.checkInCode);
  await kiosk.route('**/api/**', (route) => route.abort());
  await startKiosk(kiosk);

  const presses = await kiosk.evaluate(signInEach, names.slice(0, 60));
  await kiosk.reload();
  presses.push(...(await kiosk.evaluate(signInEach, names.slice(60))));
  await sees(kiosk, '120 sign-ins saved on this device');
  expect(await visitsTo(server, event)).toEqual([]);

  let sent = 0;
  await kiosk.route('**/api/events/*/guests', async (route) => {
    sent += 1;
    if (sent % 15 !== 0) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await kiosk.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(kiosk.getByText('saved on this device')).toHaveCount(0, { timeout: 60_000 });

  expect(sent).toBeGreaterThanOrEqual(128);
  const visits = await visitsTo(server, event);
  expect(visits.map(({ guestName }) => guestName)).toEqual(names);
  const mistimed = visits.filter(
    ({ checkedInAt }, index) =>
      checkedInAt < presses[index].from || checkedInAt > presses[index].to,
  );
  expect(mistimed).toEqual([]);
});

test('it shows nobody, clears when abandoned, and is left only by its PIN, with few tries', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  await cast.addGuest(agent, event, { guestName: 'Earlier Guest' });
  const kiosk = await open(agent, `/events/${event.id}`);
  await kiosk.clock.install();
  await tap(kiosk, 'Open console');
  await sees(kiosk, 'Earlier Guest');
  await startKiosk(kiosk);
  await expectAccessible(kiosk);

  await tap(kiosk, 'Sign in here');
  await tap(kiosk, 'With my name', 'radio');
  await expectAccessible(kiosk);
  await kiosk.clock.fastForward(30_000);
  await type(kiosk, 'Name', 'Walked Away');
  await kiosk.clock.fastForward(41_000);
  await sees(kiosk, 'Still there?');
  await kiosk.clock.fastForward(20_000);
  await tap(kiosk, 'Sign in here');
  await tap(kiosk, 'With my name', 'radio');
  await expect(kiosk.getByLabel('Name', { exact: true })).toHaveValue('');
  await tap(kiosk, 'Cancel');

  await kiosk.goBack();
  await tap(kiosk, 'Leave kiosk');
  for (let guess = 0; guess < 5; guess += 1) await tryPin(kiosk, `000${guess}`);
  await sees(kiosk, 'Too many tries. Try again in 1 minute.');
  await kiosk.reload();
  await tap(kiosk, 'Leave kiosk');
  await tryPin(kiosk, KIOSK_PIN);
  await sees(kiosk, 'Too many tries.');
  await expect(kiosk.locator('body')).not.toContainText('Earlier Guest');

  await kiosk.clock.fastForward(60_000);
  await expect(kiosk.getByText('For the host')).toHaveCount(0);
  await tap(kiosk, 'Leave kiosk');
  await tryPin(kiosk, KIOSK_PIN);
  await sees(kiosk, 'Earlier Guest');
});

test('a second tap on Sign in leaves the thanks up, and the next morning it asks for the host', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const kiosk = await open(agent, `/events/${event.id}/console`);
  await kiosk.clock.install();
  await startKiosk(kiosk);
  await tap(kiosk, 'Sign in here');
  await choose(kiosk, 'Are you working with an agent?', 'No');
  const { x, y, width, height } = await kiosk
    .getByRole('button', { name: 'Sign in', exact: true })
    .boundingBox();
  await tap(kiosk, 'Sign in');
  await sees(kiosk, "You're signed in");
  await kiosk.mouse.click(x + width / 2, y + height / 2);
  await sees(kiosk, "You're signed in");

  await kiosk.clock.fastForward('18:00:00');
  await sees(kiosk, 'Please ask the host');
  await expect(kiosk.getByRole('button', { name: 'Sign in here' })).toHaveCount(0);
});

test('with an expired session it still takes guests, and a forgotten PIN loses none of them', async ({
  server,
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const kiosk = await open(agent, `/events/${event.id}/console`);
  await startKiosk(kiosk);
  await agent.call(accountsApi.signOut);
  await kiosk.reload();
  await tap(kiosk, 'Sign in here');
  await choose(kiosk, 'Are you working with an agent?', 'No');
  await tap(kiosk, 'Sign in');
  await sees(kiosk, '1 sign-in saved on this device');

  await tap(kiosk, 'Leave kiosk');
  await tap(kiosk, 'Forgot the PIN?');
  await type(kiosk, 'Password', 'a visitor guesses');
  await expect(kiosk.getByText('Sign out')).toHaveCount(0);
  await tap(kiosk, 'Unlock');
  await sees(kiosk, "That isn't the host's password.");

  await type(kiosk, 'Password', PASSWORD);
  await tap(kiosk, 'Unlock');
  await expect.poll(() => visitsTo(server, event)).toHaveLength(1);
  await sees(kiosk, 'Attendees');
});

test('a host with no password is offered no texted code, and can sign out only after the event', async ({
  server,
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  await server.db
    .updateTable('users')
    .set({ email: null, passwordHash: null, phone: '+15085550177' })
    .where('id', '=', agent.id)
    .execute();
  const kiosk = await open(agent, `/events/${event.id}/console`);
  await startKiosk(kiosk);
  await tap(kiosk, 'Leave kiosk');
  await tap(kiosk, 'Forgot the PIN?');
  await sees(kiosk, 'Only the PIN unlocks this kiosk');
  await expect(kiosk.getByRole('button', { name: /Text me|Sign out/ })).toHaveCount(0);

  async function forgetPinAfter(end) {
    await kiosk.clock.setSystemTime(later(end, EVENT_GRACE));
    await kiosk.reload();
    await tap(kiosk, 'Leave kiosk');
    await tap(kiosk, 'Forgot the PIN?');
  }
  const extended = { eventId: event.id, start: event.start, end: later(event.end, HOUR) };
  await agent.call(eventsApi.update, extended);
  await forgetPinAfter(event.end);
  await sees(kiosk, 'Only the PIN unlocks this kiosk');

  await forgetPinAfter(extended.end);
  await tap(kiosk, 'Sign out');
  await sees(kiosk, 'Free for buyers and sellers');
});
