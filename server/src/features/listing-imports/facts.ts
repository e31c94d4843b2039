import type { ListingRow } from '../listings/tables';

export const REQUIRED_FACTS = ['address', 'city', 'state', 'price', 'type'] as const;

/** What an agent can edit in the app, and so what a file can disagree with. */
export const EDITABLE_FACTS = [
  ...REQUIRED_FACTS,
  'zip',
  'status',
  'beds',
  'baths',
  'description',
  'squareFeet',
  'yearBuilt',
  'neighborhood',
  'monthlyFees',
  'yearlyTaxes',
  'lotSquareFeet',
  'parkingSpaces',
  'listedOn',
  'hasHoa',
  'isWaterfront',
] as const;
export type EditableFact = (typeof EDITABLE_FACTS)[number];

export const ALL_FACTS = [...EDITABLE_FACTS, 'lat', 'lng'] as const;

/** The part of a listing that an import writes. */
export type Home = Pick<ListingRow, (typeof ALL_FACTS)[number]>;

/** What a file says about a home. A blank cell says nothing. */
export type Facts = { [Name in keyof Home]?: NonNullable<Home[Name]> };

export function withoutBlanks(facts: Facts): Facts {
  const given: Record<string, unknown> = {};
  for (const name of ALL_FACTS) if (facts[name] !== undefined) given[name] = facts[name];
  return given;
}

export const factsOf = (home: Home): Home =>
  Object.fromEntries(ALL_FACTS.map((name) => [name, home[name]])) as Home;
