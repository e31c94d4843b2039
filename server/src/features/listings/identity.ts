// When two records are one home. The form, files and the feed all go by this.
import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { sql, type RawBuilder } from 'kysely';
import { plainly, unitOf } from './street-address';
import type { ListingRow } from './tables';

// prettier-ignore
export const IDENTITY = [
  'address', 'city', 'state', 'zip', 'type', 'beds', 'squareFeet', 'price', 'status', 'mlsNumber',
] as const;

export type Identity = { [Name in (typeof IDENTITY)[number]]?: ListingRow[Name] | null };

/** Equal for every spelling of a street address and its unit. */
export const addressKey = ({ address }: Identity): string =>
  `${plainly(address ?? '')}#${unitOf(address ?? '')}`;

export const isSameNumber = (a?: string | null, b?: string | null): boolean =>
  Boolean(a) && a?.toLowerCase() === b?.toLowerCase();

/** The ZIP decides where both have one, since Dorchester is also Boston. */
function isSameAddress(a: Identity, b: Identity): boolean {
  const isSameTown =
    a.zip && b.zip
      ? a.zip === b.zip
      : a.state === b.state && plainly(a.city ?? '') === plainly(b.city ?? '');
  return isSameTown && addressKey(a) === addressKey(b);
}

export function isSameHome(a: Identity, b: Identity): boolean {
  const differs = (name: keyof Identity): boolean =>
    a[name] != null && b[name] != null && a[name] !== b[name];
  const types = [a.type, b.type];
  if (!isSameAddress(a, b) || (differs('type') && types.includes('land'))) return false;
  if (unitOf(a.address ?? '')) return true;
  // Many lots are at "0 Main St" or "TBD Main St", and some services leave a condo's unit out.
  if (!/^[1-9]/.test(a.address ?? '')) return !differs('price') && !differs('squareFeet');
  if (!types.includes('condo')) return true;
  return !(types.includes('multi') || differs('beds') || differs('squareFeet'));
}

/** A home that sold is another owner's by now, and an ended listing under another number is history. */
function mayBecome(saved: Identity, { status }: Identity): boolean {
  if (saved.mlsNumber) return saved.status !== 'closed' && !(status && hasLeftMarket(status));
  return saved.status !== 'closed' || status === 'closed';
}

/**
 * Which of one agent's own records a new one is: that with its MLS number, or else the same home,
 * typed in with no number or listed before under another. `isFree` leaves out those that the source
 * still lists in their own right.
 */
export function recordsOf<Saved extends Identity>(
  home: Identity,
  own: Saved[],
  isFree: (saved: Saved) => boolean,
): Saved[] {
  const numbered = own.filter(({ mlsNumber }) => isSameNumber(mlsNumber, home.mlsNumber));
  if (numbered.length > 0) return numbered;
  const found = own.filter((saved) =>
    home.mlsNumber
      ? isFree(saved) && mayBecome(saved, home) && isSameHome(saved, home)
      : isSameAddress(saved, home),
  );
  const current = found.filter(({ status }) => status && !hasLeftMarket(status));
  return current.length > 0 ? current : found;
}

/** True of the listings that have one of these MLS numbers, or might be at one of the addresses. */
export function mightBeAmong(homes: Identity[]): RawBuilder<boolean> {
  const all = (name: 'mlsNumber' | 'address'): string[] =>
    homes.flatMap((home) => home[name] ?? []);
  return sql`(lower(mls_number) = any(array(select lower(unnest(${all('mlsNumber')}::text[]))))
    or address_hint(address) = any(array(select address_hint(unnest(${all('address')}::text[])))))`;
}

/** True of any agent's listings that might be at one of these addresses. */
export function mightBeAt(homes: Identity[]): RawBuilder<boolean> {
  const [zips, addresses] = [homes.map(({ zip }) => zip), homes.map(({ address }) => address)];
  return sql`(zip || address_hint(address)) = any(array(
    select given.zip || address_hint(given.address)
    from unnest(${zips}::text[], ${addresses}::text[]) given (zip, address)
  ))`;
}
