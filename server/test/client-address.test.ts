import { describe, expect, test } from 'vitest';
import { useTestServer } from './test-server';

const webApp = async (app) => void app.get('/address', ({ ip }) => ip);

describe.each([
  ['with no proxy named, a forwarded address is ignored', undefined, '127.0.0.1'],
  [
    "behind a named proxy, the proxy's entry counts and the client's own claim does not",
    '127.0.0.1',
    '203.0.113.7',
  ],
])('%s', (_, trustProxy, expected) => {
  const { server } = useTestServer({ trustProxy, webApp });

  test(`the caller is ${expected}`, async () => {
    const response = await fetch(`${server.url}/address`, {
      headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' },
    });
    expect(await response.text()).toBe(expected);
  });
});
