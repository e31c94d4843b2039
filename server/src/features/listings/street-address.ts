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

const UNIT = /(?:(?:\b(?:apt|apartment|unit|suite|ste)\b|#)[ .:]*)+((?:lot |ph )?[\w-]+)$/;

/** One spelling for "12 North Elm Street" and "12 N. ELM ST". */
export const plainly = (part: string): string =>
  (
    part
      .toLowerCase()
      .replace(UNIT, '')
      .replace(/[.'’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? []
  )
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join(' ');

/** "4b" for an address that ends in "Apt. 4-B" or "#4B". Empty if it names none. */
export const unitOf = (address: string): string =>
  UNIT.exec(address.toLowerCase())?.[1]?.replace(/\W/g, '') ?? '';
