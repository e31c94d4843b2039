import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** PostgreSQL's ErrorResponse when it has no connection to spare. */
function tooManyClients() {
  const message = Buffer.from('E....SFATAL\0C53300\0Msorry, too many clients already\0\0');
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

/** A proxy to PostgreSQL that a test can cut, fill, restore and silence. */
export async function databaseCable(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Map();
  let isCut = false;
  let isFull = false;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    if (isFull)
      return socket.on('error', () => {}).once('data', () => socket.end(tooManyClients()));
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
    /** What is open goes on working, and every new connection is refused. */
    fill() {
      isFull = true;
    },
    restore() {
      isCut = false;
      isFull = false;
    },
  };
}
