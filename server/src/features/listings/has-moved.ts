// Boston has several Washington Streets, which only the ZIP tells apart.
const ADDRESS_PARTS = ['address', 'city', 'state', 'zip'] as const;

type Address = Partial<Record<(typeof ADDRESS_PARTS)[number], string | null>>;

// prettier-ignore
const SHORT_FORMS = new Map(Object.entries({
  alley: 'aly', av: 'ave', avenue: 'ave', boulevard: 'blvd', circle: 'cir', court: 'ct', cove: 'cv',
  crescent: 'cres', crossing: 'xing', drive: 'dr', extension: 'ext', heights: 'hts', highway: 'hwy',
  hill: 'hl', landing: 'lndg', lane: 'ln', parkway: 'pkwy', place: 'pl', plaza: 'plz', point: 'pt',
  ridge: 'rdg', road: 'rd', route: 'rte', rt: 'rte', square: 'sq', street: 'st', terr: 'ter',
  terrace: 'ter', trail: 'trl', turnpike: 'tpke', wy: 'way', fort: 'ft', mount: 'mt', saint: 'st',
  north: 'n', south: 's', east: 'e', west: 'w',
  northeast: 'ne', northwest: 'nw', southeast: 'se', southwest: 'sw',
}));

const UNIT = /(?:\b(?:apt|apartment|unit|suite|ste)\b[ .#]*|# *)[\w-]+$/;

const plainly = (part: string): string =>
  (
    part
      .toLowerCase()
      .replace(UNIT, '')
      .replace(/[.'’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? []
  )
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join(' ');

/** A missing ZIP filled in, a unit's number or another way to write it is still the same building. */
export function hasMoved(from: Address, to: Address): boolean {
  return ADDRESS_PARTS.some(
    (part) => from[part] && to[part] && plainly(from[part]) !== plainly(to[part]),
  );
}
