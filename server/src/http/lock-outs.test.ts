import { randomUUID } from 'node:crypto';
import { api } from '@open-house/contract/api';
import { ADMIN_NOT_SUSPENDED } from '@open-house/contract/admin/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { SUSPENDED, UPDATE_REQUIRED } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { describe, expect, test } from 'vitest';
import { OPINIONS } from '../../test/cast';
import { expectRefusal, useTestServer } from '../../test/test-server';

const { server, cast } = useTestServer({ operator: { minAppVersion: '1.10.0' } });

const onVersion = (person, appVersion) => ({
  ...person,
  call: createClient({ serverUrl: server.url, token: person.token, appVersion }),
});

async function suspend(person, isSuspended = true) {
  await (await cast.admin()).call(api.admin.setSuspended, { userId: person.id, isSuspended });
  return person;
}

describe.each([
  [
    'an app that is too old',
    (person) => onVersion(person, '1.9.9'),
    UPDATE_REQUIRED,
    '+16175550171',
  ],
  ['a suspended account', (person) => suspend(person), SUSPENDED, '+16175550172'],
])('%s', (_, lockOut, refusal, phone) => {
  test('is refused, but for every kind of entry in its outbox', async () => {
    const { agent, event, seller } = await cast.openHouse();
    const people = [agent, await cast.buyer(), await cast.buyer()];
    const [host, scanner, typist] = await Promise.all(people.map(lockOut));
    await expectRefusal(host.call(api.visits.attendees, { eventId: event.id }), refusal);
    await expectRefusal(scanner.call(api.rsvps.save, { eventId: event.id }), refusal);

    const { checkInCode } = event;
    await cast.addGuest(host, event);
    await cast.checkIn(scanner, event);
    await cast.feedback(scanner, event);
    await typist.call(api.visits.checkInByCode, { id: randomUUID(), checkInCode, anonymous: true });
    await typist.call(api.feedback.saveByCode, { checkInCode, ...OPINIONS });
    const { items } = await seller.call(api.visits.attendees, { eventId: event.id });
    expect(items.map(({ feedback }) => feedback?.overall).sort()).toEqual([4, 4, undefined]);
  });

  test('still raises a panic alert, and clears it', async () => {
    const { agent } = await cast.openHouse();
    await agent.call(api.safety.addContact, { name: 'Pat', phone });
    const host = await lockOut(agent);
    await host.call(api.safety.raiseAlert, { id: randomUUID(), token: randomUUID() });
    await server.runJobs();
    expect(server.messageSender.sentTo(phone)).toHaveLength(1);
    await host.call(api.safety.saySafe, {});
    expect(await host.call(api.safety.plan)).toMatchObject({ alert: null });
  });

  test('can sign in, which its outbox may be waiting for, and delete the account', async () => {
    const account = { email: `${randomUUID()}@example.test`, password: 'a long password' };
    const newcomer = { ...account, role: 'buyer', displayName: 'Bea' };
    const { user, token } = await cast.stranger.call(api.accounts.register, newcomer);
    const person = await lockOut(onVersion({ ...user, token }));
    expect(await person.call(api.accounts.signIn, account)).toMatchObject({
      user: { id: user.id },
    });
    await expect(person.call(api.accounts.deleteAccount)).resolves.toBeUndefined();
  });
});

test.each([undefined, '1.10.0', '1.10.1', '10.0.0'])(
  'an app of version %s is served',
  async (version) => {
    const { call } = onVersion(await cast.buyer(), version);
    expect(await call(api.notifications.unread)).toEqual({ count: 0 });
  },
);

test("an agent's homes, card and private links are out while they are suspended, and then all back", async () => {
  const { agent, listing, event } = await cast.openHouse({ zip: '02140' });
  const listingId = listing.id;
  const link = await agent.call(api.reportLinks.share, { listingId, recipient: 'A trustee' });
  const { call } = cast.stranger;
  const opens = async (path) => (await server.app.inject(path)).statusCode === 200;
  const whatOpens = async () => [
    (await call(api.search.listings, { zip: '02140' })).items.length > 0,
    (await call(api.listingDetails.get, { listingId })).takesRequests,
    await opens(links.ecard(agent.agentCode)),
    await opens(new URL(link.url).pathname),
    !(await agent.call(api.accounts.me)).isSuspended,
  ];

  await suspend(agent);
  expect(await whatOpens()).not.toContain(true);
  await suspend(agent, false);
  expect(await whatOpens()).not.toContain(false);
  expect(await agent.call(api.events.get, { eventId: event.id })).toMatchObject({ status: 'live' });
});

test('an admin cannot be suspended', async () => {
  await expectRefusal(suspend(await cast.admin()), ADMIN_NOT_SUSPENDED);
});
