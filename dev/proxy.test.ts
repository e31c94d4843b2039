import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { openLive } from '../server/test/live-client';
import { useTestServer } from '../server/test/test-server';
import { proxyTo } from './proxy';

const bundler = createServer(({ url }, response) => response.end(`bundler ${url}`)).listen(
  0,
  '127.0.0.1',
);
new WebSocketServer({ server: bundler }).on('connection', (socket) =>
  socket.on('message', (text) => socket.send(text)),
);
await once(bundler, 'listening');
afterAll(() => void bundler.close());

const { server, cast } = useTestServer({
  webApp: proxyTo(`http://127.0.0.1:${bundler.address().port}`),
});

test('the bundler, the API and live updates share one address', async () => {
  expect(await (await fetch(`${server.url}/buyer`)).text()).toBe('bundler /buyer');
  const { agent, event } = await cast.openHouse();
  const { messages } = await openLive(server, agent);
  await cast.addGuest(agent, event);
  await expect
    .poll(() => messages)
    .toContainEqual({ type: 'changed', topic: 'visits', id: expect.any(String) });
});

test("the bundler's own socket stays open, or the page would keep reloading", async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/hot`);
  await once(socket, 'open');
  socket.send('ping');
  expect(String(await Promise.race([once(socket, 'message'), once(socket, 'close')]))).toMatch(
    /^ping/,
  );
  socket.close();
});
