import { addDays, weekdayOf } from '@open-house/contract/core/days';
import { dayOf, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { sql, type RawBuilder } from 'kysely';

// One span serves both zones, since no open house starts in the midnight hour where they differ.
const FIRST_ZONE = 'America/New_York';
const LAST_ZONE = 'America/Chicago';

export interface Weekend {
  now: Instant;
  saturday: Instant;
  monday: Instant;
}

/** Working out a zone's midnight costs more than a search does, and the answer holds all week. */
let latest: Weekend | undefined;

export function weekendOf(now: Instant): Weekend {
  if (!latest || now < latest.now || now >= latest.monday) {
    const today = dayOf(now, LAST_ZONE);
    const sunday = addDays(today, (7 - weekdayOf(today)) % 7);
    latest = {
      now,
      saturday: fromWallClock(addDays(sunday, -1), FIRST_ZONE),
      monday: fromWallClock(addDays(sunday, 1), LAST_ZONE),
    };
  }
  return { now, saturday: latest.saturday, monday: latest.monday };
}

/** True of a row named `events` that is an open house that weekend, and not yet over. */
export function isWeekendOpenHouse({ now, saturday, monday }: Weekend): RawBuilder<boolean> {
  return sql`events.type = 'open_house' and cancelled_at is null and "end" > ${now}
    and start >= ${saturday} and start < ${monday}`;
}

/** True of a row named `home`. Unlike `exists`, it is never planned as a join of whole tables. */
export function isOpenOn(weekend: Weekend): RawBuilder<boolean> {
  return sql`home.open_until > greatest(${weekend.now}::timestamptz, ${weekend.saturday}) and (
    select true from events
    where week_of(start) = week_of(${weekend.saturday}) and listing_id = home.id
      and ${isWeekendOpenHouse(weekend)}
    limit 1
  )`;
}
