import { DAY, dayOf, later, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { sql } from 'kysely';
import type { Condition } from './conditions';

// One span serves both zones, since no open house starts in the midnight hour where they differ.
const FIRST_ZONE = 'America/New_York';
const LAST_ZONE = 'America/Chicago';

/** True of a row named `events` that is an open house this Saturday or Sunday, and not yet over. */
export function isWeekendOpenHouse(now: Instant): Condition {
  const today = `${dayOf(now, LAST_ZONE)}T00:00:00.000Z`;
  const daysToSunday = (7 - new Date(today).getUTCDay()) % 7;
  const midnight = (daysAhead: number, zone: string): Instant =>
    fromWallClock(later(today, daysAhead * DAY).slice(0, 10), zone);
  return sql`events.type = 'open_house' and cancelled_at is null and "end" > ${now}
    and start >= ${midnight(daysToSunday - 1, FIRST_ZONE)}
    and start < ${midnight(daysToSunday + 1, LAST_ZONE)}`;
}

/** True of a row named `listings`. Unlike `exists`, it is never planned as a join of whole tables. */
export function hasEvent(isWanted: Condition): Condition {
  return sql`(select true from events where listing_id = listings.id and ${isWanted} limit 1)`;
}
