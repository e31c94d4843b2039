import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { NOT_A_PDF, STORAGE_FULL, STORING_TOO_FAST } from '@open-house/contract/core/file-errors';
import { MEGABYTE } from '@open-house/contract/core/file-size';
import { DAY, HOUR } from '@open-house/contract/core/time';
import fc from 'fast-check';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { paperwork } from '../../features/compliance/paperwork.test-data';
import { STALLED_AFTER_MS } from '../../http/end-stalls';
import { renderPdf } from '../../pdf/pdf';
import { pdfOf } from '../pdf.test-data';
import { BYTES_AN_HOUR, BYTES_IN_ALL } from './allowance';
import { PART_BYTES } from './file-store';
import { pruneFiles } from './prune-files';
import { readPartAs, SMALLEST_CROWD } from './recent-parts';
import { loadFile, readBytes, storeStream } from './stored-files';

const { server, cast } = useTestServer();

let agent, item;
beforeEach(async () => {
  const house = await cast.openHouse();
  [agent, item] = [house.agent, await paperwork(house)];
});

const ownFiles = () =>
  server.db.selectFrom('files').select('id').where('ownerId', '=', agent.id).execute();

/** A request of the agent's that the test moves by hand, and the server's end of it. */
async function begin(method, path, headers = {}) {
  const arrival = once(server.app.server, 'request');
  const sent = request(`${server.url}/api${path}`, {
    method,
    headers: { authorization: `Bearer ${agent.token}`, ...headers },
  }).on('error', () => {});
  const reply = new Promise((resolve) => sent.once('response', resolve));
  sent.flushHeaders();
  const [{ socket }] = await arrival;
  return { sent, reply, socket };
}

test('a file reads back the same, however it was cut as it came', async () => {
  const size = fc.oneof(fc.nat(2 * PART_BYTES), fc.constantFrom(0, 1, PART_BYTES - 1, PART_BYTES));
  await fc.assert(
    fc.asyncProperty(fc.array(size, { maxLength: 4 }), async (sizes) => {
      const chunks = sizes.map((length) => randomBytes(length));
      const context = { ...server, now: server.clock.now() };
      const { fileId } = await storeStream(context, chunks, {
        ownerId: null,
        maxBytes: 3 * MEGABYTE,
      });
      expect((await readBytes(server, fileId)).equals(Buffer.concat(chunks))).toBe(true);
    }),
    { numRuns: 20 },
  );
});

test('the store is read only as fast as the reader takes the file', async () => {
  const { id } = await item.attach(Buffer.alloc(19 * MEGABYTE));
  const reads = vi.spyOn(server.fileStore, 'readPart');
  onTestFinished(() => reads.mockRestore());
  const { reply, socket } = await begin(
    'GET',
    complianceApi.download.path.replace(':documentId', id),
  );
  const response = await reply;
  await expect.poll(() => socket.writableLength).toBeGreaterThan(0);
  await item.status();
  const whileWaiting = reads.mock.calls.length;

  expect(await buffer(response)).toHaveLength(Number(response.headers['content-length']));
  expect(whileWaiting).toBeLessThan(reads.mock.calls.length * 0.75);
});

test('only a crowd shares the reads of a file, so that timing gives no one reader away', async () => {
  const { id: documentId } = await item.attach(randomBytes(2.5 * PART_BYTES));
  const reads = vi.spyOn(server.fileStore, 'readPart');
  onTestFinished(() => reads.mockRestore());
  const download = () => agent.call(complianceApi.download, { documentId });
  const [alone] = await Promise.all(Array.from({ length: SMALLEST_CROWD }, download));
  expect(reads).toHaveBeenCalledTimes(3 * SMALLEST_CROWD);

  const file = await loadFile(server, reads.mock.calls[0][1]);
  for (let others = 1; others < SMALLEST_CROWD; others += 1)
    await readPartAs(randomUUID())(server, file, 0);
  reads.mockClear();
  const inCrowd = await Promise.all([download(), download()]);
  expect(reads.mock.calls.map(([, , position]) => position)).toEqual([1, 2]);
  for (const { bytes } of inCrowd) expect(Buffer.compare(bytes, alone.bytes)).toBe(0);
});

test('more reads at once than are remembered all arrive', async () => {
  const positions = Array.from({ length: 300 }, (_, at) => at);
  const file = { id: randomUUID(), store: 'bucket', size: positions.length * PART_BYTES };
  const readPart = (_db, _id, position) => setImmediate({ position, length: PART_BYTES });
  const fileStore = { name: 'bucket', readPart };
  const parts = await Promise.all(
    positions.map((position) => readPartAs(randomUUID())({ fileStore }, file, position)),
  );
  expect(parts.map(({ position }) => position)).toEqual(positions);
});

test('an upload that stalls is ended, and leaves nothing', async () => {
  const path = complianceApi.attach.path.replace(':disclosureId', item.disclosureId);
  const { sent, socket } = await begin('POST', path, {
    'content-type': 'multipart/form-data; boundary=b',
  });
  sent.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sent.write(Buffer.alloc(MEGABYTE));
  await expect.poll(ownFiles).toHaveLength(2);

  expect(socket.timeout).toBe(STALLED_AFTER_MS);
  socket.setTimeout(1);
  await expect.poll(() => sent.destroyed).toBe(true);
  await expect.poll(ownFiles).toHaveLength(1);
});

test('an upload is refused if its sender loses their right while it arrives', async () => {
  const path = complianceApi.attach.path.replace(':disclosureId', item.disclosureId);
  const { sent, reply } = await begin('POST', path, {
    'content-type': 'multipart/form-data; boundary=b',
  });
  sent.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sent.write(await pdfOf('a'.repeat(MEGABYTE)).text());
  await expect.poll(ownFiles).toHaveLength(2);

  await agent.call(accountsApi.signOut);
  sent.end('\r\n--b--\r\n');
  expect((await reply).resume().statusCode).toBe(401);
  await expect.poll(ownFiles).toHaveLength(1);
});

test('an account stores only so much in an hour and in all, even by uploads at once', async () => {
  const alreadyHolds = (size) =>
    ownFiles().then(([{ id }]) =>
      server.db.updateTable('files').set({ size }).where('id', '=', id).execute(),
    );
  await alreadyHolds(BYTES_AN_HOUR - 3 * MEGABYTE);
  const uploads = ['a', 'b', 'c'].map((letter) => item.attach(letter.repeat(2 * MEGABYTE)));
  expect(await refusalsAmong(uploads)).toEqual([STORING_TOO_FAST.code, STORING_TOO_FAST.code]);
  server.clock.advance(HOUR);
  await item.attach('d'.repeat(2 * MEGABYTE));

  const long = { createdAt: '2030-01-01T00:00Z', reviewAt: '2090-01-01T00:00Z' };
  const fifth = { store: 'postgres', size: BYTES_IN_ALL / 5, ownerId: agent.id, ...long };
  await server.db.insertInto('files').values(Array(5).fill(fifth)).execute();
  await expectRefusal(item.attach('e'), STORAGE_FULL);
});

test('pruning takes a file once no row refers to it', async () => {
  const { id } = await item.attach('second');
  await server.db.deleteFrom('disclosureDocuments').where('id', '=', id).execute();
  expect(await ownFiles()).toHaveLength(2);
  server.clock.advance(7 * DAY);
  await server.runJob(pruneFiles);
  expect(await ownFiles()).toHaveLength(1);
  await agent.call(complianceApi.download, { documentId: item.documentId });
});

test('a PDF is taken whole, even padded, and not as a stub or cut short', async () => {
  const whole = await renderPdf({ title: 'Form' }, (pdf) => pdf.write('Lead paint'));
  const attach = (...parts) => item.act(complianceApi.attach, { file: new File(parts, 'a.pdf') });
  for (const parts of [
    ['%PDF-1.7\n\n%%EOF\n'],
    [whole.subarray(0, whole.length / 2)],
    [whole.subarray(0, -10)],
    [whole, '40 0 obj\n<< /Type /Sig'],
  ])
    await expectRefusal(attach(...parts), NOT_A_PDF);
  expect(await ownFiles()).toHaveLength(1);
  await attach(whole);
  await attach('\uFEFF', whole, Buffer.alloc(4096));
});
