import { ApiError, INVALID, refusal, UNREACHABLE } from '@open-house/contract/core/errors';
import { monitoringApi } from '@open-house/contract/monitoring/endpoints';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { memoryStorage } from '../../../test/memory-storage';
import { AppLog } from './app-log';

function openLog(storage = memoryStorage()) {
  const send = vi.fn(async () => {});
  return { log: new AppLog(storage, send), send, storage };
}

test('what is logged goes in one batch, once, also after a restart', async () => {
  const before = openLog();
  await Promise.all([before.log.view('/buyer'), before.log.error(new Error('No "Priya" here'))]);
  const { log, send } = openLog(before.storage);
  await Promise.all([log.flush(), log.flush()]);
  expect(send.mock.calls).toMatchObject([
    [[{ route: '/buyer' }, { route: '/buyer', error: { message: 'Error: No … here' } }]],
  ]);
});

test('with no signal it keeps one batch, in which an error outlasts any number of views', async () => {
  const { log, send } = openLog();
  send.mockRejectedValueOnce(new ApiError(UNREACHABLE));
  await log.error(new ApiError(refusal(409, 'clash', 'Priya has that time')));
  await log.flush();
  for (let view = 0; view < 80; view += 1) await log.view('/buyer');
  await log.flush();
  const [batch] = send.mock.lastCall;
  expect(batch).toHaveLength(50);
  expect(batch.at(-1).error.message).toBe('Refused: clash');
});

test('a batch that the server cannot read does not hold up later ones', async () => {
  const { log, send } = openLog();
  send.mockRejectedValueOnce(new ApiError(INVALID));
  for (const route of ['/unreadable', '/buyer']) {
    await log.view(route);
    await log.flush();
  }
  expect(send).toHaveBeenLastCalledWith([{ route: '/buyer' }]);
});

test('whatever is thrown makes an entry that the server takes', () => {
  const thrown = fc.oneof(fc.anything(), fc.string({ unit: 'binary', size: 'large' }).map(Error));
  return fc.assert(
    fc.asyncProperty(thrown, async (error) => {
      const { log, send } = openLog();
      await log.error(error);
      await log.flush();
      monitoringApi.record.input.validateSync({ platform: 'ios', entries: send.mock.lastCall[0] });
    }),
  );
});
