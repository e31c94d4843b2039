import { choose, expect, expectAccessible, sees, tap, test, type } from './support/fixtures';
import { download, qrCodeOn } from './support/steps';

async function addGuest(host, name) {
  await tap(host, 'Add guest');
  await type(host, 'Name', name);
  await choose(host, 'Are you working with an agent?', 'No');
}

async function useTool(host, name) {
  await tap(host, 'Event tools');
  await tap(host, name, 'link');
}

test('a host adds a guest, removes a mistake, exports, switches events and hands one over', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const second = await cast.event(agent, await cast.listing(agent, { address: '3 Ash Court' }));
  const colleague = await cast.agent({ displayName: 'Sasha Stand' });
  await cast.addGuest(agent, event, { guestName: 'Wrong Name' });
  const host = await open(agent, `/events/${event.id}/console`);

  await addGuest(host, 'Noor Aziz');
  await tap(host, 'Back');
  await sees(host, 'Discard your changes?');
  await tap(host, 'Close');
  await type(host, 'Phone (optional)', '617 555 0123');
  await tap(host, 'About your search (optional)');
  await choose(host, 'Preapproved for a loan?', 'Yes');
  await tap(host, 'Sign in guest');
  await expect(host.getByRole('article', { name: 'Noor Aziz' })).toContainText('(617) 555-0123');
  await expect(host.getByRole('group', { name: 'Preapproved' })).toContainText('100%');

  await tap(host, 'Show the QR code');
  const upright = host.viewportSize();
  await host.setViewportSize({ width: upright.height, height: upright.width });
  await expect(host.getByText('Noor Aziz')).toHaveCount(0);
  await tap(host, 'Close');
  await host.setViewportSize(upright);

  await tap(host, 'Remove Wrong Name');
  await tap(host, 'Remove');
  await sees(host, '1 visitor');
  await tap(host, 'Event tools');
  await expectAccessible(host);
  const { bytes } = await download(host, 'Export attendees (CSV)', 'link');
  const rows = String(bytes).trim().split('\r\n');
  expect(rows.slice(1)).toEqual([expect.stringMatching(/^Noor,Aziz,\(617\) 555-0123,No,/)]);

  await choose(host, 'Live events', '3 Ash Court');
  await sees(host, second.checkInCode);
  await useTool(host, 'Change the host');
  await type(host, 'Agent code', colleague.agentCode.toLowerCase());
  await sees(host, 'They get nothing else');
  await tap(host, 'Hand over to Sasha');
  await sees(host, 'Hosted for you by Sasha Stand');

  const standIn = await open(colleague, `/events/${second.id}/console`);
  await expect(qrCodeOn(standIn)).toBeVisible();
  await tap(standIn, 'Event tools');
  await sees(standIn, 'Print the door sign');
  await expect(standIn.getByText(/Change the host|Text visitors|cancel/)).toHaveCount(0);
  await useTool(host, 'Change the host');
  await tap(host, 'Take the event back');
  await sees(standIn, 'Another agent is hosting this event.');
});

test("a host leaves a visitor's own sign-in out of the figures, in the seller's sight, and undoes it", async ({
  cast,
  open,
}) => {
  const { agent, seller, listing, event } = await cast.openHouse();
  await cast.checkIn(await cast.buyer({ displayName: 'Mickey Mouse' }), event, {
    anonymous: false,
  });
  const host = await open(agent, `/events/${event.id}/console`);
  const dashboard = await open(seller, `/listings/${listing.id}/activity`);

  await tap(host, 'Leave out Mickey Mouse');
  await tap(host, 'Leave out');
  await sees(host, '0 visitors');
  await sees(dashboard, 'Left out of the figures by an agent');
  await dashboard.getByText('Charts').click();
  await sees(dashboard, '1 more left out');

  await tap(host, 'Count Mickey Mouse again');
  await expect(dashboard.getByText(/left out/i)).toHaveCount(0);
});

test('with no signal, a console never opened before shows its QR code and the guests who wait', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const host = await open(agent, '/agent');
  await host.waitForFunction(
    (token) => JSON.stringify(localStorage).includes(token),
    event.qrToken,
  );
  await host.route('**/api/**', (route) => route.abort());
  await host.goto(`/events/${event.id}/console`);
  await expect(qrCodeOn(host)).toBeVisible();
  await sees(host, event.checkInCode);

  for (const tool of ['Print the door sign', 'Export attendees (CSV)']) {
    await useTool(host, tool);
    await sees(host, 'This needs a connection.');
    await tap(host, 'Close');
  }

  await addGuest(host, 'Gus Guest');
  await tap(host, 'Sign in guest');
  await expect(host.getByRole('group', { name: 'Waiting to send' })).toContainText('Gus Guest');

  await host.unrouteAll();
  await host.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(host.getByRole('article', { name: 'Gus Guest' })).toBeVisible();
  await expect(host.getByRole('group', { name: 'Waiting to send' })).toHaveCount(0);
});
