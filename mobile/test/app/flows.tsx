// One flow for each feature that has no file of its own here.
import { eventConsoleApi } from '@open-house/contract/event-console/endpoints';
import { randomInt } from 'node:crypto';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { links } from '@open-house/contract/core/links';
import { formatDay } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { comingDays } from '@open-house/contract/events/days';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PASSWORD } from '../../../dev/people';
import { paperwork } from '../../../server/src/features/compliance/paperwork.test-data';
import { cast, renderApp } from '../render-app';
import { choose, press, sees, seesTitle, type } from '../steps';

const everythingIn = (store) => [...store.items.values()].join();

test('the token lives in the keychain alone, and signing out ends it there and on the server', async () => {
  const buyer = await cast.buyer();
  const { secrets, storage, serverUrl } = await renderApp(null, '/buyer/account');
  await press('Sign in');
  await type('Email', buyer.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await sees('Bea Buyer');

  const token = everythingIn(secrets);
  const call = createClient({ serverUrl, token });
  expect((await call(accountsApi.me)).id).toBe(buyer.id);
  expect(everythingIn(storage)).not.toContain(token);

  await press('Sign out');
  await sees('Come on in.');
  await waitFor(() => expect(everythingIn(secrets)).toBe(''));
  await expect(call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  expect(everythingIn(storage)).not.toContain(buyer.email);
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const buyer = await cast.buyer();
  const { secrets, storage } = await renderApp(buyer, '/delete-account');
  await press('Delete my account');
  await press('Delete for good');
  await sees('Come on in.');
  await expect(buyer.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  expect(everythingIn(secrets)).toBe('');
  expect(JSON.stringify([...storage.items])).not.toContain(buyer.id);
});

test('an agent lists a home in the state of its ZIP, pinned only by an exact position', async () => {
  const agent = await cast.agent();
  const { location } = await renderApp(agent, '/listings/new');
  const typed = { 'Street address': '4 Quince Way', City: 'Salem', ZIP: '03079', Price: '725k' };
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(await screen.findByLabelText(label), text);

  await press('Take photo');
  await sees(/Camera access is off/);

  location.current.mockResolvedValue({ lat: 42, lng: -70, accuracyMeters: 3000 });
  await press("I'm at the property");
  await sees(/too rough to pin/);
  location.current.mockResolvedValue({ lat: 42.52, lng: -70.89, accuracyMeters: 8 });
  await press("I'm at the property");
  await sees(/pinned where you are standing/);

  await press('Publish listing');
  await sees('Invite a seller');
  expect((await agent.call(listingsApi.mine)).items).toMatchObject([
    { zip: '03079', state: 'NH', price: '725000', lat: 42.52, status: 'active' },
  ]);
});

test('a buyer runs a search from its link, opens a home and shares it', async () => {
  const city = `Town ${Math.random()}`;
  // Both presets share a server, which keeps a second listing of one address out of search.
  const address = `${randomInt(1e6)} Larch Close`;
  const listing = await cast.listing(await cast.agent(), { city, address });
  const device = await renderApp(await cast.buyer(), `/buyer?city=${encodeURIComponent(city)}`);
  fireEvent.press(await screen.findByText(/Larch Close/));
  await press('Share');
  const link = device.serverUrl + links.sharedListing(listing.id);
  await waitFor(() => expect(device.sharing.shareText).toHaveBeenCalledWith(link));
});

test("a requested showing is confirmed live, and goes to the phone's calendar and maps", async () => {
  const agent = await cast.agent();
  const { id, timeZone } = await cast.listing(agent);
  const [, , day] = comingDays(new Date().toISOString(), timeZone, 3);
  const { calendar, otherApps } = await renderApp(
    await cast.buyer(),
    `/listings/${id}/request-showing`,
  );
  await press(formatDay(day, 'UTC'), 'radio');
  await press('2 PM', 'checkbox');
  await press('Send request');
  await sees('Waiting for the listing agent');

  const [request] = (await agent.call(showingsApi.inbox)).items;
  await agent.call(showingsApi.confirm, {
    requestId: request.id,
    slot: fromWallClock(`${day}T14:00`, timeZone),
  });
  await press('Directions');
  expect(otherApps.directions).toHaveBeenCalledWith('12 Elm Street, Cambridge, MA 02139');
  await press('Add to calendar');
  await waitFor(() =>
    expect(calendar.add).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Private showing at 12 Elm Street.ics' }),
    ),
  );
  await sees('Added to your calendar.');
});

test('the kiosk takes a guest, outlasts a relaunch, and its PIN leads back to the console', async () => {
  const { agent, event } = await cast.openHouse();
  const device = await renderApp(agent, `/events/${event.id}/console`);
  await press('Kiosk');
  await type('Choose a PIN', '4711');
  await press('Start kiosk');

  await press('Sign in here');
  await press('With my name', 'radio');
  await type('Name', 'Gus Guest');
  choose('Are you working with an agent?', 'No');
  await press('Sign in');
  await sees("You're signed in");
  expect((await agent.call(visitsApi.attendees, { eventId: event.id })).items).toHaveLength(1);

  screen.unmount();
  await renderApp(null, '/', device);
  await press('Leave kiosk');
  expect(screen.queryByText('Gus Guest')).toBeNull();
  await type('PIN', '4711');
  await press('Unlock');
  await sees('Gus Guest');
});

test("a host's note opens as it now stands, after an edit on another device", async () => {
  const { agent, event } = await cast.openHouse();
  const { id: visitId } = await cast.checkIn(await cast.buyer(), event);
  await renderApp(agent, `/events/${event.id}/console`);
  await sees('Add a note');
  await agent.call(eventConsoleApi.mark, { eventId: event.id, visitId, note: 'Wants a garage' });
  await press('Edit note');
  await screen.findByDisplayValue('Wants a garage');

  await type('Private note', 'Wants two');
  await press('Close');
  await agent.call(eventConsoleApi.mark, { eventId: event.id, visitId, note: 'Wants a shed' });
  await sees('Wants a shed');
  await press('Edit note');
  await screen.findByDisplayValue('Wants two');
});

test("a seller sees the dashboard's figures, and hands a report's PDF to the share sheet", async () => {
  const { agent, seller, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event, { overall: 5 });
  await agent.call(reportsApi.send, { listingId: listing.id });

  const { sharing } = await renderApp(seller, '/seller');
  await sees('5.0');
  await press('Reports', 'tab');
  await press(/1 visit · Sent/, 'link');
  await press('Share as PDF');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [[{ name, bytes }, mediaType]] = sharing.shareFile.mock.calls;
  expect(name).toMatch(/^Seller report for 12 Elm Street .*\.pdf$/);
  expect(String.fromCharCode(...bytes.slice(0, 4))).toBe('%PDF');
  expect(mediaType).toBe('application/pdf');
});

test('an agent accepts an offer, ticks a step and records a correction', async () => {
  const { agent, listing } = await cast.openHouse();
  await renderApp(agent, `/listings/${listing.id}/closing`);
  await press('Offer accepted');
  await press('Home inspection', 'checkbox');
  await press('Update');
  await press('Add a correction');
  await press('Changed loan product', 'radio');
  await press('Save');
  await seesTitle('Closing tracker');

  const { closing } = await agent.call(closingsApi.ofListing, { listingId: listing.id });
  expect(closing.milestones[0]).toMatchObject({ title: 'Home inspection', done: true });
  expect(closing.mortgage.corrections).toEqual([{ reason: 'product' }]);
});

test('a visitor can acknowledge a disclosure only once its PDF has opened', async () => {
  const [house, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
  const { documentId, deliver } = await paperwork(house);
  await cast.checkIn(buyer, house.event);
  await deliver('visitors');

  const { sharing } = await renderApp(buyer, `/disclosures/documents/${documentId}`);
  sharing.openFile.mockResolvedValueOnce('unavailable');
  await press('Read the PDF');
  await sees("This device can't open that PDF.");
  await press('Read the PDF');
  await sees(/^Acknowledge as/);
  expect(sharing.openFile.mock.lastCall).toMatchObject([{ name: 'form.pdf' }, 'application/pdf']);
});

test('a PDF over 20 MB is refused before it is sent, and a notice is marked as posted', async () => {
  const { agent, listing } = await cast.openHouse();
  const { picker } = await renderApp(agent, `/listings/${listing.id}/disclosures`);
  picker.chooseDocument.mockResolvedValue([{ name: 'scan.pdf', file: { size: 21 * 1024 * 1024 } }]);
  await press(/Agency notice on display/, 'link');
  await press('Attach a PDF');
  await sees(/That file is over 20 MB/);

  await press('Mark as posted');
  await press('Add to the record');
  await waitFor(async () => {
    const { items } = await agent.call(complianceApi.checklist, { listingId: listing.id });
    expect(items.filter(({ delivered }) => delivered)).toMatchObject([{ status: 'posted' }]);
  });
});

test("an assistant with no license joins by the lead's link, and gets the team's calendar", async () => {
  const { teamId, teamLead, agent } = await cast.team();
  await cast.event(agent, await cast.listing(agent));
  const { code } = await teamLead.call(teamsApi.invite, { teamId, seat: 'assistant' });
  await renderApp(await cast.signUp('agent', 'Noa New'), `/team/join?code=${code}`);
  await sees('You see no visitors, contacts or offers.');
  await press('Join the team');

  await sees('12 Elm Street');
  expect(screen.getByRole('tab', { name: 'Requests' })).toBeTruthy();
  expect(screen.queryByRole('tab', { name: 'Clients' })).toBeNull();
});
