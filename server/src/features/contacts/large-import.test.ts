import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { batchesOf } from '../../jobs/batches';
import { atomically } from '../../services';
import { fileContacts } from './file-contacts';
import { addressesGiven } from './person';

const { server, cast } = useTestServer();

const peopleOf = (count) =>
  Array.from({ length: count }, (_, n) => ({
    name: `Friend ${n}`,
    phone: `+1617${2_000_000 + n}`,
    email: `friend${n}@example.com`,
    tags: [],
    notes: '',
  }));

const fileOf = (people) =>
  new File(
    [
      'Name,Phone,Email\n',
      ...people.map(({ name, phone, email }) => `${name},${phone},${email}\n`),
    ],
    'people.csv',
  );

test('a first import does not reread the folder for each person', async () => {
  await (
    await cast.agent()
  ).call(contactsApi.importFile, {
    file: fileOf(peopleOf(600).map((person) => ({ ...person, email: '' }))),
  });
  await sql`analyze contacts`.execute(server.db);
  const agent = await cast.agent();
  const people = peopleOf(1000).map((person) => ({ ...person, ...addressesGiven(person) }));

  const rowsRead = await atomically({ ...server, now: server.clock.now() }, async (context) => {
    for (const some of batchesOf(people, 250)) await fileContacts(context, agent.id, some);
    const { rows } = await sql`
      select sum(pg_stat_get_xact_tuples_returned(oid))::int as count from pg_class
      where oid = 'contacts'::regclass or oid in (select indexrelid from pg_index where indrelid = 'contacts'::regclass)
    `.execute(context.db);
    return rows[0].count;
  });
  expect(rowsRead).toBeLessThan(people.length);
});

test('a long import commits as it goes, and the same file again doubles nobody', async () => {
  const [agent, people] = [await cast.agent(), peopleOf(501)];
  const { id } = await agent.call(contactsApi.create, {
    name: 'Friend 500',
    phone: people[500].phone,
  });
  const filed = () =>
    server.db.selectFrom('contacts').select('id').where('agentId', '=', agent.id).execute();
  const importAll = () => agent.call(contactsApi.importFile, { file: fileOf(people) });
  let importing;
  await server.db.transaction().execute(async (blocker) => {
    await blocker.selectFrom('contacts').selectAll().where('id', '=', id).forUpdate().execute();
    importing = importAll();
    await expect.poll(filed).toHaveLength(501);
  });
  expect(await importing).toMatchObject({ created: 500, updated: 1 });
  expect(await importAll()).toMatchObject({ created: 0, unchanged: 501 });
});
