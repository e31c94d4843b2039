import { isDeepStrictEqual } from 'node:util';
import type { Instant } from '@open-house/contract/core/time';
import { hasLeftMarket, isOnMarket } from '@open-house/contract/listings/listing';
import { factsOf, type Facts, type Home } from '../listing-imports/facts';
import { planHome, type Plan } from '../listing-imports/plan';
import type { FileHome } from '../listing-imports/read-row';
import { toWrite, type Owners, type Write } from '../listing-imports/save-plans';
import type { SavedHome } from '../listing-imports/saved-homes';
import { hasMoved } from '../listings/has-moved';
import { WITHHELD } from '../listings/withheld';
import type { FeedHome } from './read-record';

export const NOBODY: Owners = { agentId: null, teamId: null };

/** Nobody here has a use for these of an unclaimed home, so they are erased and not only hidden. */
const ERASED = { ...WITHHELD, description: '' };

type HomeInFeed = Pick<
  FeedHome,
  'given' | 'problem' | 'isGone' | 'mayDisplay' | 'isOffered' | 'credit'
>;

export function rowOf(facts: Facts, mlsNumber?: string): FileHome {
  return {
    row: 0,
    mlsNumber,
    facts,
    filledIn: facts,
    mayShowOnline: true,
    openHouses: [],
    unread: new Map(),
  };
}

function planRow(given: FileHome, saved: SavedHome | undefined, now: Instant): Plan | string {
  const plan = planHome(given, saved, { now, isDayFirst: false, overwrite: false });
  if ('reason' in plan) return plan.reason;
  return saved || isOnMarket(plan.home.status) ? plan : 'It has no ZIP.';
}

function replace(saved: SavedHome, home: Home, mlsNumber = saved.mlsNumber): Plan {
  const isSame = isDeepStrictEqual(factsOf(saved), factsOf(home)) && mlsNumber === saved.mlsNumber;
  const noEvents = { openHouses: [], moves: [], cancellations: [], pastOpenHouses: 0 };
  const noEdits = { imported: saved.imported ?? {}, conflicts: [], warnings: [] };
  return {
    outcome: isSame ? 'unchanged' : 'updated',
    given: rowOf({}),
    saved,
    home,
    mlsNumber,
    ...noEvents,
    ...noEdits,
  };
}

/** Nobody edits it here, so it is what the feed says, blanks included. */
function planUnclaimed(
  { given, isOffered, mayDisplay }: HomeInFeed,
  saved: SavedHome,
  now: Instant,
): Plan {
  const fresh = given && isOffered ? planRow(given, undefined, now) : '';
  if (typeof fresh === 'string') {
    const status = (given?.facts.status ?? saved.status) === 'closed' ? 'closed' : 'withdrawn';
    return replace(saved, { ...saved, status, ...(!mayDisplay && ERASED) });
  }
  const keepsGeocoded = fresh.home.lat === null && !hasMoved(saved, fresh.home);
  return replace(
    saved,
    { ...fresh.home, ...(keepsGeocoded && { lat: saved.lat, lng: saved.lng }) },
    fresh.mlsNumber,
  );
}

/** As with a file, the agent's edits stay. But the listing service says when a listing begins and ends. */
function planClaimed({ given, isGone }: HomeInFeed, saved: SavedHome, now: Instant): Plan {
  const mayEnd = isOnMarket(saved.status) && !saved.hasOpenClosing;
  const row = given ?? rowOf(isGone && mayEnd ? { status: 'withdrawn' } : {});
  const ends = mayEnd && hasLeftMarket(row.facts.status ?? saved.status);
  const begins = !saved.feedCredit && !isOnMarket(saved.status);
  const imported = { ...saved.imported, ...((begins || ends) && { status: saved.status }) };
  const plan = planRow(row, { ...saved, imported }, now);
  return typeof plan === 'string' ? replace(saved, saved) : plan;
}

function withFeedState(write: Write, { isGone, mayDisplay, credit }: HomeInFeed): Write {
  if (isGone) return write;
  const others = write.hiddenFor.filter((reason) => reason !== 'not_for_display');
  const hiddenFor = mayDisplay ? others : [...others, 'not_for_display' as const];
  const isSame =
    hiddenFor.length === write.hiddenFor.length && isDeepStrictEqual(write.feedCredit, credit);
  return isSame
    ? write
    : { ...write, hiddenFor, feedCredit: credit, outcome: write.saved ? 'updated' : 'created' };
}

export function planChange(home: HomeInFeed, saved: SavedHome, now: Instant): Write {
  const plan = (saved.agentId ? planClaimed : planUnclaimed)(home, saved, now);
  return withFeedState(toWrite(plan, { ...NOBODY, agentId: saved.agentId }), home);
}

/** Or why it cannot be listed. */
export function planArrival(
  home: HomeInFeed,
  given: FileHome,
  owners: Owners,
  now: Instant,
): Write | string {
  const plan = planRow(given, undefined, now);
  return typeof plan === 'string' ? plan : withFeedState(toWrite(plan, owners), home);
}
