import { hash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { api } from '@open-house/contract/api';
import { createClient } from '@open-house/contract/core/client';
import { HOUR, MINUTE } from '@open-house/contract/core/time';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase } from '../../../dev/databases';
import { PASSWORD } from '../../../dev/people';
import { ManualClock } from '../../../dev/stand-ins/manual-clock';
import { safetyLineOf, sendSafetyWrite } from '../../../mobile/src/features/safety/safety-writes';
import { Outbox } from '../../../mobile/src/outbox/outbox';
import { QUEUED_WRITE_RULES, sendQueuedWrite } from '../../../mobile/src/outbox/queued-writes';
import { memoryStorage } from '../../../mobile/test/memory-storage';
import { createPool } from '../../src/db/connections';
import { migrate } from '../../src/db/migrate';
import { pushesTo } from '../../src/features/notifications/pushes.test-data';
import { digestSweep } from '../../src/features/saved-searches/digests';
import { batchesOf } from '../../src/jobs/batches';
import { readQueues } from '../../src/jobs/queues';
import { ALL_JOBS } from '../../src/jobs/all-jobs';
import { noticesOf } from '../notices';
import { runDueJobs } from '../run-due-jobs';
import { serveTestDatabase } from '../test-database';
import { INTENDED_DIFFERENCES } from './differences';

const unpack = (name) => String(gunzipSync(readFileSync(new URL(name, import.meta.url))));
const recording = JSON.parse(unpack('recording.json.gz'));
const { people, event, links, invitations } = recording;

let server;
beforeAll(async () => {
  const url = await createScratchDatabase();
  const pool = createPool(url);
  await pool.query(unpack('database.sql.gz'));
  await pool.end();
  await migrate(url);
  const clock = new ManualClock(recording.now);
  server = await serveTestDatabase(url, { clock, publicUrl: recording.publicUrl });
  return server.close;
});

const as = (who) => createClient({ serverUrl: server.url, token: people[who]?.token });
const context = () => ({ ...server, now: server.clock.now() });

/** Each field that release 1 gave, and that is now missing or reads otherwise. A new field is no difference. */
function differences(then, now, field) {
  if (Array.isArray(then)) {
    if (then.length !== now?.length)
      return differences(then.length, now?.length, `${field}.length`);
    return then.flatMap((item, index) => differences(item, now[index], `${field}[]`));
  }
  if (then && now && typeof then === 'object')
    return Object.keys(then).flatMap((key) => differences(then[key], now[key], `${field}.${key}`));
  return then === now ? [] : [{ field, then, now }];
}

test('everyone reads what they read before, and is refused what they were refused', async () => {
  const unexplained = {};
  async function compare({ who, path, url, ...then }) {
    const headers = { authorization: `Bearer ${people[who].token}` };
    const reply = await server.app.inject({ url, headers });
    const now = {
      status: reply.statusCode,
      body: then.body && reply.json(),
      sha256: hash('sha256', reply.rawPayload),
    };
    const compared = now.status === then.status ? then : { status: then.status };
    for (const { field, ...change } of differences(compared, now, `${path} `))
      if (!Object.values(INTENDED_DIFFERENCES).some((pattern) => pattern.test(field)))
        unexplained[field] ??= `${who}: ${JSON.stringify(change).slice(0, 200)}`;
  }
  for (const reads of batchesOf(recording.reads, 7)) await Promise.all(reads.map(compare));
  expect(unexplained).toEqual({});
});

test.each(Object.keys(links))(
  'a link to the %s page that is already out still opens',
  async (name) => {
    const { statusCode, body } = await server.app.inject(links[name]);
    expect([statusCode, body]).toEqual([200, expect.stringContaining(event.listing.address)]);
  },
);

test('a queued job of every kind runs, and does its work', async () => {
  const queued = (await readQueues(context())).map(({ name }) => name);
  expect(ALL_JOBS.map(({ name }) => name)).toEqual(expect.arrayContaining(queued));
  server.geocoder.matches.set('2 Queue Lane', { lat: 42.5, lng: -70.9, zip: '01970' });
  expect(await runDueJobs(server)).toEqual([]);

  expect(pushesTo(server, 'demo-phone', 'panic')).toHaveLength(1);
  expect(pushesTo(server, 'seller-phone', 'report_ready')).toHaveLength(1);
  const alerts = await noticesOf(server, people.admin, 'offer_alert');
  expect(alerts.map(({ body }) => body).sort()).toEqual([
    'An offer, from 1 Queue Lane.',
    'An offer, from 2 Queue Lane.',
  ]);
  const folder = await as('agent')(api.contacts.list, { matching: 'Fay Filed' });
  expect(folder.items).toMatchObject([{ phone: '+16175550166' }]);
  const placed = server.db
    .selectFrom('listings')
    .select('lat')
    .where('address', '=', '2 Queue Lane');
  expect(await placed.execute()).toEqual([{ lat: 42.5 }]);
});

test('passwords, codes and invitations still work', async () => {
  const email = 'grace.kim@demo.test';
  const { user } = await as('nobody')(api.accounts.signIn, { email, password: PASSWORD });
  const reset = { email, code: recording.resetCode, password: 'a newer password' };
  expect(await as('nobody')(api.accounts.resetPassword, reset)).toMatchObject({
    user: { id: user.id },
  });

  const home = { listing: { address: '7 Essex Street' } };
  expect(await as('seller')(api.listings.acceptInvite, { code: invitations.seller })).toMatchObject(
    home,
  );
  const { id: closingId } = await as('caleb.stone')(api.closings.join, {
    code: invitations.closing,
  });
  expect(await as('caleb.stone')(api.closings.get, { closingId })).toMatchObject(home);
});

test("today's app sends all that release 1 left in a phone's outbox", async () => {
  server.clock.advance(5 * MINUTE);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(server.clock.now()) });
  onTestFinished(() => vi.useRealTimers());
  const device = { storage: memoryStorage(recording.phoneStorage), newId: randomUUID };
  for (const [who, { id }] of Object.entries(people)) {
    for (const outbox of [
      new Outbox(device, id, (write) => sendQueuedWrite(as(who), write), QUEUED_WRITE_RULES),
      new Outbox(device, safetyLineOf(id), (write) => sendSafetyWrite(as(who), write, [])),
    ]) {
      await outbox.flush();
      outbox.stop();
    }
  }

  expect([...device.storage.items.values()]).toEqual([]);
  const { items } = await as('seller')(api.visits.attendees, { eventId: event.id });
  expect(items.map(({ label, feedback }) => feedback?.comment ?? label)).toEqual(
    expect.arrayContaining(['Scanned offline.', 'Typed offline.', 'Olive Offline']),
  );
  expect((await as('agent')(api.safety.plan)).alert).toMatchObject({
    token: 'an-alert-that-had-no-signal',
  });
});

test('both homes that were waiting to be matched reach the saved search', async () => {
  server.clock.advance(6 * HOUR);
  await digestSweep.run(context(), {});
  const matches = await noticesOf(server, people.buyer, 'saved_search_match');
  expect(
    matches
      .map(({ title }) => title)
      .filter((title) => title.includes('Queue'))
      .sort(),
  ).toEqual(['New match: 1 Queue Lane, Salem', 'New match: 2 Queue Lane, Salem']);
});
