import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** As much of S3 as the store uses, with no check of signatures. `faults` answer the next requests. */
export async function startLoopbackBucket() {
  const [objects, faults] = [new Map(), []];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await buffer(request);
    if (faults.length > 0) return faults.shift()(response);
    if (method === 'PUT') objects.set(url, body);
    if (method === 'DELETE') objects.delete(url);
    if (method !== 'GET') return response.end();
    if (!objects.has(url)) return response.writeHead(404).end();
    const [first, last] = headers.range.match(/\d+/g).map(Number);
    response.writeHead(206).end(objects.get(url).subarray(first, last + 1));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}/homes`, objects, faults, close };
}
