import { pathToFileURL } from 'node:url';
import { createServices } from './create-services';
import { openDatabase } from './db/database';
import type { PoolLimits } from './db/pool-limits';
import { feedIn } from './features/listing-feed/vendors';
import { censusGeocoder } from './features/listings/census-geocoder';
import { developInOwnProcess } from './features/photos/develop-in-own-process';
import { bucketStore } from './files/store/bucket-store';
import type { FileStore } from './files/store/file-store';
import { postgresStore } from './files/store/postgres-store';
import { guardedRequests } from './outbound/send-request';
import { systemClock, type Senders, type Services } from './services';
import { StartUpError, type Settings } from './settings';

const PHOTO_PROCESS = new URL('photo-process.js', import.meta.url);

async function loadSenders(path: string): Promise<Senders> {
  try {
    const module = (await import(pathToFileURL(path).href)) as {
      default: (env: NodeJS.ProcessEnv) => Senders;
    };
    return module.default(process.env);
  } catch (error) {
    throw new StartUpError(`SENDERS (${path}) could not be used: ${(error as Error).message}`);
  }
}

export const BUCKET_SETTINGS = [
  'S3_URL',
  'S3_REGION',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

export function bucketIn({
  S3_URL: url,
  S3_REGION: region,
  S3_ACCESS_KEY_ID: accessKeyId = '',
  S3_SECRET_ACCESS_KEY: secretAccessKey = '',
}: Pick<Settings, (typeof BUCKET_SETTINGS)[number]>): FileStore | undefined {
  return url ? bucketStore({ url, region, accessKeyId, secretAccessKey }) : undefined;
}

export async function productionServices(settings: Settings, pool: PoolLimits): Promise<Services> {
  const dependencies = {
    ...(settings.SENDERS ? await loadSenders(settings.SENDERS) : {}),
    db: openDatabase(settings.DATABASE_URL, pool),
    clock: systemClock,
    geocoder: censusGeocoder(settings.GEOCODER_URL),
    fileStore: bucketIn(settings) ?? postgresStore,
    developPhoto: developInOwnProcess(PHOTO_PROCESS),
    sendRequest: guardedRequests(),
    operator: {
      minAppVersion: settings.MIN_APP_VERSION,
      privacyUrl: settings.PRIVACY_URL,
      termsUrl: settings.TERMS_URL,
      supportUrl: settings.SUPPORT_URL,
      supportEmail: settings.SUPPORT_EMAIL,
      map: {
        styleUrl: settings.MAP_STYLE_URL,
        darkStyleUrl: settings.MAP_DARK_STYLE_URL,
        origins: settings.MAP_ORIGINS?.split(','),
      },
      followUpBoss: {
        url: settings.FOLLOW_UP_BOSS_URL,
        system: settings.FOLLOW_UP_BOSS_SYSTEM,
        systemKey: settings.FOLLOW_UP_BOSS_SYSTEM_KEY,
      },
      feed: feedIn(settings),
    },
    publicUrl: settings.PUBLIC_URL,
    secret: settings.SECRET,
  };
  return createServices(dependencies, settings.LOG_LEVEL);
}
