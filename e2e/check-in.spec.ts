import { visitsApi } from '@open-house/contract/visits/endpoints';
import { HOME } from '../server/test/cast';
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
import { fillFeedback, qrCodeOn, signIn, typeDoorCode } from './support/steps';

const northOfHome = (home, meters) => ({
  latitude: home.lat + meters / 111_195,
  longitude: home.lng,
});

test('acceptance 3: an anonymous check-in by QR scan shows a code and "Preapproved", and no name', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const buyer = await cast.buyer({
    displayName: 'Priya Shah',
    preapproved: true,
    downPayment: '60000',
  });
  const host = await open(agent, `/events/${event.id}/console`);
  const camera = await qrCodeOn(host).screenshot();

  const phone = await open(buyer, '/buyer/scan', { camera });
  await phone.getByRole('checkbox', { name: '$60,000 down' }).click();
  const preview = phone.getByRole('group', { name: 'What the host will see' });
  await expect(preview).toHaveText(`Buyer #${buyer.anonCode}PreapprovedNo agent`);
  await expectAccessible(phone);
  await tap(phone, 'Check in anonymously');

  const attendee = host.getByRole('article', { name: `Buyer #${buyer.anonCode}` });
  await expect(attendee).toContainText('Preapproved');
  await sees(phone, `You're checked in as Buyer #${buyer.anonCode}`);
  await fillFeedback(phone, { comment: 'Bright & <b>airy</b>' });
  await expect(attendee).toContainText('Bright & <b>airy</b>');
  await expect(host.locator('body')).not.toContainText(/Priya|Shah|60,000/);
});

test("acceptance 4: a represented buyer's agent is named, with a button to contact them", async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const { agentCode } = await cast.agent({ displayName: 'Daniel Reyes', phone: '857-555-0111' });
  const host = await open(agent, `/events/${event.id}/console`);
  const phone = await open(await cast.buyer({ agentCode }));
  await typeDoorCode(phone, event.checkInCode.toLowerCase());
  await tap(phone, 'With my name', 'radio');
  await expect(phone.getByLabel('Phone (optional)')).toHaveCount(0);
  await tap(phone, 'Check in with my name');

  await sees(host, 'Daniel Reyes');
  await tap(host, "Contact buyer's agent");
  await follow(host, 'Call (857) 555-0111');
  expect(await outgoingLinks(host)).toEqual(['tel:+18575550111']);
});

test('acceptance 5: a second check-in says "Already checked in" and adds no visit', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const phone = await open(await cast.buyer());
  await typeDoorCode(phone, event.checkInCode);
  await tap(phone, 'Check in anonymously');
  await fillFeedback(phone);
  await typeDoorCode(phone, event.checkInCode);
  await sees(phone, 'Already checked in');
  expect((await agent.call(visitsApi.attendees, { eventId: event.id })).items).toHaveLength(1);
});

test('acceptance 6: "I\'m here" is refused from 1 km away with the distance, and works at the door', async ({
  cast,
  open,
}) => {
  const { agent, listing, event } = await cast.openHouse({ lat: HOME.lat + 1 });
  const phone = await open(await cast.buyer(), '/buyer/scan', {
    geolocation: northOfHome(listing, 1000),
  });
  await tap(phone, "I'm here");
  await sees(phone, "You're 1.0 km away from this home. Get within 200 m");
  expect((await agent.call(visitsApi.attendees, { eventId: event.id })).items).toEqual([]);

  await phone.context().setGeolocation(northOfHome(listing, 40));
  await tap(phone, "I'm here");
  await tap(phone, 'Check in anonymously');
  await sees(phone, "You're checked in");
});

test('with camera and location denied, a wrong code is explained and the right one works', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const phone = await open(await cast.buyer({ displayName: 'Noor Aziz' }), '/buyer/scan');
  await sees(phone, 'type the code instead');
  await tap(phone, "I'm here");
  await sees(phone, 'Location access is off. Scan or type the code at the door instead.');
  await typeDoorCode(phone, 'AAA-AAA');
  await sees(phone, "That code doesn't match an open house.");
  await expect(phone.getByRole('textbox', { name: 'Check-in code' })).toHaveValue('AAAAAA');

  await type(phone, 'Check-in code', event.checkInCode);
  await tap(phone, 'Continue');
  await tap(phone, 'With my name', 'radio');
  await expect(phone.getByRole('checkbox', { name: 'The agent may text me' })).not.toBeChecked();
  await type(phone, 'Phone (optional)', '617.555.0123');
  await tap(phone, 'Check in with my name');
  await sees(phone, "You're checked in");
  const { items } = await agent.call(visitsApi.attendees, { eventId: event.id });
  expect(items).toMatchObject([{ label: 'Noor Aziz', phone: '+16175550123', textConsent: false }]);
});

test('answers start held back when the host has met the buyer the other way', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const buyer = await cast.buyer({ preapproved: true });
  await cast.checkIn(buyer, event, { anonymous: false });
  const next = await cast.event(agent, await cast.listing(agent));
  const phone = await open(buyer);
  await typeDoorCode(phone, next.checkInCode);
  await sees(phone, 'This host has met you by name.');
  await expect(phone.getByRole('checkbox', { name: 'Preapproved' })).not.toBeChecked();
  await tap(phone, 'Check in anonymously');
  await sees(phone, "You're checked in");
  expect(
    (await agent.call(visitsApi.attendees, { eventId: next.id })).items[0].profileSnapshot,
  ).toEqual({});
});

test('a check-in link survives signing in first', async ({ cast, open }) => {
  const { event } = await cast.openHouse();
  const buyer = await cast.buyer();
  const phone = await open(null, `/check-in?eventId=${event.id}&qrToken=${event.qrToken}`);
  await signIn(phone, buyer);
  await tap(phone, 'Check in anonymously');
  await sees(phone, `You're checked in as Buyer #${buyer.anonCode}`);
});
