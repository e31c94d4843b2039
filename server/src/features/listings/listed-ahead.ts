import type { Day } from '@open-house/contract/core/days';
import { dayOf, type Instant } from '@open-house/contract/core/time';
import { timeZoneOf, type Whereabouts } from './time-zone';

/** Its listing day has not come yet, and so would hold it at the top of the newest homes. */
export const isListedAhead = (
  home: Whereabouts & { listedOn?: Day | null },
  now: Instant,
): boolean => home.listedOn != null && home.listedOn > dayOf(now, timeZoneOf(home));
