import { addDays, weekdayOf } from '@open-house/contract/core/days';
import { dayOf, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { sql } from 'kysely';
import type { Condition } from './conditions';

// One span serves both zones, since no open house starts in the midnight hour where they differ.
const FIRST_ZONE = 'America/New_York';
const LAST_ZONE = 'America/Chicago';

export interface Weekend {
  now: Instant;
  saturday?: Instant;
  monday?: Instant;
}

export function weekendOf(now: Instant): Weekend {
  const today = dayOf(now, LAST_ZONE);
  const daysToSunday = (7 - weekdayOf(today)) % 7;
  const midnight = (daysAhead: number, zone: string): Instant =>
    fromWallClock(addDays(today, daysAhead), zone);
  return {
    now,
    saturday: midnight(daysToSunday - 1, FIRST_ZONE),
    monday: midnight(daysToSunday + 1, LAST_ZONE),
  };
}

/** True of a row named `events` that is an open house that weekend, and not yet over. */
export function isWeekendOpenHouse({ now, saturday, monday }: Weekend): Condition {
  return sql`events.type = 'open_house' and cancelled_at is null and "end" > ${now}
    and start >= ${saturday} and start < ${monday}`;
}

/** True of a row named `listings`. Unlike `exists`, it is never planned as a join of whole tables. */
export function isOpenOn(weekend: Weekend): Condition {
  return sql`open_until > greatest(${weekend.now}::timestamptz, ${weekend.saturday}) and (
    select true from events
    where week_of(start) = week_of(${weekend.saturday}) and listing_id = listings.id
      and ${isWeekendOpenHouse(weekend)}
    limit 1
  )`;
}
