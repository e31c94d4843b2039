import type { Server, Socket } from 'node:net';

const LONGEST_HOLD_MS = 100;

/**
 * Node accepts one connection in each turn of its loop, so a panic could wait for a whole crowd to
 * be served before it is even accepted. While more keep coming, new ones are therefore left unread.
 */
export function acceptBeforeReading(server: Server): void {
  const held: Socket[] = [];

  function releaseOnceQuiet(since: number, seen: number): void {
    if (held.length > seen && performance.now() - since < LONGEST_HOLD_MS)
      setImmediate(releaseOnceQuiet, since, held.length);
    else for (const socket of held.splice(0)) socket.resume();
  }

  server.on('connection', (socket) =>
    // The HTTP server starts to read in the next tick.
    socket.once('resume', () => {
      if (held.push(socket.pause()) === 1) setImmediate(releaseOnceQuiet, performance.now(), 0);
    }),
  );
}
