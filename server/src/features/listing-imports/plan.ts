import type { Instant } from '@open-house/contract/core/time';
import { IMPORT_FIELDS } from '@open-house/contract/listing-imports/choices';
import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import { ALL_FACTS, REQUIRED_FACTS, type Facts, type Home } from './facts';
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

export function planHome(
  given: FileHome,
  matches: SavedHome[],
  planning: Planning,
): Plan | RowNote {
  const { row, unread } = given;
  const [saved, another] = matches;
  if (another)
    return { row, reason: 'It matches several of your listings. Give each its own MLS number.' };
  const facts = saved ? given.facts : given.filledIn;
  const missing = saved ? undefined : REQUIRED_FACTS.find((name) => facts[name] === undefined);
  if (missing)
    return {
      row,
      reason: unread.get(missing) ?? `It has no ${IMPORT_FIELDS[missing].toLowerCase()}.`,
    };

  const wait = whyStatusWaits(saved, facts, given.mayShowOnline);
  const usable = wait ? { ...facts, status: undefined } : facts;
  const merged = saved
    ? merge(saved, saved.imported ?? {}, usable, planning.overwrite)
    : create(usable);
  const events = planOpenHouses(given.openHouses, merged.home, saved, planning);
  const hasChanged =
    events.openHouses.length > 0 || ALL_FACTS.some((name) => merged.home[name] !== saved?.[name]);

  const warnings = [...unread.values(), ...events.warnings];
  if (wait) warnings.push(wait);
  if (!saved && !facts.status && !unread.has('status'))
    warnings.push('Not published, because it has no status.');
  return {
    given,
    saved,
    ...merged,
    ...events,
    warnings,
    outcome: saved ? (hasChanged ? 'updated' : 'unchanged') : 'created',
  };
}
