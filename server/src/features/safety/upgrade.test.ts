import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../../dev/databases';
import { runDueJobs } from '../../../test/run-due-jobs';
import { serveTestDatabase } from '../../../test/test-database';
import { migrate } from '../../db/migrate';
import { openTimers } from './watch';

test("the first release's answered timers, open alerts and queued pushes carry over", async () => {
  const url = await createScratchDatabase();
  await migrate(url, '210-open-houses-by-week.sql');
  const server = await serveTestDatabase(url, { runsTasks: false });
  onTestFinished(server.close);
  const id = sql.lit(randomUUID());
  await sql`
    insert into users (id, role, display_name, email, created_at)
      values (${id}, 'agent', 'Alex Agent', 'alex@example.test', now());
    insert into listings (id, address, city, state, zip, time_zone, price, type, status, created_at, updated_at)
      values (${id}, '12 Elm Street', 'Cambridge', 'MA', '02139', 'America/New_York', 1, 'land', 'active', now(), now());
    insert into events (id, listing_id, host_id, type, start, "end", qr_token, check_in_code)
      values (${id}, ${id}, ${id}, 'open_house', now() - interval '1 hour', now(), 'token', 'BCDFGH');
    insert into safety_timers values (${id}, now() - interval '1 day');
    insert into timer_checks
      values (${id}, ${id}, now() - interval '20 minutes', null, now()), (${id}, ${id}, now(), now(), null);

    insert into alerts (id, agent_id, event_id, kind, token, fired_at, expires_at)
      values (${id}, ${id}, ${id}, 'panic', 'already-out', now(), now() + '1 day');
    insert into sessions (id, user_id, expires_at) values (${id}, ${id}, now() + '1 day');
    insert into push_tokens values ('device', ${id}, ${id});
    insert into notifications (id, user_id, type, title, body, route, data, created_at, push_status)
      values (${id}, ${id}, 'panic', '', '', '/', '{}', now(), 'pending');
    select graphile_worker.add_job('urgent-push-delivery', json_build_object('notificationIds', array[${id}]))
  `.execute(server.db);

  await migrate(url);
  const timers = server.db.selectFrom(openTimers(server.clock.now())).selectAll();
  expect(await timers.execute()).toEqual([]);
  expect((await server.app.inject('/sos/already-out')).body).toContain('12 Elm Street');
  await runDueJobs(server);
  expect(server.pushSender.attempts).toMatchObject([{ deviceToken: 'device' }]);
});
