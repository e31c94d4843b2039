import type { LevelWithSilent } from 'pino';
import { createServices } from '../server/src/create-services';
import { API_POOL, WORKER_POOL, type PoolLimits } from '../server/src/db/pool-limits';
import { developPhoto } from '../server/src/features/photos/develop';
import { postgresStore } from '../server/src/files/store/postgres-store';
import { guardedRequests } from '../server/src/outbound/send-request';
import { systemClock, type Dependencies, type Services } from '../server/src/services';
import { FakeGeocoder } from './stand-ins/fake-geocoder';

/** Smaller than production's, so that `npm run dev` opens at most 16 connections in all. */
export const LOCAL_API_POOL: PoolLimits = { ...API_POOL, general: 4, prepared: 1 };
export const LOCAL_WORKER_POOL: PoolLimits = { ...WORKER_POOL, general: 3, prepared: 0 };

export function localServices(
  given: Pick<Dependencies, 'db' | 'publicUrl'> & Partial<Dependencies>,
  logLevel: LevelWithSilent = 'error',
): Services {
  const secret = 'for development and tests only, and never for production';
  return createServices(
    {
      clock: systemClock,
      geocoder: new FakeGeocoder(),
      fileStore: postgresStore,
      developPhoto,
      sendRequest: guardedRequests((address) => address === '127.0.0.1'),
      operator: {},
      secret,
      ...given,
    },
    logLevel,
  );
}
