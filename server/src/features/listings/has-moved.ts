// Boston has several Washington Streets, which only the ZIP tells apart.
const ADDRESS_PARTS = ['address', 'city', 'state', 'zip'] as const;

type Address = Partial<Record<(typeof ADDRESS_PARTS)[number], string | null>>;

/** A missing ZIP filled in, or a change of letter case, is still the same house. */
export function hasMoved(from: Address, to: Address): boolean {
  return ADDRESS_PARTS.some(
    (part) => from[part] && to[part] && from[part].toLowerCase() !== to[part].toLowerCase(),
  );
}
