import { createRequire } from 'node:module';
import tzLookup from '@photostructure/tz-lookup';
import type * as Zipcodes from 'zipcodes';

const EASTERN = 'America/New_York';
const US_ZONES = /\/(New_York|Chicago|Denver|Boise|Phoenix|Los_Angeles|Anchorage|Juneau|Honolulu)$/;

/** Florida west of the Apalachicola River, except Port St. Joe. */
const CENTRAL_FLORIDA_ZIPS = /^(?!3245[67])32[45]/;
const EAST_COAST_ZIPS = /^([012]|3[0-4])/;

// The lookup's borders are a few miles out, which would put Lubec, Maine on Canada's Atlantic time.
function usZoneAt(lat?: number | null, lng?: number | null): string | undefined {
  const zone = lat != null && lng != null ? tzLookup(lat, lng) : '';
  return US_ZONES.test(zone) ? zone : undefined;
}

function zoneOfZip(zip: string): string | undefined {
  if (EAST_COAST_ZIPS.test(zip)) return EASTERN;
  // The table takes 30 MB, and is needed only once an admin opens a state further west.
  const centre = (createRequire(import.meta.url)('zipcodes') as typeof Zipcodes).lookup(zip);
  return usZoneAt(centre?.latitude, centre?.longitude);
}

/** A home's zone, by its coordinates or else its ZIP. With neither, Eastern. */
export function timeZoneOf({
  zip,
  lat,
  lng,
}: {
  zip?: string | null;
  lat?: number | null;
  lng?: number | null;
}): string {
  // Along Florida's line the ZIP is the surer of the two.
  if (zip && CENTRAL_FLORIDA_ZIPS.test(zip)) return 'America/Chicago';
  return usZoneAt(lat, lng) ?? (zip ? zoneOfZip(zip) : undefined) ?? EASTERN;
}
