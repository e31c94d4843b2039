import { isOnMarket } from '@open-house/contract/listings/listing';
import { hasMoved } from '../listings/has-moved';
import { EDITABLE_FACTS, type EditableFact, type Facts, type Home } from './facts';
import type { SavedHome } from './saved-homes';

export interface Merge {
  home: Home;
  /** What imports have now written to it. */
  imported: Facts;
  /** Where the file disagrees with an edit made in the app. */
  conflicts: EditableFact[];
}

const isEdited = (saved: Home, imported: Facts, name: keyof Home): boolean =>
  (saved[name] ?? '') !== (imported[name] ?? '');

/** Coordinates belong to an address, and an agent's "I'm at the property" beats a file's. */
function positionFor(home: Home, saved: Home, imported: Facts, file: Facts): Partial<Home> {
  const isFilesPlace = file.lat !== undefined && !hasMoved(home, file);
  const files = { lat: file.lat, lng: file.lng };
  if (hasMoved(saved, home)) return isFilesPlace ? files : { lat: null, lng: null };
  return isFilesPlace && (saved.lat === null || !isEdited(saved, imported, 'lat')) ? files : {};
}

/**
 * A file changes a fact only while the app holds what the two last agreed on, unless told to.
 * `alsoTaken` are facts in which the file is known to be ahead of the app.
 */
export function merge(
  saved: SavedHome,
  file: Facts,
  overwrite: boolean,
  alsoTaken: EditableFact[],
): Merge {
  const imported = saved.imported ?? {};
  const differing = EDITABLE_FACTS.filter((name) => (file[name] ?? saved[name]) !== saved[name]);
  const conflicts = differing.filter(
    (name) => isEdited(saved, imported, name) && !alsoTaken.includes(name),
  );
  const agreed: Facts = Object.fromEntries(
    EDITABLE_FACTS.filter(
      (name) => file[name] !== undefined && (overwrite || !conflicts.includes(name)),
    ).map((name) => [name, file[name]]),
  );

  const position = positionFor({ ...saved, ...agreed }, saved, imported, file);
  return {
    home: { ...saved, ...agreed, ...position },
    imported: { ...imported, ...agreed, ...(position.lat && { lat: position.lat }) },
    conflicts,
  };
}

/** Why a home cannot take the status that its row gives it. */
export function whyStatusWaits(
  saved: SavedHome | undefined,
  { status, zip }: Facts,
  mayShowOnline: boolean,
): string | undefined {
  if (saved?.hasOpenClosing && status === 'active' && saved.status !== status)
    return 'Not made active, because it has an accepted offer here. End its closing first.';
  if (saved && isOnMarket(saved.status)) {
    const isMeantToHide = status === 'draft' || (!mayShowOnline && isOnMarket(status ?? 'active'));
    return isMeantToHide
      ? 'It is on the market here, but not public in the file. Withdraw it if need be.'
      : undefined;
  }
  if (saved && saved.status !== 'draft' && status === 'draft')
    return "It stays off the market, since a published home can't go back to draft.";
  if (!status || status === 'draft') return undefined;
  if (!mayShowOnline) return 'Not published, because the file says not to show it online.';
  if (isOnMarket(status) && !(zip ?? saved?.zip))
    return 'Not published, because it has no ZIP. Once we find one, publish it or import again.';
  return undefined;
}
