import { once } from 'node:events';
import { LIVE_PATH } from '@open-house/contract/core/live';
import WebSocket from 'ws';

/** A person's live connection, once hints are flowing. `messages` fills as they arrive. */
export async function openLive(server, { id, token }) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + LIVE_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ accountId: id, token }));
  await once(socket, 'message');
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  return { socket, messages, close: () => socket.close() };
}
