import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import pg from 'pg';
import { PatientPool } from './patient-pool';

const PING_EVERY_MS = 1_000;
const MOST_MISSED_PINGS = 7;

try {
  // pg reads its default user from $USER, which can be empty.
  pg.defaults.user ||= userInfo().username;
} catch {
  // A container's user may have no name. The database's address must then give one.
}

const urlBySocket = new Map<Socket, string>();

/** For one client or a pool. A deadline of 0 is none. */
export function connectionConfig(url: string, queryDeadlineMs: number): pg.ClientConfig {
  return {
    connectionString: url,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // Compiling a query to machine code costs more than any of ours takes to run.
    options: '-c jit=off',
    statement_timeout: queryDeadlineMs,
    // The locks of a process that has vanished must not outlast it for long.
    idle_in_transaction_session_timeout: queryDeadlineMs,
    stream() {
      const socket = new Socket();
      urlBySocket.set(socket, url);
      return socket.once('close', () => urlBySocket.delete(socket));
    },
  };
}

export function createPool(
  url: string,
  { queryDeadlineMs = 0, ...config }: pg.PoolConfig & { queryDeadlineMs?: number } = {},
): pg.Pool {
  const pool = new PatientPool({
    ...connectionConfig(url, queryDeadlineMs),
    // Jobs that run every minute find theirs still open.
    idleTimeoutMillis: 90_000,
    // A full PostgreSQL would not give the last one back.
    min: 1,
    ...config,
  });
  // A cut connection fails its query and leaves the pool. Unheard, its event would end the process.
  const ignore = (): void => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/**
 * After a failover, open connections go silent and TCP takes many minutes to notice. So when a
 * ping goes unanswered, all of this process's connections are dropped. Gives the way to stop.
 */
export function watchForFailover(url: string, ping: () => Promise<unknown>): () => void {
  let missed: number | undefined;
  const answered = (): void => (missed = undefined);
  // Ticks are counted, not time, so that a busy process does not take its own delay for silence.
  const timer = setInterval(() => {
    if (missed === undefined) {
      missed = 0;
      ping().then(answered, answered);
    } else if (++missed >= MOST_MISSED_PINGS) {
      missed = 0;
      for (const [socket, itsUrl] of urlBySocket) if (itsUrl === url) socket.destroy();
    }
  }, PING_EVERY_MS);
  return () => clearInterval(timer);
}
