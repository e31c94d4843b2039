import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { acceptBeforeReading } from './accept-first';

test('a crowd that connects at once is all accepted before any of it is served', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  let accepted = 0;
  const server = createServer((_, response) => response.end(String(accepted)));
  acceptBeforeReading(server.on('connection', () => (accepted += 1)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  async function acceptedWhenServed() {
    const request = get({ host: '127.0.0.1', port: server.address().port, agent: false });
    return text((await once(request, 'response'))[0]);
  }
  const counts = await Promise.all(Array.from({ length: 30 }, acceptedWhenServed));
  expect(new Set(counts)).toEqual(new Set(['30']));
});
