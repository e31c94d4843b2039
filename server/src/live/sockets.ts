import type { WebSocket } from '@fastify/websocket';
import type { Credentials } from '@open-house/contract/core/client';
import {
  HEARTBEAT_MS,
  LIVE_PATH,
  type LiveGreeting,
  type LiveMessage,
} from '@open-house/contract/core/live';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findCaller } from '../access/sessions';
import { SESSION_COOKIE } from '../http/credentials';
import type { Services } from '../services';
import { LIVE_CHANNEL, type Envelope } from './announce';
import { listen, type Listener } from './listen';

const GREETING_TIMEOUT_MS = 10_000;

function readGreeting(
  data: Buffer,
  { headers, host, cookies }: FastifyRequest,
  publicUrl: string,
): Credentials {
  const { accountId, token } = JSON.parse(data.toString()) as LiveGreeting;
  // A socket is outside the same-origin policy, so the cookie counts only from our own pages.
  const isOwnPage =
    headers.origin === new URL(publicUrl).origin || headers.origin?.endsWith(`://${host}`);
  return { accountId, token: token ?? (isOwnPage ? cookies[SESSION_COOKIE] : undefined) };
}

/** `otherChannels` share the process's one connection that listens. */
export async function mountLiveSockets(
  app: FastifyInstance,
  services: Services,
  databaseUrl: string,
  otherChannels: Listener['channels'],
): Promise<void> {
  const socketsByUser = new Map<string, Map<WebSocket, Credentials>>();

  const identify = async (credentials: Credentials): Promise<string | undefined> =>
    (await findCaller({ ...services, now: services.clock.now() }, credentials))?.id;

  async function admit(
    socket: WebSocket,
    greeting: Buffer,
    request: FastifyRequest,
  ): Promise<void> {
    const credentials = readGreeting(greeting, request, services.publicUrl);
    const userId = await identify(credentials);
    if (!userId || socket.readyState !== socket.OPEN) return socket.close();
    const sockets = socketsByUser.get(userId) ?? new Map<WebSocket, Credentials>();
    socketsByUser.set(userId, sockets.set(socket, credentials));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByUser.delete(userId);
    });
    socket.send(JSON.stringify({ type: 'ready' } satisfies LiveMessage));
  }

  async function closeIfSignedOut(socket: WebSocket, credentials: Credentials): Promise<void> {
    if (!(await identify(credentials).catch(() => undefined))) socket.close();
  }

  function deliver({ userIds, message }: Envelope): void {
    if (!userIds.some((userId) => socketsByUser.has(userId))) return;
    const text = JSON.stringify(message);
    const accountChanged = message.type === 'changed' && message.topic === 'accounts';
    for (const userId of userIds) {
      for (const [socket, credentials] of socketsByUser.get(userId) ?? []) {
        socket.send(text);
        if (accountChanged) void closeIfSignedOut(socket, credentials);
      }
    }
  }

  const broadcast = (message: LiveMessage): void =>
    deliver({ userIds: [...socketsByUser.keys()], message });
  const stopListening = await listen(databaseUrl, {
    channels: {
      [LIVE_CHANNEL]: (payload) => deliver(JSON.parse(payload) as Envelope),
      ...otherChannels,
    },
    onResumed: () => broadcast({ type: 'ready' }),
  });
  const heartbeat = setInterval(() => broadcast({ type: 'heartbeat' }), HEARTBEAT_MS);

  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
  });

  app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket, request) => {
    const silence = setTimeout(() => socket.close(), GREETING_TIMEOUT_MS).unref();
    socket.once('message', (greeting: Buffer) => {
      clearTimeout(silence);
      admit(socket, greeting, request).catch(() => socket.close());
    });
  });
}
