// Ids, tokens, codes and made-up phone numbers. The look-behind spares the parts of an instant.
const DRAWN = /[\w-]{22,}|(?<![\w.])[2-9B-DF-HJKMNP-TV-Z]{5,}\b|\+1\d{10}|(?<=\) )\d{3}-\d{4}/g;
const INSTANT = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** All that stored rows hold, with each phone number also as it is shown. */
export const drawnIn = (text) =>
  new Set(text.replace(/\+1\d{3}(\d{3})(\d{4})/g, '$& ) $1-$2').match(DRAWN));

function couldTie(one, other) {
  const [ones, others] = [one, other].map((item) => item.match(INSTANT) ?? ['timeless']);
  return ones.some((instant) => others.includes(instant));
}

/** Lists break a tie in time by id, so neighbours of the same instant come in any order. */
function settleTies(items) {
  const runs = [];
  for (const item of items.map((each) => JSON.stringify(each))) {
    const run = runs.at(-1);
    if (run?.some((earlier) => couldTie(earlier, item))) run.push(item);
    else runs.push([item]);
  }
  return runs.flatMap((run) => run.sort()).map((item) => JSON.parse(item));
}

/**
 * Blanks what was drawn at random in one telling. What both tellings began with stays, so that a
 * buyer's own id or number still shows.
 */
export function withoutChance(value, isCommon) {
  if (typeof value === 'string')
    return value.replace(DRAWN, (word) => (isCommon(word) ? word : '…'));
  if (typeof value !== 'object' || value === null) return value;
  if (!Array.isArray(value)) {
    const entries = Object.entries(value).map(([key, each]) => [
      key,
      withoutChance(each, isCommon),
    ]);
    return Object.fromEntries(entries);
  }
  const items = value.map((item) => withoutChance(item, isCommon));
  return typeof items[0] === 'object' ? settleTies(items) : items;
}
