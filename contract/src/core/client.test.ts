import { expect, test } from 'vitest';
import { eventsApi } from '../events/endpoints';
import { createClient } from './client';
import { UNREACHABLE } from './errors';

const download = (body, headers) =>
  createClient({ serverUrl: '', transport: async () => new Response(body, { headers }) })(
    eventsApi.calendar,
    { eventId: 'one' },
  );

test('a download that ends short of its length counts as unanswered', async () => {
  expect((await download('whole', { 'content-length': '5' })).bytes).toHaveLength(5);
  await expect(download('who', { 'content-length': '5' })).rejects.toMatchObject({
    code: UNREACHABLE.code,
  });
});

test('a download that a proxy compressed is not held to its compressed length', async () => {
  const headers = { 'content-length': '25', 'content-encoding': 'gzip' };
  expect((await download('whole', headers)).bytes).toHaveLength(5);
});
