import { plainly } from './street-address';

// Boston has several Washington Streets, which only the ZIP tells apart.
const ADDRESS_PARTS = ['address', 'city', 'state', 'zip'] as const;

type Address = Partial<Record<(typeof ADDRESS_PARTS)[number], string | null>>;

/** A missing ZIP filled in, a unit's number or another way to write it is still the same building. */
export function hasMoved(from: Address, to: Address): boolean {
  return ADDRESS_PARTS.some(
    (part) => from[part] && to[part] && plainly(from[part]) !== plainly(to[part]),
  );
}
