import pg from 'pg';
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
    const attempt = new pg.Client({
      connectionString,
      keepAlive: true,
      connectionTimeoutMillis: 5_000,
    });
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
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
