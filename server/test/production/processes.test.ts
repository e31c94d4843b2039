import { doorApi } from '@open-house/contract/door/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { photosApi } from '@open-house/contract/photos/endpoints';
import { NOT_A_PICTURE } from '@open-house/contract/photos/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/database';
import { readHeic, uploadPhoto } from '../../src/features/photos/pictures.test-data';
import { startLoopbackBucket } from '../../src/files/store/loopback-bucket.test-data';
import { systemClock } from '../../src/services';
import { castOf } from '../cast';
import { openLive } from '../live-client';
import { databaseCable } from './database-cable';
import { useProduction } from './processes';

const production = useProduction();

async function connectTo(server) {
  const db = openDatabase(production.databaseUrl);
  onTestFinished(() => db.destroy());
  const cast = castOf({ url: server.url, db, clock: systemClock });
  const { agent, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  return {
    db,
    cast,
    agent,
    event,
    sendAlert: () =>
      agent.call(offerAlertsApi.send, {
        listingId: listing.id,
        message: 'An offer is in.',
        sellerApproved: true,
      }),
    alertsReceived: async () => (await buyer.call(notificationsApi.list)).items.length,
  };
}

test('an API process leaves long jobs to a worker that runs apart', async () => {
  const { db, sendAlert, alertsReceived } = await connectTo(await production.serve({}, 'api'));
  await sendAlert();
  const { rows } =
    await sql`select attempts from graphile_worker.jobs where task_identifier = 'offer-alert-fan-out'`.execute(
      db,
    );
  expect(rows).toEqual([{ attempts: 0 }]);

  production.run(['worker']);
  await expect.poll(alertsReceived, { timeout: 50_000 }).toBe(1);
});

test('an API process has its photos, PDFs and reports made without loading what makes them', async () => {
  const server = await production.serve({ NODE_DEBUG: 'esm' }, 'api');
  const worker = production.run(['worker']);
  const { agent, event } = await connectTo(server);
  await expect.poll(() => worker.output, { timeout: 50_000 }).toContain('Worker started');

  const heic = await readHeic();
  await uploadPhoto(agent, heic);
  await expect(uploadPhoto(agent, heic.subarray(0, heic.indexOf('mdat')))).rejects.toMatchObject({
    code: NOT_A_PICTURE.code,
  });
  await agent.call(doorApi.sign, { eventId: event.id });
  const report = await agent.call(reportsApi.send, { listingId: event.listingId });
  expect(report.summary.visits).toBe(1);
  const loaded = new Set(server.output.match(/(?<=node_modules\/)[\w-]+/g));
  expect(loaded).toContain('fastify');
  for (const name of ['sharp', 'pdfkit', 'fontkit', 'piscina', 'papaparse', 'yauzl'])
    expect(loaded).not.toContain(name);
});

test('with a bucket named, photos go there, and a command brings them back', async () => {
  const bucket = await startLoopbackBucket();
  onTestFinished(bucket.close);
  const settings = { S3_URL: bucket.url, S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'secret' };
  const keyless = production.run(['move-files', 'postgres'], { S3_URL: bucket.url });
  expect(await keyless.exitCode).toBe(1);
  expect(keyless.output).toContain('S3_URL needs S3_ACCESS_KEY_ID');

  const { agent } = await connectTo(await production.serve(settings));
  const photo = { photoId: await uploadPhoto(agent), size: 'large' };
  const fromBucket = await agent.call(photosApi.get, photo);
  await expect.poll(() => bucket.objects.size).toBe(2);

  expect(await production.run(['move-files', 'postgres'], settings).exitCode).toBe(0);
  expect(bucket.objects.size).toBe(0);
  expect(await agent.call(photosApi.get, photo)).toEqual(fromBucket);
});

test('serve starts its worker again when it dies', async () => {
  const server = await production.serve();
  const { sendAlert, alertsReceived } = await connectTo(server);
  const workerPids = () =>
    [...server.output.matchAll(/"pid":(\d+).*Worker started/g)].map(([, pid]) => Number(pid));
  await expect.poll(workerPids).toHaveLength(1);
  process.kill(workerPids()[0], 'SIGKILL');

  await sendAlert();
  await expect.poll(alertsReceived, { timeout: 50_000 }).toBe(1);
  expect(workerPids()).toHaveLength(2);
});

test('a process opens at most 12 connections, however busy it is', async () => {
  const server = await production.serve({ PGAPPNAME: 'counted' }, 'api');
  const { db, cast, agent, event } = await connectTo(server);
  await Promise.all(Array.from({ length: 100 }, () => cast.addGuest(agent, event)));
  const { rows } =
    await sql`select from pg_stat_activity where datname = current_database() and application_name = 'counted'`.execute(
      db,
    );
  expect(rows.length).toBeGreaterThan(6);
  expect(rows.length).toBeLessThanOrEqual(12);
});

test('requests, hints and jobs all resume after a failover leaves the connections silent', async () => {
  const cable = await databaseCable(production.databaseUrl);
  const server = await production.serve({ DATABASE_URL: cable.url });
  const { agent, sendAlert, alertsReceived } = await connectTo(server);
  await expect.poll(() => server.output).toContain('Worker started');
  const { messages: heard } = await openLive(server, agent);

  cable.silence();
  await expect.poll(() => heard).toContainEqual({ type: 'ready' });
  await sendAlert();
  await expect.poll(() => heard.map(({ topic }) => topic)).toContain('listings');
  await expect.poll(alertsReceived).toBe(1);
});

test('an API process lives on when the write that ends a job fails', async () => {
  const server = await production.serve({}, 'api');
  const { db } = await connectTo(server);
  await sql`
    create function fail() returns trigger language plpgsql as 'begin raise ''Write lost''; end';
    create trigger fail before delete on graphile_worker._private_jobs execute function fail();
    select graphile_worker.add_job('safety-sweep')
  `.execute(db);
  onTestFinished(() => sql`drop function fail cascade`.execute(db));
  await expect.poll(() => server.output).toContain('Write lost');
  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
});
