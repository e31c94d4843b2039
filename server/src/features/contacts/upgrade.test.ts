import { hash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, dropDatabase } from '../../../../dev/databases';
import { openDatabase } from '../../db/database';
import { migrate } from '../../db/migrate';
import { readContactPermissions } from './contact-permissions';
import { readTimeline } from './timeline';

const [AGENT, CLIENT, HOME, EVENT, FIRST_VISIT] = Array.from({ length: 5 }, () => randomUUID());
const [GUS, CORA, OPAL] = ['+16175550101', '+16175550102', '+16175550103'];

const RELEASE_1_ROWS = `
  insert into users (id, email, role, display_name, created_at)
  values ('${AGENT}', 'a@example.test', 'agent', 'Alex', now()), ('${CLIENT}', 'z@example.test', 'buyer', 'Zoë O’Hara', now());
  insert into agent_profiles (user_id, license_no, member_id, state, brokerage, phone, agent_code, applied_at)
  values ('${AGENT}', '1', '1', 'MA', 'Harbor', '+16175550100', 'BCDFGH', now());
  insert into anon_codes values ('BCDFG');
  insert into buyer_profiles (user_id, anon_code, agent_id) values ('${CLIENT}', 'BCDFG', '${AGENT}');
  insert into listings (id, agent_id, address, city, state, time_zone, price, type, status, created_at, updated_at)
  values ('${HOME}', '${AGENT}', '12 Elm Street', 'Salem', 'MA', 'America/New_York', 1, 'single', 'draft', now(), now());
  insert into events (id, listing_id, type, start, "end", qr_token, check_in_code)
  values ('${EVENT}', '${HOME}', 'open_house', now(), now() + '1 hour', 'qr', 'code');
  insert into visits (id, event_id, listing_id, guest, guest_name, anonymous, represented, profile_snapshot, phone, consent_wording, checked_in_at, arrived_at)
  select id, '${EVENT}', '${HOME}', true, name, false, false, '{}', '${GUS}', 'At the door', now(), now()
  from (values ('${FIRST_VISIT}', 'Gus'), (gen_random_uuid(), 'gus'), (gen_random_uuid(), 'Ida')) guest (id, name);
  insert into contacts (agent_id, name, phone, tags, notes, source, visit_id, sort_name, search_text, created_at)
  values ('${AGENT}', 'Gus', '${GUS}', '{Visitor}', 'Wants a yard', 'visit', '${FIRST_VISIT}', 'gus', '', now()),
    ('${AGENT}', 'Cora', '${CORA}', '{}', '', 'manual', null, 'cora', '', now()),
    ('${AGENT}', 'Opal', '${OPAL}', '{}', '', 'import', null, 'opal', '', now());
  insert into text_consents (agent_id, phone, wording, given_at, by_agent) values ('${AGENT}', '${CORA}', 'In person', now(), true);
  insert into text_opt_outs values ('${AGENT}', '${hash('sha256', AGENT + OPAL, 'base64url')}', now());
`;

test("release 1's contacts, consents and opt-outs open whole, and its clients are filed", async () => {
  const url = await createScratchDatabase();
  const db = openDatabase(url, { general: 1, queryDeadlineMs: 0 });
  onTestFinished(() => db.destroy().then(() => dropDatabase(url)));
  await migrate(url, '210-open-houses-by-week.sql');
  await sql.raw(RELEASE_1_ROWS).execute(db);
  await migrate(url);

  const context = { db, subscriptions: [], caller: { id: AGENT } };
  const folder = [];
  for (const row of await db.selectFrom('contacts').selectAll().orderBy('sortName').execute())
    folder.push({
      ...row,
      ...(await readContactPermissions(context, row)),
      visits: (await readTimeline(context, row)).length,
    });
  expect(folder).toMatchObject([
    { name: 'Cora', phone: CORA, texting: { block: null, consent: { wording: 'In person' } } },
    {
      notes: 'Wants a yard',
      isEdited: true,
      visits: 2,
      texting: { consent: { wording: 'At the door' } },
    },
    { name: 'Opal', texting: { block: 'opted_out' } },
    { clientId: CLIENT, sortName: 'zoe ohara' },
  ]);
});
