import { api } from '@open-house/contract/api';
import { INVALID, SERVER_FAULT, SIGNED_OUT } from '@open-house/contract/core/errors';
import { sql } from 'kysely';
import { test } from 'vitest';
import { overtake } from '../../test/overtake';
import { expectRefusal, useTestServer } from '../../test/test-server';

const { server, cast } = useTestServer({ logLevel: 'silent' });

test('an account that is deleted during its check-in is signed out', async () => {
  const [{ event }, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
  const deletion = (db) => db.deleteFrom('users').where('id', '=', buyer.id);
  await expectRefusal(
    overtake(server, () => cast.checkIn(buyer, event), deletion),
    SIGNED_OUT,
  );
});

test('a NUL in the address is bad input', async () => {
  const buyer = await cast.buyer();
  await expectRefusal(buyer.call(api.visits.doorstepByCode, { checkInCode: 'a\0b' }), INVALID);
});

test("a data error in PostgreSQL is the server's fault, so an outbox tries again", async () => {
  const [{ event }, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
  await sql`alter table visits add check (1 / left_out::int > 0) not valid`.execute(server.db);
  await expectRefusal(cast.checkIn(buyer, event), SERVER_FAULT);
});
