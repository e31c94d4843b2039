import type { Notification } from '../notifications/notification';

export const LIVE_PATH = '/api/live';
export const HEARTBEAT_MS = 25_000;

export type Topic =
  | 'accounts'
  | 'admin'
  | 'agreements'
  | 'clients'
  | 'closings'
  | 'compliance'
  | 'contacts'
  | 'events'
  | 'favorites'
  | 'follow-ups'
  | 'households'
  | 'listings'
  | 'messages'
  | 'notifications'
  | 'offers'
  | 'private-links'
  | 'reports'
  | 'requests'
  | 'safety'
  | 'saved-searches'
  | 'teams'
  | 'texting'
  | 'tours'
  | 'visits';

/** A hint on one of these may give the id of the listing that changed. No id means any. */
export const LISTING_TOPICS: readonly Topic[] = [
  'closings',
  'compliance',
  'events',
  'favorites',
  'listings',
  'offers',
  'reports',
  'requests',
  'visits',
];

/** The app's first and only message. A browser sends no token: its cookie holds it. */
export interface LiveGreeting {
  accountId: string;
  token?: string;
}

export type LiveMessage =
  /** Hints flow from here on. Earlier ones may have been missed, so everything is refetched. */
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'changed'; topic: Topic; id?: string }
  | { type: 'notification'; notification: Notification };
