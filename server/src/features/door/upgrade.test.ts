import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../../dev/databases';
import { localServices } from '../../../../dev/local-services';
import { serveTestDatabase } from '../../../test/test-database';
import { hashCode } from '../../access/codes';
import { openDatabase } from '../../db/database';
import { migrate } from '../../db/migrate';
import { browserOf } from './browser.test-data';

test("a guest's page from the first release still opens, and is no entry of the host's", async () => {
  const url = await createScratchDatabase();
  await migrate(url, '210-open-houses-by-week.sql');
  const db = openDatabase(url);
  const tokenHash = hashCode(localServices({ db, publicUrl: '' }), 'already-out');
  const [atDoor, atKiosk] = [randomUUID(), randomUUID()];
  await sql`
    with listing as (
      insert into listings (address, city, state, zip, time_zone, price, type, status, created_at, updated_at)
      values ('12 Elm Street', 'Cambridge', 'MA', '02139', 'America/New_York', 1, 'land', 'active', now(), now())
      returning id
    ), event as (
      insert into events (listing_id, type, start, "end", qr_token, check_in_code)
      select id, 'open_house', now(), now() + '2 hours', 'token', 'BCDFGH' from listing returning *
    ), visit as (
      insert into visits (id, event_id, listing_id, guest, anonymous, represented, profile_snapshot, checked_in_at, arrived_at)
      select unnest(${[atDoor, atKiosk]}::uuid[]), id, listing_id, true, false, false, '{}', now(), now() from event
    )
    insert into guest_links select ${tokenHash}, id, ${atDoor}, now() from event
  `.execute(db);
  await db.destroy();

  await migrate(url);
  const server = await serveTestDatabase(url);
  onTestFinished(server.close);
  expect((await browserOf(server).open('/guest/already-out')).html).toContain('12 Elm Street');
  const hostsOwn = server.db.selectFrom('visits').select('id').where('enteredByHost', '=', true);
  expect(await hostsOwn.execute()).toEqual([{ id: atKiosk }]);
});
