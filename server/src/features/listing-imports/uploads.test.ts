import { HOUR } from '@open-house/contract/core/time';
import { listingImportsApi, UPLOAD_GONE } from '@open-house/contract/listing-imports/endpoints';
import { expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { csvOf, importerFor } from './files.test-data';
import { expireUploads } from './uploads';

const { server, cast } = useTestServer();
const { previewUploaded, runUploaded } = listingImportsApi;

test('a file sent once is corrected and imported by its id, by its own agent alone', async () => {
  const [agent, other] = [await cast.agent(), await cast.agent()];
  const importer = importerFor(server, agent);
  const { uploadId, created } = await importer.preview(csvOf({ Zip: '', City: '' }));
  expect(created).toBe(0);

  const corrected = { uploadId, city: 'Cambridge' };
  await expectRefusal(other.call(previewUploaded, corrected), UPLOAD_GONE);
  await expectRefusal(other.call(runUploaded, corrected), UPLOAD_GONE);
  expect(await agent.call(previewUploaded, corrected)).toMatchObject({ uploadId, created: 1 });
  await agent.call(runUploaded, corrected);
  expect(await importer.listings()).toMatchObject([{ city: 'Cambridge' }]);
});

test('it goes with the next file, or an hour after its last use', async () => {
  const agent = await cast.agent();
  const { preview } = importerFor(server, agent);
  const [first, { uploadId }] = [await preview(csvOf({})), await preview(csvOf({}, {}))];
  await expectRefusal(agent.call(runUploaded, { uploadId: first.uploadId }), UPLOAD_GONE);

  async function previewAfter(milliseconds) {
    server.clock.advance(milliseconds);
    await server.runJob(expireUploads);
    return agent.call(previewUploaded, { uploadId });
  }
  await previewAfter(HOUR - 1);
  await previewAfter(HOUR - 1);
  await expectRefusal(previewAfter(HOUR), UPLOAD_GONE);
  expect(await server.db.selectFrom('files').selectAll().execute()).toEqual([]);
});
