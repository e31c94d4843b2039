import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { OnSent } from './sent';

/** Takes an event under any key. Gives its address. */
export async function startFakeFollowUpBoss(onSent: OnSent): Promise<string> {
  const server = createServer((request, response) => {
    if (request.method !== 'POST') return void response.end('{"events":[]}');
    json(request).then(
      (event) => {
        onSent({ channel: 'crm', to: 'Follow Up Boss', text: JSON.stringify(event, null, 2) });
        response.writeHead(201).end('{}');
      },
      () => response.writeHead(400).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
