import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const TOO_MANY_CONNECTIONS = '53300';
const CONNECT_ATTEMPTS = 100;
const CONNECT_RETRY_MS = 100;

type OnConnect = Parameters<pg.Pool['connect']>[0];

/**
 * When PostgreSQL has no new connection to give, one that is already open soon comes free. The
 * waiting is the pool's own, since graphile-worker takes connections from it directly.
 */
export class PatientPool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: OnConnect): void;
  override connect(callback?: OnConnect): Promise<pg.PoolClient> | void {
    const connecting = this.connectPatiently();
    if (!callback) return connecting;
    connecting.then(
      (client) => callback(undefined, client, client.release.bind(client)),
      (error: Error) => callback(error, undefined, () => {}),
    );
  }

  private async connectPatiently(): Promise<pg.PoolClient> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await super.connect();
      } catch (error) {
        const isFull = error instanceof pg.DatabaseError && error.code === TOO_MANY_CONNECTIONS;
        if (!isFull || attempt === CONNECT_ATTEMPTS) throw error;
        await sleep(CONNECT_RETRY_MS);
      }
    }
  }
}
