import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NO_WORKER } from '@open-house/contract/core/file-errors';
import { doorApi } from '@open-house/contract/door/endpoints';
import { describe, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../test/test-server';
import { lockName } from '../db/locks';
import { uploadPhoto } from '../features/photos/pictures.test-data';

const rowsOf = ({ db }, table) => db.selectFrom(table).selectAll().execute();

describe('with a worker', () => {
  const { server, cast } = useTestServer();

  test('imports take turns, and hold up neither a sign, a photo nor any other request', async () => {
    const { agent, event } = await cast.openHouse();
    const file = new File(['Name,Phone\nAda Byron,617-555-0142'], 'people.csv');
    let imports;
    await server.db.transaction().execute(async (db) => {
      await lockName({ db }, `contacts:${agent.id}`);
      // More than the API has connections.
      imports = Array.from({ length: 12 }, () => agent.call(contactsApi.importFile, { file }));
      await expect.poll(() => rowsOf(server, 'tasks')).toHaveLength(12);

      const sign = await agent.call(doorApi.sign, { eventId: event.id });
      expect(Buffer.from(sign.bytes).toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
      await uploadPhoto(agent);
      expect((await rowsOf(server, 'tasks')).filter(({ isStarted }) => isStarted)).toHaveLength(1);
    });
    const created = (await Promise.all(imports)).map((outcome) => outcome.created);
    expect(created.sort()).toEqual([...Array(11).fill(0), 1]);
    expect(await rowsOf(server, 'tasks')).toEqual([]);
    // Only the photo's two sizes stay.
    await expect.poll(() => rowsOf(server, 'files')).toHaveLength(2);
  });
});

describe('with none', () => {
  const { server, cast } = useTestServer({ runsTasks: false, logLevel: 'silent' });

  test('a request says so, and leaves nothing for a later worker to do', async () => {
    await expectRefusal(uploadPhoto(await cast.agent()), NO_WORKER);
    expect([await rowsOf(server, 'tasks'), await rowsOf(server, 'files')]).toEqual([[], []]);
  });
});
