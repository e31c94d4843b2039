import { FEED_SETTINGS, feedIn, type Feed } from '../server/src/features/listing-feed/vendors';
import { readSettings } from '../server/src/settings';

export const feedInEnvironment = (): Feed | undefined =>
  feedIn(readSettings(process.env, [...FEED_SETTINGS]));
