import { addDays } from '@open-house/contract/core/days';
import { dayOf, type Instant } from '@open-house/contract/core/time';
import { IMPORT_FIELDS } from '@open-house/contract/listing-imports/choices';
import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import { hasLeftMarket, isOnMarket } from '@open-house/contract/listings/listing';
import { addressKey, isSameNumber } from '../listings/identity';
import { isListedAhead } from '../listings/listed-ahead';
import { timeZoneOf } from '../listings/time-zone';
import { zipMismatch } from '../listings/zip-mismatch';
import {
  ALL_FACTS,
  REQUIRED_FACTS,
  withoutBlanks,
  type EditableFact,
  type Facts,
  type Home,
} from './facts';
import { merge, whyStatusWaits, type Merge } from './merge';
import { planOpenHouses, type OpenHousePlan } from './plan-open-houses';
import type { FileHome } from './read-row';
import type { SavedHome } from './saved-homes';

const UNKNOWN = { ...Object.fromEntries(ALL_FACTS.map((name) => [name, null])), description: '' };

/** What importing one row would do. The preview shows it, and the import saves it. */
export interface Plan extends Merge, OpenHousePlan {
  outcome: 'created' | 'updated' | 'unchanged';
  given: FileHome;
  saved: SavedHome | undefined;
  mlsNumber: string | null;
}

interface Planning {
  now: Instant;
  isDayFirst: boolean;
  overwrite: boolean;
}

/** Takes facts that have all the required ones. */
function create(facts: Facts): Merge {
  const imported = { ...facts, status: facts.status ?? 'draft' };
  return { home: { ...UNKNOWN, ...imported } as Home, imported, conflicts: [] };
}

function update(
  saved: SavedHome,
  file: Facts,
  isRelisted: boolean,
  { overwrite }: Planning,
): Merge {
  // An offer that was noted in the app has led to the sale.
  const hasSold = saved.status === 'under_offer' && file.status === 'closed';
  const ahead: EditableFact[] = isRelisted ? ['status', 'price', 'listedOn'] : [];
  if (hasSold && !saved.hasOpenClosing) ahead.push('status');
  // The agent's own spelling of the address is no disagreement.
  const isRespelled =
    saved.imported?.address !== saved.address && addressKey(file) === addressKey(saved);
  const merged = merge(
    saved,
    isRespelled && !overwrite && file.address !== saved.address
      ? { ...file, address: undefined }
      : file,
    overwrite,
    ahead,
  );
  const startsAfresh =
    isRelisted || (hasLeftMarket(saved.status) && isOnMarket(merged.home.status));
  if (!startsAfresh || file.listedOn) return merged;
  return {
    ...merged,
    home: { ...merged.home, listedOn: null },
    imported: { ...merged.imported, listedOn: undefined },
  };
}

/** Days on the market date only a new listing, or the same file would move the date each day. */
function firstFactsOf({ filledIn, daysListed }: FileHome, now: Instant): Facts {
  if (filledIn.listedOn || !daysListed) return filledIn;
  return { ...filledIn, listedOn: addDays(dayOf(now, timeZoneOf(filledIn)), -daysListed) };
}

export function planHome(
  given: FileHome,
  saved: SavedHome | undefined,
  planning: Planning,
): Plan | RowNote {
  const { row, unread } = given;
  const facts = saved ? given.facts : firstFactsOf(given, planning.now);
  const missing = saved ? undefined : REQUIRED_FACTS.find((name) => facts[name] === undefined);
  if (missing)
    return {
      row,
      reason: unread.get(missing) ?? `It has no ${IMPORT_FIELDS[missing].toLowerCase()}.`,
    };

  const wait = whyStatusWaits(saved, facts, given.mayShowOnline);
  const isAhead = isListedAhead(facts, planning.now);
  const usable = withoutBlanks({
    ...facts,
    ...(wait && { status: undefined }),
    ...(isAhead && { listedOn: undefined }),
  });
  const isRenumbered = Boolean(given.mlsNumber) && !isSameNumber(saved?.mlsNumber, given.mlsNumber);
  const merged = saved
    ? update(saved, usable, isRenumbered && saved.mlsNumber !== null, planning)
    : create(usable);
  const isPlaceNew = merged.home.state !== saved?.state || merged.home.zip !== saved.zip;
  const mismatch = isPlaceNew && zipMismatch(merged.home);
  if (mismatch) return { row, reason: mismatch.message };

  const events = planOpenHouses(given.openHouses, merged.home, saved, planning);
  const hasChanged =
    isRenumbered ||
    events.openHouses.length + events.moves.length + events.cancellations.length > 0 ||
    ALL_FACTS.some((name) => merged.home[name] !== saved?.[name]);

  const warnings = [...unread.values(), ...events.warnings];
  if (wait) warnings.push(wait);
  if (isAhead) warnings.push('Its listing date is in the future, so it is not used.');
  if (!saved && !facts.status && !unread.has('status'))
    warnings.push('Not published, because it has no status.');
  return {
    given,
    saved,
    mlsNumber: (isRenumbered ? given : saved)?.mlsNumber ?? null,
    ...merged,
    ...events,
    warnings,
    outcome: saved ? (hasChanged ? 'updated' : 'unchanged') : 'created',
  };
}
