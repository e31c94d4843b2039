import { once } from 'node:events';
import { LIVE_PATH } from '@open-house/contract/core/live';
import { describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import { useTestServer } from './test-server';

const CLIENT = '203.0.113.7';
const FAR_PROXY = '192.0.2.1';

const webApp = async (app) => void app.get('/address', ({ ip }) => ip);

/** The first entry is the client's own claim, and the second is what its proxy saw. */
async function addressSeenBy({ app }, remoteAddress) {
  const headers = { 'x-forwarded-for': `198.51.100.1, ${CLIENT}` };
  return (await app.inject({ url: '/address', remoteAddress, headers })).body;
}

describe('by default', () => {
  const publicUrl = 'https://homes.example.test';
  const { server, cast } = useTestServer({ webApp, publicUrl });

  test.each(['127.0.0.1', '::1', '10.1.2.3', '172.17.0.1', '::ffff:192.168.1.1', 'fd00::1'])(
    'a proxy at %s is believed',
    async (proxy) => expect(await addressSeenBy(server, proxy)).toBe(CLIENT),
  );

  test('a caller from the internet is not', async () => {
    expect(await addressSeenBy(server, FAR_PROXY)).toBe(FAR_PROXY);
  });

  test.each([
    [publicUrl, 'message'],
    ['https://other.example.test', 'close'],
  ])(
    "though the proxy hides the host, a socket's cookie from %s gets a %s",
    async (origin, expected) => {
      const { id, token } = await cast.buyer();
      const socket = new WebSocket(server.url.replace('http', 'ws') + LIVE_PATH, {
        origin,
        headers: { cookie: `session=${token}` },
      });
      await once(socket, 'open');
      socket.send(JSON.stringify({ accountId: id }));
      const outcomes = ['message', 'close'].map((name) => once(socket, name).then(() => name));
      expect(await Promise.race(outcomes)).toBe(expected);
      socket.close();
    },
  );
});

describe.each([
  [FAR_PROXY, [CLIENT, '10.1.2.3']],
  ['none', [FAR_PROXY, '10.1.2.3']],
])('with TRUST_PROXY=%s', (trustProxy, expected) => {
  const { server } = useTestServer({ trustProxy, webApp });

  test('no other proxy is believed', async () => {
    expect([
      await addressSeenBy(server, FAR_PROXY),
      await addressSeenBy(server, '10.1.2.3'),
    ]).toEqual(expected);
  });
});
