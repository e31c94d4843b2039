import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A proxy to PostgreSQL that a test can cut, restore and silence. */
export async function databaseCable(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Map();
  let isCut = false;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    const onward = connect({ ...target, noDelay: true });
    sockets.set(socket, onward);
    pipeline(socket, onward, socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());

  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const socket of sockets.keys()) socket.resetAndDestroy();
    },
    /** As in a failover: what is open carries nothing more and never closes, and new ones work. */
    silence() {
      for (const [socket, onward] of sockets) {
        socket.unpipe(onward);
        onward.unpipe(socket);
      }
    },
    restore() {
      isCut = false;
    },
  };
}
