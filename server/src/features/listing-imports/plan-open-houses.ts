import { formatSpan, type Instant } from '@open-house/contract/core/time';
import { eventSpan, isSameSpan, overlaps, type Span } from '@open-house/contract/events/span';
import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { timeZoneOf, WHOLLY_EASTERN_STATES } from '../listings/time-zone';
import { readSpan, type OpenHouseCells } from './dates';
import type { Home } from './facts';
import { shorten } from './row-reader';
import type { ComingEvent, SavedHome } from './saved-homes';

const MAX_NEW_PER_HOME = 50;

export interface OpenHousePlan {
  openHouses: Span[];
  moves: { event: ComingEvent; to: Span }[];
  cancellations: ComingEvent[];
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

interface Times extends Pick<OpenHousePlan, 'pastOpenHouses' | 'warnings'> {
  listed: Span[];
  calledOff: Span[];
}

function readTimes(given: OpenHouseCells[], home: Home, now: Instant, isDayFirst: boolean): Times {
  const times: Times = { listed: [], calledOff: [], pastOpenHouses: 0, warnings: [] };
  for (const cells of given) {
    const span = readSpan(cells, timeZoneOf(home), isDayFirst);
    const words = shorten(`${cells.day} ${cells.start} – ${cells.end}`.trim());
    if (cells.isCancelled) times.calledOff.push(...(span ? [span] : []));
    else if (!span)
      times.warnings.push(
        `The open house “${words}” needs a date, a start and an end, with AM or PM.`,
      );
    else if (span.end <= now) times.pastOpenHouses += 1;
    else if (eventSpan.isValidSync(span)) times.listed.push(span);
    else times.warnings.push(`The open house “${words}” lasts more than a day.`);
  }
  return times;
}

/** How a row changes its listing's coming events. */
export function planOpenHouses(
  given: OpenHouseCells[],
  home: Home,
  saved: SavedHome | undefined,
  { now, isDayFirst }: { now: Instant; isDayFirst: boolean },
): OpenHousePlan {
  const { listed, calledOff, ...notes } = readTimes(given, home, now, isDayFirst);
  const isAmong = (spans: Span[], span: Span): boolean =>
    spans.some((one) => isSameSpan(one, span));
  const wasImported = (span: Span): boolean => isAmong(saved?.importedOpenHouses ?? [], span);
  const coming = saved?.comingEvents ?? [];
  const scheduled = coming.filter(({ isCancelled }) => !isCancelled);
  // As an earlier file made them, and no longer in this one.
  const dropped = scheduled.filter(
    (event) => event.type === 'open_house' && wasImported(event) && !isAmong(listed, event),
  );
  const vacated = dropped.filter(({ start }) => start > now);
  const held = coming.filter((event) => event.type === 'open_house' && !vacated.includes(event));

  const fresh: Span[] = [];
  for (const span of listed.filter((one) => !wasImported(one))) {
    const twin = [...held, ...fresh].find((one) => overlaps(one, span));
    if (twin && isSameSpan(twin, span)) continue;
    const when = (one: Span): string => formatSpan(one, timeZoneOf(home));
    const obstacle = twin ? `the listing has one for ${when(twin)}` : whyNoEvent(home, fresh);
    if (obstacle) notes.warnings.push(`No open house is added for ${when(span)}: ${obstacle}.`);
    else fresh.push(span);
  }

  const moves = pairUp(vacated, fresh);
  const isMoved = (event: ComingEvent): boolean => moves.some((move) => move.event === event);
  return {
    ...notes,
    moves,
    openHouses: fresh.filter((span) => !moves.some(({ to }) => to === span)),
    cancellations: hasLeftMarket(home.status)
      ? scheduled
      : dropped.filter((event) => isAmong(calledOff, event) && !isMoved(event)),
  };
}

/** New hours on the same day go together, and then the rest in their order. */
function pairUp(events: ComingEvent[], spans: Span[]): OpenHousePlan['moves'] {
  const moves: OpenHousePlan['moves'] = [];
  const free = new Set(spans);
  for (const fits of [overlaps, () => true])
    for (const event of events.filter((one) => !moves.some((move) => move.event === one))) {
      const to = [...free].find((span) => fits(span, event));
      if (to && free.delete(to)) moves.push({ event, to });
    }
  return moves;
}
