import pg from 'pg';
import { connectionConfig, watchForFailover } from '../db/connections';
import { API_POOL } from '../db/pool-limits';
import { LIVE_CHANNEL, type Envelope } from './announce';

const RECONNECT_MS = 500;

interface Listener {
  onEnvelope(envelope: Envelope): void;
  /** The connection is back, and whatever was sent meanwhile is gone. */
  onResumed(): void;
}

/** Holds one LISTEN connection, through any outage. Resolves with the function that ends it. */
export async function listen(
  connectionString: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    const attempt = new pg.Client(connectionConfig(connectionString, API_POOL.queryDeadlineMs));
    const hangUp = (): void => void attempt.end();
    client = attempt;
    attempt.on('error', hangUp);
    attempt.once('end', () => {
      if (!isStopped) retry = setTimeout(() => void connect(), RECONNECT_MS);
    });
    attempt.on('notification', ({ payload = '' }) =>
      listener.onEnvelope(JSON.parse(payload) as Envelope),
    );
    try {
      await attempt.connect();
      await attempt.query(`listen ${LIVE_CHANNEL}`);
      listener.onResumed();
    } catch {
      hangUp();
    }
  }

  await connect();
  const stopWatching = watchForFailover(connectionString, () => client.query('select'));
  return async () => {
    isStopped = true;
    stopWatching();
    clearTimeout(retry);
    await client.end();
  };
}
