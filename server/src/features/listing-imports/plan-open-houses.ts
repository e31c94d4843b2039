import { formatSpan, type Instant } from '@open-house/contract/core/time';
import { hasLeftMarket } from '@open-house/contract/events/event-rules';
import { overlaps, type Span } from '@open-house/contract/events/span';
import { timeZoneOf, WHOLLY_EASTERN_STATES } from '../listings/time-zone';
import { readSpan, type OpenHouseCells } from './dates';
import type { Home } from './facts';
import { shorten } from './row-reader';
import type { SavedHome } from './saved-homes';

const MAX_NEW_PER_HOME = 50;

export interface OpenHousePlan {
  openHouses: Span[];
  pastOpenHouses: number;
  warnings: string[];
}

function whyNoEvent({ status, state, zip, lat }: Home, planned: Span[]): string | undefined {
  if (hasLeftMarket(status)) return 'the home is off the market';
  if (!zip && lat === null && !WHOLLY_EASTERN_STATES.includes(state))
    return 'its time zone is not known yet';
  return planned.length < MAX_NEW_PER_HOME
    ? undefined
    : `a home takes ${MAX_NEW_PER_HOME} at a time`;
}

/** Those of a row's open houses that are still to come, and that the listing does not have yet. */
export function planOpenHouses(
  given: OpenHouseCells[],
  home: Home,
  saved: SavedHome | undefined,
  { now, isDayFirst }: { now: Instant; isDayFirst: boolean },
): OpenHousePlan {
  const plan: OpenHousePlan = { openHouses: [], pastOpenHouses: 0, warnings: [] };

  function consider(cells: OpenHouseCells): unknown {
    const timeZone = timeZoneOf(home);
    const span = readSpan(cells, timeZone, isDayFirst);
    if (!span) {
      const words = shorten(`${cells.day} ${cells.start} – ${cells.end}`.trim());
      return plan.warnings.push(
        `The open house “${words}” needs a date, a start and an end, with AM or PM.`,
      );
    }
    if (span.end <= now) return (plan.pastOpenHouses += 1);

    const twin = [...(saved?.comingOpenHouses ?? []), ...plan.openHouses].find((one) =>
      overlaps(one, span),
    );
    const isSame = twin?.start === span.start && twin.end === span.end;
    if (isSame || (!twin && saved?.importedOpenHouses?.includes(span.start))) return undefined;
    const obstacle = twin
      ? `the listing has one for ${formatSpan(twin, timeZone)}`
      : whyNoEvent(home, plan.openHouses);
    if (!obstacle) return plan.openHouses.push(span);
    return plan.warnings.push(
      `No open house is added for ${formatSpan(span, timeZone)}: ${obstacle}.`,
    );
  }

  given.forEach(consider);
  return plan;
}
