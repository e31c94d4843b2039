import { valuesOf } from '@open-house/contract/core/words';
import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { SearchFilters } from '@open-house/contract/search/filters';

// As in the `layout` column, where larger homes share the top step.
const TOP_BEDS = 8;
const TOP_BATHS = 6;

function stepsFrom(least: number | null | undefined, top: number): number[] {
  const first = Math.min(Math.floor(least ?? 0), top);
  return Array.from({ length: top - first + 1 }, (_, step) => first + step);
}

/** Every value of `listings.layout` that a matching home could have, separated by commas. */
export function layoutsFor({ type, minBeds, minBaths }: SearchFilters): string {
  const layouts = (type ? [type] : valuesOf(PROPERTY_TYPES)).flatMap((kind) =>
    stepsFrom(minBeds, TOP_BEDS).flatMap((beds) =>
      stepsFrom(minBaths, TOP_BATHS).map((baths) => `${kind}${beds}${baths}`),
    ),
  );
  return layouts.join();
}
