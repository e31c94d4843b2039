// Runs only at the root of a checkout of release 1. README.md says how.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { hash, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { api } from '@open-house/contract/api';
import { createClient, fillPath } from '@open-house/contract/core/client';
import { ApiError, UNREACHABLE } from '@open-house/contract/core/errors';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { createScratchDatabase, dropDatabase } from './dev/databases';
import { fillIfEmpty } from './dev/demo/fill';
import { startLocalServer } from './dev/local-server';
import { PASSWORD } from './dev/people';
import { Outbox } from './mobile/src/outbox/outbox';
import { migrate } from './server/src/db/migrate';
import { browserOf, BY_NAME } from './server/src/features/door/browser.test-data';
import { enqueue } from './server/src/jobs/job';
import { ALL_JOBS, taskList } from './server/src/jobs/tasks';
import { systemClock } from './server/src/services';
import { runDueJobs } from './server/test/run-due-jobs';

const now = '2037-03-01T18:00:00.000Z';
systemClock.now = () => now;

const databaseUrl = await createScratchDatabase();
await migrate(databaseUrl);
await fillIfEmpty(databaseUrl, { pictureWidth: 8 });
const publicUrl = 'https://homes.example.test';
const server = await startLocalServer({ databaseUrl, publicUrl });
const column = async (query) =>
  (await sql.raw(query).execute(server.db)).rows.map((row) => Object.values(row)[0]);
const callAs = (token) => createClient({ serverUrl: server.url, token });

const people = {};
for (const name of [
  'agent',
  'seller',
  'buyer',
  'buyer-agent',
  'admin',
  'marcus.bell',
  'caleb.stone',
]) {
  const { token, user } = await callAs()(api.accounts.signIn, {
    email: `${name}@demo.test`,
    password: PASSWORD,
  });
  people[name] = {
    id: user.id,
    token,
    agentCode: user.agentProfile?.agentCode,
    call: callAs(token),
  };
}
const { agent, buyer, admin, 'marcus.bell': formerHost, 'caleb.stone': typist } = people;

const [eventId] = await column(
  `select id from events where start < '${now}' and "end" > '${now}' and host_id = '${agent.id}'`,
);
const event = await agent.call(api.events.get, { eventId });
const { listingId, qrToken, checkInCode } = event;
const opinions = { overall: 4, condition: 3, priceOpinion: 'fair', interest: 'maybe' };
const guest = (guestName, more) => ({
  id: randomUUID(),
  eventId,
  anonymous: false,
  represented: false,
  guestName,
  ...more,
});
const list = (address, more) =>
  agent.call(api.listings.create, {
    address,
    city: 'Salem',
    state: 'MA',
    zip: '01970',
    price: '500000',
    beds: 3,
    baths: 2,
    type: 'single',
    status: 'active',
    lat: 42.52,
    lng: -70.9,
    ...more,
  });

await agent.call(api.hosting.handOver, { eventId, agentCode: formerHost.agentCode });
await agent.call(api.hosting.takeBack, { eventId });
const removed = guest('Removed Guest');
await agent.call(api.visits.addGuest, removed);
await agent.call(api.hosting.removeGuest, { eventId, visitId: removed.id });
const atTheDoor = await browserOf(server).checkIn(event, BY_NAME);
await admin.call(api.visits.checkIn, { id: randomUUID(), eventId, qrToken, anonymous: false });
await admin.call(api.door.claim, {
  guestToken: (await browserOf(server).checkIn(event)).guestToken,
});

await admin.call(api.agents.saveRegions, { states: ['MA', 'NH', 'NY', 'FL'] });
await buyer.call(api.notifications.setPreference, { kind: 'feedback', push: false });
await buyer.call(api.notifications.registerPushToken, { token: 'buyer-phone' });
await buyer.call(api.monitoring.record, {
  platform: 'ios',
  entries: [{ route: '/buyer' }, { route: '/buyer', error: { message: 'TypeError', frames: [] } }],
});
await agent.call(api.texting.optOut, { phone: '617-555-0188' });
await agent.call(api.texting.saveTemplate, { kind: 'thank_you', message: 'Thanks, {firstName}.' });
await agent.call(api.listingImports.run, {
  file: new File(
    [
      'Address,City,State,Zip,Price,Beds,Baths,Type\n4 Derby Street,Salem,MA,01970,450000,2,1,Condo',
    ],
    'homes.csv',
  ),
});
const sold = await list('7 Essex Street');
const closing = await agent.call(api.closings.acceptOffer, {
  listingId: sold.id,
  acceptedOn: '2037-02-27',
  closingOn: '2037-04-15',
  financed: true,
});
const invitations = {
  seller: (await agent.call(api.listings.inviteSeller, { listingId: sold.id })).code,
  closing: (await agent.call(api.closings.inviteBuyer, { closingId: closing.id })).code,
};
await runDueJobs(databaseUrl, server);
await buyer.call(api.savedSearches.save, { city: 'Salem' });

// The first round's fan-outs run and leave their deliveries queued. The second round stays whole.
for (const address of ['1 Queue Lane', '2 Queue Lane']) {
  const fanOuts = ALL_JOBS.filter(({ name }) =>
    /^(offer-alert-fan-out|search-matching)$/.test(name),
  );
  await column(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  await runOnce({ connectionString: databaseUrl, taskList: taskList(server, fanOuts) });
  await list(address, { lat: null, lng: null });
  await agent.call(api.offerAlerts.send, {
    listingId,
    message: `An offer, from ${address}.`,
    sellerApproved: true,
  });
}
await agent.call(
  api.visits.addGuest,
  guest('Fay Filed', { phone: '617-555-0166', textConsent: true }),
);
await people.seller.call(api.notifications.registerPushToken, { token: 'seller-phone' });
await agent.call(api.reports.send, { listingId });
await agent.call(api.safety.setTimer, { isOn: true });
await agent.call(api.safety.saySafe, { eventId });
const point = { lat: 42.37, lng: -71.11, takenAt: now };
const alert = { id: randomUUID(), token: 'an-alert-that-is-still-open', eventId };
await agent.call(api.safety.reportPoint, point);
await agent.call(api.safety.raiseAlert, { ...alert, point });
for (const job of ALL_JOBS.filter(({ schedule }) => schedule))
  await enqueue({ ...server, now }, job, {});
await callAs()(api.accounts.sendResetCode, { email: 'grace.kim@demo.test' });
// A process that is killed leaves these behind.
await column(`insert into job_runners values ('stopped', now())`);
await column(`insert into running_imports values ('${agent.id}', 0.5)`);

for (const table of await column(`select tablename from pg_tables where schemaname = 'public'`))
  assert((await column(`select true from ${table}`)).length > 0, `${table} is empty`);
assert.deepEqual(
  await column('select distinct task_identifier collate "C" from graphile_worker.jobs order by 1'),
  ALL_JOBS.map(({ name }) => name).sort(),
);

const phoneStorage = {};
const storage = {
  getItem: async (key) => phoneStorage[key],
  setItem: async (key, value) => (phoneStorage[key] = value),
  getAllKeys: async () => Object.keys(phoneStorage),
};
const arrival = () => ({ id: randomUUID(), anonymous: true, checkedInAt: now });
for (const [line, kind, args] of [
  [buyer.id, 'checkIn', { ...arrival(), eventId, qrToken }],
  [buyer.id, 'feedback', { ...opinions, comment: 'Scanned offline.', eventId, createdAt: now }],
  [typist.id, 'checkInByCode', { ...arrival(), checkInCode }],
  [
    typist.id,
    'feedbackByCode',
    { ...opinions, comment: 'Typed offline.', checkInCode, createdAt: now },
  ],
  [formerHost.id, 'guest', guest('Olive Offline', { checkedInAt: now })],
  [`safety-${agent.id}`, 'saySafe', { eventId, saidAt: now }],
  [
    `safety-${agent.id}`,
    'raiseAlert',
    {
      id: randomUUID(),
      token: 'an-alert-that-had-no-signal',
      eventId,
      firedAt: '2037-03-01T18:01:00.000Z',
    },
  ],
]) {
  const outbox = new Outbox({ storage, newId: randomUUID }, line, () =>
    Promise.reject(new ApiError(UNREACHABLE)),
  );
  await outbox.submit({ kind, args }, kind);
  outbox.stop();
}

const some = (table, where = 'true') =>
  column(`select id from ${table} where ${where} order by id limit 3`);
const values = {
  listingId: [listingId, ...(await column('select listing_id from closings'))],
  eventId: [
    eventId,
    ...(await some('events', `listing_id = '${listingId}' and id <> '${eventId}'`)),
  ],
  buyerId: [buyer.id],
  subjectId: [eventId],
  alertId: [alert.id],
  checkInCode: [checkInCode],
  agentCode: [agent.agentCode],
  guestToken: [atTheDoor.guestToken],
  size: ['small', 'large'],
  photoId: (await some('photos')).slice(0, 1),
  closingId: await some('closings'),
  contactId: await some('contacts'),
  reportId: await some('reports'),
  requestId: await some('showing_requests'),
  runId: await some('text_runs'),
  documentId: await some('disclosure_documents'),
  disclosureId: await some('compliance_items', 'id in (select item_id from disclosure_documents)'),
};
const queries = {
  '/closing-dates': '?closing=2037-04-15',
  '/agent-preview': `?agentCode=${agent.agentCode}`,
};

// A checklist's rows are made when it is first read.
for (const id of values.listingId) await agent.call(api.compliance.checklist, { listingId: id });
const dump = execFileSync(
  'pg_dump',
  ['--no-owner', '--no-privileges', '--rows-per-insert=1000', databaseUrl],
  { encoding: 'utf8', maxBuffer: 1e8 },
);
// Lines that start with a backslash are for psql alone.
writeFileSync('database.sql.gz', gzipSync(dump.replace(/^\\(un)?restrict .*$/gm, '')));

const reads = [];
for (const { method, path, download } of Object.values(api).flatMap(Object.values)) {
  if (method !== 'GET') continue;
  const choices = (path.match(/(?<=:)\w+/g) ?? []).reduce(
    (sets, name) => sets.flatMap((set) => values[name].map((value) => ({ ...set, [name]: value }))),
    [{}],
  );
  for (const params of choices) {
    for (const [who, { token }] of Object.entries(people)) {
      const url = fillPath(path, params).path + (queries[path] ?? '');
      const reply = await server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
      const read = { who, path, url, status: reply.statusCode };
      if (read.status === 200 && !download) read.body = reply.json();
      if (read.status === 200 && /(:size|\/file)$/.test(path))
        read.sha256 = hash('sha256', reply.rawPayload);
      reads.push(read);
    }
  }
}

const links = {
  guest: atTheDoor.url,
  door: event.checkInUrl,
  alert: `/sos/${alert.token}`,
  invitation: `/invitation/${eventId}`,
  home: `/homes/${listingId}`,
};
const resetCode = server.codeSender.sent.at(-1).code;
const recording = {
  now,
  publicUrl,
  people,
  event,
  links,
  invitations,
  resetCode,
  phoneStorage,
  reads,
};
writeFileSync('recording.json.gz', gzipSync(JSON.stringify(recording)));
await server.close();
await dropDatabase(databaseUrl);
process.exit(0);
