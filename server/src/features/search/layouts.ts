import { valuesOf } from '@open-house/contract/core/words';
import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { SearchFilters } from '@open-house/contract/search/filters';

// As in the `layout` column, where larger homes share the top step.
const TOP_BEDS = 8;
const TOP_BATHS = 6;

const stepOf = (least: number | null | undefined, top: number): number =>
  Math.min(Math.floor(least ?? 0), top);
const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);

const known = new Map<string, string>();

/** Every value of `listings.layout` that a matching home could have, separated by commas. */
export function layoutsFor({ type, minBeds, minBaths }: SearchFilters): string {
  const [leastBeds, leastBaths] = [stepOf(minBeds, TOP_BEDS), stepOf(minBaths, TOP_BATHS)];
  const key = `${type}${leastBeds}${leastBaths}`;
  const layouts =
    known.get(key) ??
    (type ? [type] : valuesOf(PROPERTY_TYPES))
      .flatMap((kind) => range(leastBeds, TOP_BEDS).map((beds) => kind + beds))
      .flatMap((start) => range(leastBaths, TOP_BATHS).map((baths) => start + baths))
      .join();
  known.set(key, layouts);
  return layouts;
}
