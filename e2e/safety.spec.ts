import { later, MINUTE } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import {
  GARDEN,
  guardedOpenHouse,
  noticesOf,
  panicsPushedTo,
  raise,
  relative,
} from '../server/src/features/safety/safety.test-data';
import {
  expect,
  expectAccessible,
  outgoingLinks,
  sees,
  shown,
  tap,
  test,
  type,
} from './support/fixtures';
import { hold, panicButton } from './support/panic-button';
import { startKiosk } from './support/steps';

/** Each text that the page has opened a composer for. */
async function texts(page) {
  const opened = (await outgoingLinks(page)).filter((link) => link.startsWith('sms:'));
  return opened.map((link) => ({
    to: link.split('body=')[0].match(/\+\d+/g),
    body: decodeURIComponent(link.split('body=')[1]),
  }));
}

async function saveContact(page, name, phone) {
  await tap(page, 'Add a contact');
  await type(page, 'Name', name);
  await type(page, 'Mobile number', phone);
  await tap(page, 'Save contact');
}

async function addContact(page, name, phone) {
  await saveContact(page, name, phone);
  // The sheet has a panic button of its own, and can outlast the live update of the list.
  await expect(panicButton(page)).toHaveCount(1);
  return page.getByRole('group', { name });
}

test('acceptance 11: a 2-second hold pushes the location to the contacts and opens a filled composer', async ({
  server,
  cast,
  open,
}) => {
  const [{ agent }, dana] = await Promise.all([cast.openHouse(), relative(cast)]);
  const geolocation = { latitude: GARDEN.lat, longitude: GARDEN.lng };
  const [host, contact] = await Promise.all([open(agent, '/agent', { geolocation }), open(dana)]);

  await sees(host, 'You have no emergency contacts');
  await tap(host, 'Add an emergency contact');
  await expect(await addContact(host, 'Dana', dana.phone)).toContainText('Push and text');
  await expect(await addContact(host, 'Lee', '(617) 555-0177')).toContainText('Text only');

  await hold(host, 1_500);
  await host.waitForTimeout(800);
  expect(await outgoingLinks(host)).toEqual([]);
  expect((await agent.call(safetyApi.plan)).alert).toBeNull();

  await hold(host, 2_400);
  await sees(host, 'Push sent');
  await expect(shown(host, 'Text sent')).toHaveCount(2);
  await sees(host, 'Your own text needs your tap');
  expect(panicsPushedTo(server, dana)).toMatchObject([
    { type: 'panic', data: { location: { lat: expect.closeTo(GARDEN.lat) } } },
  ]);
  const [{ to, body }] = await texts(host);
  expect(to).toEqual([dana.phone, '+16175550177']);
  expect(body).toMatch(/ at [\d:]+ [AP]M.*12 Elm Street, Cambridge.*google\.com\/maps/s);
  await tap(host, 'Call 911');
  expect((await outgoingLinks(host)).at(-1)).toBe('tel:911');
  await expectAccessible(host);

  await sees(contact, 'Alex Agent needs help');
  await sees(contact, '42.36581, -71.10432');
  await expectAccessible(contact);

  const lee = await open(null, /Latest position: (.+)/.exec(body)[1]);
  await sees(lee, 'Their phone was here less than a minute ago');
  await tap(lee, 'Call Alex', 'link');
  await tap(lee, 'Call 911', 'link');
  expect(await outgoingLinks(lee)).toEqual(['tel:+16175550142', 'tel:911']);
  await expectAccessible(lee);

  await host.getByRole('button', { name: "I'm safe now" }).dblclick();
  await tap(host, 'Keep the alert on');
  await tap(host, "I'm safe now");
  await tap(host, 'Send all-clear');
  await sees(contact, 'They sent an all-clear.');
  expect((await texts(host))[1]).toEqual({ to, body: expect.stringMatching(/^All clear/) });
  await lee.reload();
  await sees(lee, 'Alex Agent is safe');
});

test('fired by keyboard under a sheet and offline, the alert arrives once, and a missed contact is one tap from a text', async ({
  server,
  cast,
  open,
}) => {
  const { agent, dana } = await guardedOpenHouse(cast);
  const host = await open(agent, '/safety');
  await tap(host, 'Send a test alert');
  await sees(host, 'Push sent');
  await expect.poll(() => texts(host)).toMatchObject([{ body: expect.stringMatching(/^TEST/) }]);

  await tap(host, 'Add a contact');
  const sheet = host.getByRole('dialog');
  await host.context().setOffline(true);
  await panicButton(sheet).press('Space', { delay: 2_400 });
  await sees(sheet, 'Alert not sent yet');
  expect((await texts(host))[1].body).toContain('query=42.36560,-71.10400');

  server.pushSender.outcomeOf = ({ deviceToken }) =>
    deviceToken === dana.id ? 'failed' : 'accepted';
  server.messageSender.outcomeOf = ({ to }) => (to === dana.phone ? 'refused' : 'accepted');
  await host.context().setOffline(false);
  await sees(sheet, 'The alert has not reached Dana.');
  await tap(sheet, 'Text Dana');
  expect((await texts(host))[2]).toEqual({ to: [dana.phone], body: (await texts(host))[1].body });
  expect((await noticesOf(dana, 'panic')).map(({ title }) => title)).toEqual([
    'Alex Agent needs help',
    'TEST from Alex Agent',
  ]);
});

test('the panic button outlives a crash and works in the kiosk, where a visitor cannot call it off', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const host = await open(agent, '/safety');
  await host.route('**/people', (request) => request.fulfill({ json: { items: [null] } }));
  await host.goto(`/events/${event.id}/console`);
  await sees(host, 'Something went wrong');
  await host.getByRole('button', { name: 'Send panic alert now' }).dispatchEvent('click');
  await sees(host, 'Nobody was alerted. Choose who gets the text.');
  expect(await texts(host)).toEqual([{ to: null, body: expect.stringContaining('12 Elm Street') }]);
  expect(host.faults.splice(0).join()).toContain('TypeError');

  const kiosk = await open(agent, `/events/${event.id}/console`);
  const control = kiosk.getByRole('region', { name: 'Your safety' });
  await expect(control).toContainText('Panic alert');
  await startKiosk(kiosk);
  await expect(control).not.toContainText('Panic alert');
  await hold(kiosk, 2_400);
  await sees(control, 'To send an all-clear, leave the kiosk.');
  expect(await texts(kiosk)).toHaveLength(1);

  await agent.call(safetyApi.saySafe);
  await expect(control).not.toContainText('Call 911');
});

test('the timer keeps the panic button on screen after the event, until "I\'m safe"', async ({
  server,
  cast,
  open,
}) => {
  const [{ agent, event }, dana] = await Promise.all([cast.openHouse(), relative(cast)]);
  const host = await open(agent, '/safety');
  await host.getByRole('switch', { name: 'Check on me after each event' }).click();
  await sees(host, "You have no contacts yet, so the timer can't alert anyone.");
  await sees(host, '12 Elm Street');

  const start = later(event.start, -120 * MINUTE);
  const past = { start, end: later(start, 60 * MINUTE) };
  const { db } = server;
  await db
    .updateTable('safetyTimers')
    .set({ since: start })
    .where('agentId', '=', agent.id)
    .execute();
  await db.updateTable('events').set(past).where('id', '=', event.id).execute();
  await agent.call(safetyApi.addContact, { name: 'Dana', phone: dana.phone });
  const control = host.getByRole('region', { name: 'Your safety' });
  await sees(control, /Your timer alerts your contacts at/);
  await expect(panicButton(control)).toBeVisible();

  await host.context().setOffline(true);
  await tap(control, "I'm safe");
  await sees(control, /your timer can still alert your contacts/);
  await host.context().setOffline(false);
  await expect(shown(host, /^Panic button$/)).toHaveCount(0);
  expect((await agent.call(safetyApi.plan)).events).toMatchObject([{ timerDueAt: null }]);
});

test('when the listing is withdrawn under a live event, the host keeps the button and the timer', async ({
  cast,
  open,
}) => {
  const { agent, listing } = await guardedOpenHouse(cast);
  await agent.call(safetyApi.setTimer, { isOn: true });
  const host = await open(agent, '/safety');
  await expect(panicButton(host)).toBeVisible();
  await agent.call(listingsApi.update, { listingId: listing.id, status: 'withdrawn' });
  await sees(host, 'Are you safe?');
  await expect(panicButton(host)).toBeVisible();
});

test("a number that is already a contact's is not saved over them", async ({ cast, open }) => {
  const { agent, lee } = await guardedOpenHouse(cast);
  const host = await open(agent, '/safety');
  await saveContact(host, 'Sam', lee.phone);
  await sees(host, 'This number is already saved for Lee.');
  expect((await agent.call(safetyApi.plan)).contacts).toMatchObject([
    { name: 'Dana' },
    { name: 'Lee' },
  ]);
});

test("a test takes the contact's screen once, and a real alert at every start", async ({
  cast,
  open,
}) => {
  const { agent, event, dana } = await guardedOpenHouse(cast);
  await raise(agent, event, { isTest: true });
  const contact = await open(dana);
  await sees(contact, 'This is only a test');
  await Promise.all([contact.waitForResponse('**/incoming-alert'), contact.goto('/settings')]);
  await contact.waitForTimeout(500);
  await expect(contact).toHaveURL(/settings$/);

  await raise(agent, event);
  await sees(contact, 'Alex Agent needs help');
  await contact.goto('/settings');
  await sees(contact, 'Alex Agent needs help');
});
