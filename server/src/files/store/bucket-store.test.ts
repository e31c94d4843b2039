import { randomBytes, randomUUID } from 'node:crypto';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { SERVER_FAULT } from '@open-house/contract/core/errors';
import { AwsClient } from 'aws4fetch';
import { afterAll, describe, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { paperwork } from '../../features/compliance/paperwork.test-data';
import { pdfOf } from '../pdf.test-data';
import { bucketStore } from './bucket-store';
import { PART_BYTES } from './file-store';
import { startLoopbackBucket } from './loopback-bucket.test-data';
import { moveFiles } from './move-files';
import { postgresStore } from './postgres-store';
import { removeUnusedFiles } from './prune-files';
import { readBytes, storeBytes } from './stored-files';

// .ci/test-on-minio sets these.
const { MINIO_URL, MINIO_ROOT_USER = 'key', MINIO_ROOT_PASSWORD = 'secret' } = process.env;
const access = {
  region: 'us-east-1',
  accessKeyId: MINIO_ROOT_USER,
  secretAccessKey: MINIO_ROOT_PASSWORD,
};

async function createMinioBucket() {
  const url = `${MINIO_URL}/${randomUUID()}`;
  await new AwsClient({ ...access, service: 's3' }).fetch(url, { method: 'PUT' });
  return url;
}

const loopback = await startLoopbackBucket();
afterAll(loopback.close);

describe(`on ${MINIO_URL ? 'MinIO' : 'a loopback bucket'}`, async () => {
  const bucket = bucketStore({
    ...access,
    url: MINIO_URL ? await createMinioBucket() : loopback.url,
  });
  const { server, cast } = useTestServer({ fileStore: bucket });
  const contextOn = (fileStore) => ({ ...server, fileStore, now: server.clock.now() });
  const partsInPostgres = () => server.db.selectFrom('fileParts').select('fileId').execute();

  test('files move to the bucket and back, and open whole wherever they are', async () => {
    const contents = [0, 1, PART_BYTES, 2 * PART_BYTES + 1].map((size) => randomBytes(size));
    const ids = await Promise.all(
      contents.map((bytes) => storeBytes(contextOn(postgresStore), bytes, null)),
    );
    async function expectWhole() {
      for (const [index, id] of ids.entries())
        expect((await readBytes(server, id)).equals(contents[index])).toBe(true);
    }
    await expectWhole();

    expect(await moveFiles(server.db, { from: postgresStore, to: bucket })).toBe(4);
    expect(await partsInPostgres()).toEqual([]);
    await expectWhole();
    await expect(readBytes(contextOn(postgresStore), ids[1])).rejects.toThrow('S3_URL');

    expect(await moveFiles(server.db, { from: bucket, to: postgresStore })).toBe(4);
    await expect(bucket.readPart(server.db, ids[1], 0)).rejects.toThrow('404');
    await expectWhole();
    await removeUnusedFiles(contextOn(bucket), ids);
  });

  test('an upload goes to the bucket, and leaves it when its row is gone', async () => {
    const [house, file] = [await cast.openHouse(), pdfOf('x'.repeat(3 * PART_BYTES))];
    const { documentId } = await paperwork(house, file);
    const { bytes } = await house.agent.call(complianceApi.download, { documentId });
    expect(Buffer.from(bytes).toString()).toBe(await file.text());
    expect(await partsInPostgres()).toEqual([]);

    const [{ fileId }] = await server.db
      .deleteFrom('disclosureDocuments')
      .returning('fileId')
      .execute();
    await removeUnusedFiles(contextOn(bucket), [fileId]);
    expect(await server.runJobs()).toEqual([]);
    await expect(bucket.readPart(server.db, fileId, 0)).rejects.toThrow('404');
  });
});

describe('on a bucket with faults', () => {
  const bucket = bucketStore({ ...access, url: loopback.url });
  const { server, cast } = useTestServer({ fileStore: bucket, logLevel: 'silent' });
  const answer = (status, body) => (response) => response.writeHead(status).end(body);

  test('throttling is waited out, and a refusal is our fault and saves nothing', async () => {
    const house = await cast.openHouse();
    loopback.faults.push(answer(503), answer(429));
    const { attach, act, documentId } = await paperwork(house);
    const open = () => house.agent.call(complianceApi.download, { documentId });

    loopback.faults.push(answer(403), answer(403), answer(206, 'too short'));
    await expectRefusal(attach('second'), SERVER_FAULT);
    await expectRefusal(open(), SERVER_FAULT);
    await expectRefusal(open(), SERVER_FAULT);
    expect(Buffer.from((await open()).bytes).toString()).toBe(await pdfOf('first').text());
    expect((await act(complianceApi.item)).documents).toHaveLength(1);
    expect(await server.db.selectFrom('files').select('id').execute()).toHaveLength(1);
  });

  test.each([
    ['before it answers', () => {}],
    ['in mid-answer', (response) => response.write('half')],
  ])('a bucket that hangs %s meets a deadline', async (_, hang) => {
    loopback.faults.push(hang);
    const impatient = bucketStore({ ...access, url: loopback.url }, 1000);
    await expect(impatient.readPart(server.db, randomUUID(), 0)).rejects.toThrow(/abort/);
  });

  test('a file stays where it is if its copy reads back wrong', async () => {
    const context = { ...server, fileStore: postgresStore, now: server.clock.now() };
    const fileId = await storeBytes(context, Buffer.from('right'), null);
    loopback.faults.push(answer(204), answer(200), answer(206, 'wrong'));
    await expect(moveFiles(server.db, { from: postgresStore, to: bucket })).rejects.toThrow(
      'digest',
    );
    expect(String(await readBytes(context, fileId))).toBe('right');
  });
});
