import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { tablesHolding } from './tables-holding';
import { KEEPING_PLANS } from './kept-plans';
import { useTestServer } from './test-server';
import { MARKED_PHONE, SCENES, stage, SWEEPS_IN_FULL } from './world';

const { server, cast } = useTestServer(KEEPING_PLANS);

const PARTIES = ['buyer', 'buyersAgent', 'seller', 'agent', 'coAgent', 'lateCoAgent'];
const ORDERS = [PARTIES, PARTIES.toReversed()];

// A quick run gives the scenes the two orders by turns, and a full one gives each both.
const CASES = SCENES.map((scene, at) => ({
  ...scene,
  orders: SWEEPS_IN_FULL ? ORDERS : [ORDERS[at % 2]],
}));

test.each(CASES)(
  '$feature: each party can delete their account, leaving no trace and breaking nothing',
  async ({ feature, endpoints, orders }) => {
    for (const order of orders) {
      const { world, send, inputs } = await stage(server, cast, feature);
      for (const [turn, leaver] of order.entries()) {
        await world[leaver].call(accountsApi.deleteAccount);
        for (const reader of order.slice(turn + 1)) {
          for (const endpoint of endpoints.filter(({ method }) => method === 'GET')) {
            const { statusCode } = await send(reader, endpoint, inputs[endpoint.name]);
            expect(statusCode, `${endpoint.path} as ${reader} without ${leaver}`).toBeLessThan(500);
          }
        }
      }
      const marks = order.flatMap((party) => [world[party].id, world[party].email]);
      expect(await tablesHolding(server, [...marks, MARKED_PHONE])).toEqual([]);
      expect(await server.runJobs(), 'failures of the jobs that were waiting').toEqual([]);
    }
  },
);

test('every reference to an account gives way to its deletion, and has an index to find it by', async () => {
  const { rows } = await sql`
    select conname as name, confdeltype in ('c', 'n') as gives_way,
      exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]) as is_indexed
    from pg_constraint
    where confrelid = any('{users,agent_profiles,buyer_profiles,sessions}'::regclass[])
  `.execute(server.db);
  expect(rows.map(({ name }) => name)).toContain('visits_buyer_id_fkey');
  expect(rows.filter(({ givesWay, isIndexed }) => !givesWay || !isIndexed)).toEqual([]);
});
