import { closingsApi } from '@open-house/contract/closings/endpoints';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { createClient } from '@open-house/contract/core/client';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../../dev/databases';
import { castOf } from '../../../test/cast';
import { serveTestDatabase } from '../../../test/test-database';
import { expectRefusal } from '../../../test/test-server';
import { hashCode } from '../../access/codes';
import { issueToken } from '../../access/sessions';
import { migrate } from '../../db/migrate';

async function insertOldClosing(server, code, buyerId) {
  const { rows } = await sql`
    with listing as (
      insert into listings (address, city, state, zip, time_zone, price, type, status, created_at, updated_at)
      values ('12 Elm Street', 'Cambridge', 'MA', '02139', 'America/New_York', 1, 'land', 'under_offer', now(), now())
      returning id
    ), item as (
      insert into compliance_items (listing_id, title, stage, updated_at)
      select id, 'Survey', 'closing', now() from listing where ${buyerId}::uuid is not null returning id
    ), record as (
      insert into disclosure_records (item_id, kind, happened_on, filed_at)
      select id, 'acknowledged_by_buyer', now(), now() from item
    )
    insert into closings (listing_id, attempt, buyer_id, accepted_on, closing_on, mortgage, invite_hash, invite_expires_at, created_at)
    select id, 1, ${buyerId}, now(), now(), ${JSON.stringify(newMortgage(false))}, ${hashCode(server, code)}, now() + '1 day', now()
    from listing returning id
  `.execute(server.db);
  return rows[0];
}

test("the first release's codes to a closing still work, and its buyer keeps what they acknowledged", async () => {
  const url = await createScratchDatabase();
  await migrate(url, '210-open-houses-by-week.sql');
  const server = await serveTestDatabase(url);
  onTestFinished(server.close);
  const buyer = await server.db
    .insertInto('users')
    .values({ role: 'buyer', displayName: 'Bea', phone: '+16175550100', createdAt: sql`now()` })
    .returningAll()
    .executeTakeFirstOrThrow();
  const waiting = await insertOldClosing(server, 'BCDFGH23', null);
  const joined = await insertOldClosing(server, 'BCDFGH45', buyer.id);

  await migrate(url);
  const newcomer = await castOf(server).buyer();
  expect(await newcomer.call(closingsApi.join, { code: 'BCDFGH23' })).toEqual(waiting);
  await expectRefusal(newcomer.call(closingsApi.join, { code: 'BCDFGH45' }), UNKNOWN_INVITATION);

  const token = await issueToken({ ...server, now: server.clock.now() }, buyer);
  const call = createClient({ serverUrl: server.url, token });
  expect(await call(closingsApi.join, { code: 'BCDFGH45' })).toEqual(joined);
  const signers = server.db
    .selectFrom('disclosureRecords')
    .innerJoin('closingParties', 'closingParties.id', 'partyId')
    .select('userId');
  expect(await signers.execute()).toEqual([{ userId: buyer.id }]);
});
