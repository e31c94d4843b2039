import Big from 'big.js';
import { object, type InferType } from 'yup';
import { choice, decimal, money, text, wholeNumber, zip } from '../core/fields';
import { formatMoney, parseMoney } from '../core/money';
import { state, STATE_NAMES } from '../core/states';
import { dotted, valuesOf } from '../core/words';
import { PROPERTY_TYPES } from '../listings/listing';
import { MAX_ROOMS } from '../listings/listing-input';

function isOrderedRange(min: unknown, max: unknown): boolean {
  const [low, high] = [min, max].map((bound) => typeof bound === 'string' && parseMoney(bound));
  return !low || !high || new Big(low).lte(high);
}

/** What a search asks of a home. A saved search keeps exactly these. */
export const searchFilters = object({
  city: text(80),
  state,
  zip,
  minPrice: money,
  maxPrice: money.test('order', 'The maximum is below the minimum.', (maxPrice, { parent }) =>
    isOrderedRange((parent as { minPrice: unknown }).minPrice, maxPrice),
  ),
  minBeds: wholeNumber(0, MAX_ROOMS),
  minBaths: decimal(0, MAX_ROOMS),
  type: choice(valuesOf(PROPERTY_TYPES)),
});
export type SearchFilters = InferType<typeof searchFilters>;

/** Only a name typed with no capitals gets them, since "Manchester-by-the-Sea" is right as it is. */
function capitalized(city: string): string {
  return city === city.toLowerCase()
    ? city.replace(/(^| )[a-z]/g, (first) => first.toUpperCase())
    : city;
}

/** "Portland, ME", "02139" or "Maine". Empty when no place is named. */
export function describePlace({ city, state, zip }: SearchFilters): string {
  const town = city
    ? [capitalized(city), state].filter(Boolean).join(', ')
    : state && STATE_NAMES[state];
  return [town, zip].filter(Boolean).join(' ');
}

/** "$400K" or "$1.25M", where that is exact. */
function formatRoundMoney(amount: string): string {
  const dollars = new Big(amount);
  const [unit, step, letter] = dollars.gte(1e6) ? [1e6, 1e4, 'M'] : [1e3, 1e3, 'K'];
  const isRound = dollars.gte(unit) && dollars.mod(step).eq(0);
  return isRound ? `$${dollars.div(unit).toString()}${letter}` : formatMoney(amount);
}

export function describePrice({ minPrice, maxPrice }: SearchFilters): string {
  if (minPrice && maxPrice) return `${formatRoundMoney(minPrice)}–${formatRoundMoney(maxPrice)}`;
  if (minPrice) return `From ${formatMoney(minPrice)}`;
  return maxPrice ? `Up to ${formatMoney(maxPrice)}` : '';
}

export function describeRooms({ minBeds, minBaths }: SearchFilters): string {
  return dotted(minBeds ? `${minBeds}+ bd` : null, minBaths ? `${minBaths}+ ba` : null);
}

/** "Boston, MA · Up to $600,000 · 3+ bd · Condo" */
export function describeFilters(filters: SearchFilters): string {
  const type = filters.type && PROPERTY_TYPES[filters.type];
  return (
    dotted(describePlace(filters), describePrice(filters), describeRooms(filters), type) ||
    'All homes'
  );
}

/** A filter's name in the app's address. Tabs take a parameter named `state` for their own, and crash. */
export const searchParamOf = (filter: string): string =>
  filter === 'state' ? 'stateCode' : filter;

/** The app's route that runs this search. */
export function searchRoute(filters: SearchFilters): `/buyer?${string}` {
  const given = valuesOf<keyof SearchFilters>(searchFilters.fields).flatMap((name) =>
    filters[name] == null ? [] : [`${searchParamOf(name)}=${encodeURIComponent(filters[name])}`],
  );
  return given.length > 0 ? `/buyer?${given.join('&')}` : '/buyer?sort=newest';
}
