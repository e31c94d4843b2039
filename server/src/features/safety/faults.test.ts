// With the server's own job runners and the real clock.
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { dropDatabase } from '../../../../dev/databases';
import { startLocalServer } from '../../../../dev/local-server';
import { castOf } from '../../../test/cast';
import { insertAccount } from '../../../test/insert-account';
import { databaseCable } from '../../../test/production/database-cable';
import { createTestDatabase } from '../../../test/test-database';
import { SENDER_DEADLINE_MS } from '../../senders/deadline';
import { guardedOpenHouse, panicsPushedTo, raise } from './safety.test-data';

const PATIENT = { timeout: 4 * SENDER_DEADLINE_MS, interval: 250 };
vi.setConfig({ testTimeout: 2 * PATIENT.timeout });

async function guardedServer() {
  const databaseUrl = await createTestDatabase(inject('templateUrl'));
  const cable = await databaseCable(databaseUrl);
  const server = await startLocalServer({
    databaseUrl: cable.url,
    runsJobs: true,
    logLevel: 'silent',
  });
  onTestFinished(async () => {
    cable.restore();
    await server.close();
    await dropDatabase(databaseUrl);
  });
  return { server, cable, ...(await guardedOpenHouse(castOf(server, insertAccount))) };
}

const danasState = async (agent) => (await agent.call(safetyApi.plan)).alert.recipients[0];

test('sends that hang hold up no later panic, and are tried again', async () => {
  const { server, agent, event, dana } = await guardedServer();
  const hang = () => new Promise(() => {});
  const send = vi.spyOn(server.pushSender, 'send');
  send.mockImplementationOnce(hang).mockImplementationOnce(hang);
  for (let alert = 0; alert < 3; alert += 1) await raise(agent, event);
  await expect.poll(() => panicsPushedTo(server, dana), PATIENT).toHaveLength(1);
  await expect.poll(() => panicsPushedTo(server, dana), PATIENT).toHaveLength(3);
});

test('with PostgreSQL full, and one of its own connections lost, safety still sends every alert', async () => {
  const { server, cable, agent, event, dana, lee } = await guardedServer();
  cable.fill();
  const { rows: lost } = await sql`
    select pg_terminate_backend(min(pid), 5000) as is_ended from pg_stat_activity
    where datname = current_database() and application_name = 'open-house-safety'
      and query not ilike 'listen%'
  `.execute(server.db);
  expect(lost).toEqual([{ isEnded: true }]);

  await Promise.all(Array.from({ length: 15 }, () => raise(agent, event)));
  await expect.poll(() => panicsPushedTo(server, dana), PATIENT).toHaveLength(15);
  await expect.poll(() => server.messageSender.sentTo(lee.phone), PATIENT).toHaveLength(15);
  await expect.poll(() => danasState(agent), PATIENT).toMatchObject({ push: 'sent', text: 'sent' });
  expect(await dana.call(notificationsApi.unread)).toEqual({ count: 15 });
});
