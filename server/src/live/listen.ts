import pg from 'pg';
import { connectionConfig, watchForFailover } from '../db/connections';
import { API_POOL } from '../db/pool-limits';

const RECONNECT_MS = 500;

export interface Listener {
  channels: Record<string, (payload: string) => void>;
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
    attempt.on('notification', ({ channel, payload = '' }) =>
      listener.channels[channel]?.(payload),
    );
    try {
      await attempt.connect();
      for (const channel of Object.keys(listener.channels))
        await attempt.query(`listen ${channel}`);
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
