import { expect, test } from 'vitest';
import { loopbackSite } from './loopback-site.test-data';
import { guardedRequests } from './send-request';

const site = await loopbackSite();
const { url } = site;
const send = guardedRequests((address) => address === '127.0.0.1');

test.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'http://localhost',
  'https://localhost',
  'http://2130706433',
  'http://[::ffff:127.0.0.1]',
])('by default, nothing is sent to this machine as %s', async (origin) => {
  await expect(guardedRequests()({ url: `${origin}:${site.port}` })).rejects.toMatchObject({
    code: 'not_public',
  });
  expect(site.requests).toEqual([]);
});

test('a request arrives whole, and a refusal is a reply like any other', async () => {
  site.answer = (response) => response.writeHead(429, { 'retry-after': '7' }).end('Slow down');
  const reply = await send({ url: `${url}/a?b`, method: 'POST', headers: { c: 'd' }, body: 'é' });
  expect(site.requests).toMatchObject([
    { method: 'POST', url: '/a?b', headers: { c: 'd' }, body: Buffer.from('é') },
  ]);
  expect(reply).toMatchObject({ status: 429, headers: { 'retry-after': '7' } });
  expect(String(reply.body)).toBe('Slow down');
});

test('a redirect is not followed', async () => {
  site.answer = (response) => response.writeHead(302, { location: `${url}/next` }).end();
  expect((await send({ url })).status).toBe(302);
  expect(site.requests).toHaveLength(1);
});

test.each([
  ['says nothing', () => {}],
  ['stops halfway', (response) => response.write('Half')],
  ['stops with no length stated', ({ socket }) => socket.write('HTTP/1.0 200 OK\r\n\r\nHalf')],
])('a server that %s is given up at the deadline', async (_, answer) => {
  site.answer = answer;
  await expect(send({ url, deadlineMs: 200 })).rejects.toMatchObject({ code: 'timed_out' });
});

test('a reply may be as large as the cap, and is dropped as soon as it is larger', async () => {
  site.answer = (response) => response.end('12345');
  expect((await send({ url, maxReplyBytes: 5 })).body).toHaveLength(5);
  site.answer = (response) => response.write('123456');
  await expect(send({ url, maxReplyBytes: 5 })).rejects.toMatchObject({ code: 'too_large' });
});

test('a cut reply, and what is no web address, are unreachable', async () => {
  site.answer = (response) => response.write('Half', () => response.destroy());
  for (const address of [url, 'nonsense', url.replace('http', 'ftp')])
    await expect(send({ url: address })).rejects.toMatchObject({ code: 'unreachable' });
});
