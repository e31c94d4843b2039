import { MINUTE } from '@open-house/contract/core/time';
import { beforeEach, expect, test, vi } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { notify } from './notify';
import { registerDevice } from './pushes.test-data';

const { server, cast } = useTestServer({ logLevel: 'silent' });

let buyer, receipt, send;
beforeEach(async () => {
  buyer = await cast.buyer();
  await registerDevice(buyer);
  send = vi.fn(async (pushes) => pushes.map(() => ({ outcome: 'accepted', receiptId: 'r' })));
  Object.assign(server.pushSender, { send, readReceipts: async () => ({ r: receipt }) });
});

async function push(type) {
  const notice = { type, title: '', body: '', route: '/', data: {} };
  const [stored] = await notify({ ...server, now: server.clock.now() }, [buyer.id], notice);
  await server.runJobs();
  return stored;
}

async function statusAfter(milliseconds) {
  server.clock.advance(milliseconds);
  await server.runJobs();
  const own = server.db.selectFrom('notifications').where('userId', '=', buyer.id);
  return (await own.select('pushStatus').executeTakeFirstOrThrow()).pushStatus;
}

test('a panic whose receipt names bad credentials is failed and logged, and tried until it goes', async () => {
  const logError = vi.spyOn(server.log, 'error');
  receipt = undefined;
  await push('panic');
  expect(await statusAfter(3_000)).toBe('accepted');

  receipt = { outcome: 'failed', reason: 'InvalidCredentials' };
  for (let round = 0; round < 4; round += 1) expect(await statusAfter(30_000)).toBe('failed');
  expect(logError).toHaveBeenCalledWith({ count: 1, reasons: [receipt.reason] }, 'pushes failed');

  receipt = { outcome: 'accepted' };
  await statusAfter(30_000);
  send.mockClear();
  for (let round = 0; round < 2; round += 1) expect(await statusAfter(30_000)).toBe('accepted');
  expect(send).not.toHaveBeenCalled();
});

test("an ordinary push's receipt is read after 15 minutes, and drops a dead token", async () => {
  receipt = { outcome: 'unregistered' };
  await push('offer_alert');
  expect(await statusAfter(15 * MINUTE - 1)).toBe('accepted');
  expect(await statusAfter(1)).toBe('failed');
  expect(await push('offer_alert')).toMatchObject({ pushStatus: 'no_device' });
});

test('a token that was registered again since, as by a reinstalled iPhone, stays', async () => {
  receipt = { outcome: 'unregistered' };
  await push('offer_alert');
  await registerDevice(buyer);
  await statusAfter(15 * MINUTE);
  expect(await push('offer_alert')).toMatchObject({ pushStatus: 'pending' });
});
