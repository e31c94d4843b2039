import type { Position } from '@open-house/contract/core/fields';
import type { Instant } from '@open-house/contract/core/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Caller } from './access/sessions';
import type { Database } from './db/database';
import type { Subscription } from './domain-events';
import type { CodeSender } from './features/accounts/code-sender';
import type { Feed } from './features/listing-feed/vendors';
import type { PushSender } from './features/notifications/push-sender';
import type { PhotoDeveloper } from './features/photos/developer';
import type { FileStore } from './files/store/file-store';
import type { SendRequest } from './outbound/send-request';
import type { MessageSender } from './senders/message-sender';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

export interface Geocoder {
  /** Null when the address has no match. Rejects when the service cannot be asked. */
  locate(home: {
    address: string;
    city: string;
    state: string;
    zip: string | null;
  }): Promise<(Position & { zip: string }) | null>;
}

export interface Senders {
  codeSender?: CodeSender;
  pushSender?: PushSender;
  messageSender?: MessageSender;
}

export interface OperatorChoices {
  minAppVersion?: string;
  privacyUrl?: string;
  termsUrl?: string;
  supportUrl?: string;
  supportEmail?: string;
  /** `origins` are the other hosts that its styles load from. */
  map?: { styleUrl: string; darkStyleUrl?: string; origins?: string[] };
  /** `system` and `systemKey` come from registering with Follow Up Boss. */
  followUpBoss?: { url: string; system?: string; systemKey?: string };
  feed?: Feed;
}

/** All that an entry point hands in. */
export interface Dependencies extends Senders {
  db: Database;
  clock: Clock;
  geocoder: Geocoder;
  fileStore: FileStore;
  developPhoto: PhotoDeveloper;
  sendRequest: SendRequest;
  operator: OperatorChoices;
  /** Where people reach this server, with no trailing slash. Links and QR codes start with it. */
  publicUrl: string;
  /** Signs session tokens and keys the hashes of one-time codes. */
  secret: string;
}

export interface Services extends Dependencies {
  log: FastifyBaseLogger;
  subscriptions: readonly Subscription[];
}

/** What one request or job works with. It reads the clock once, so its writes agree on the time. */
export interface Context extends Services {
  now: Instant;
  /** Who is acting. A job has nobody. */
  caller?: Caller | null;
}

const isDeadlock = ({ code }: Error & { code?: string }): boolean => code === '40P01';

/** Runs the work with `db` as a transaction: its writes, notifications and jobs commit together. */
export function atomically<C extends Context, T>(
  context: C,
  work: (context: C) => Promise<T>,
): Promise<T> {
  if (context.db.isTransaction) return work(context);
  const attempt = (): Promise<T> =>
    context.db.transaction().execute((db) => work({ ...context, db }));
  // PostgreSQL ends a deadlock by undoing one side, which can then simply go second.
  return attempt().catch((error: Error) => (isDeadlock(error) ? attempt() : Promise.reject(error)));
}
