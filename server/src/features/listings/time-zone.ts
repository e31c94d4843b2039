import tzLookup from '@photostructure/tz-lookup';
import { isWestFloridaTown, WEST_FLORIDA_ZIPS } from './west-florida';
import { zipTable } from './zip-table';

export const EASTERN = 'America/New_York';
const CENTRAL = 'America/Chicago';
const US_ZONES = /\/(New_York|Chicago|Denver|Boise|Phoenix|Los_Angeles|Anchorage|Juneau|Honolulu)$/;
export const WHOLLY_EASTERN_STATES = ['MA', 'CT', 'RI', 'NH', 'VT', 'ME', 'NY'];
const EAST_COAST_ZIPS = /^([012]|3[0-4])/;

export interface Whereabouts {
  city?: string | null;
  state?: string | null;
  zip?: string | null;
  lat?: number | null;
  lng?: number | null;
}

const zipsByStateAndCity = new Map<string, Map<string, string>>();

function anyZipIn({ city, state }: Whereabouts): string | undefined {
  if (!city || !state) return undefined;
  const byCity =
    zipsByStateAndCity.get(state) ??
    new Map(
      zipTable()
        .lookupByState(state)
        .map((area) => [area.city.toLowerCase(), area.zip]),
    );
  zipsByStateAndCity.set(state, byCity);
  return byCity.get(city.toLowerCase());
}

// The lookup's borders are a few miles out, which could put a border town on Canadian time.
function usZoneAt(lat?: number | null, lng?: number | null): string | undefined {
  const zone = lat != null && lng != null ? tzLookup(lat, lng) : '';
  return US_ZONES.test(zone) ? zone : undefined;
}

function zoneOfAddress(home: Whereabouts): string {
  if (WHOLLY_EASTERN_STATES.includes(home.state ?? '')) return EASTERN;
  if (home.state === 'FL')
    return !home.zip && isWestFloridaTown(home.city ?? '') ? CENTRAL : EASTERN;
  const zip = home.zip ?? anyZipIn(home);
  if (!zip || EAST_COAST_ZIPS.test(zip)) return EASTERN;
  const center = zipTable().lookup(zip);
  return usZoneAt(center?.latitude, center?.longitude) ?? EASTERN;
}

/** A home's zone: by its coordinates, else its ZIP, else its city. With none of them, Eastern. */
export function timeZoneOf(home: Whereabouts): string {
  const { zip, lat, lng } = home;
  // Along Florida's line the ZIP is surer than the coordinates.
  if (zip && WEST_FLORIDA_ZIPS.test(zip)) return CENTRAL;
  return usZoneAt(lat, lng) ?? zoneOfAddress(home);
}
