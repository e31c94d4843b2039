import { metersBetween } from '../visits/check-in-rules';

export interface Spot {
  lat: number | null;
  lng: number | null;
}

const METERS_A_MILE = 1609;
/** How much longer roads are than the straight line. */
const WINDING = 1.3;
const TOWN = { miles: 5, milesAnHour: 22 };
const HIGHWAY_MILES_AN_HOUR = 45;
const PARKING_MINUTES = 4;

/** To or from an address that could not be placed on the map. */
export const GUESSED_DRIVE_MINUTES = 20;

/** Door to door, from the straight line. It knows nothing of traffic or water. */
export function driveMinutes(from: Spot, to: Spot): number {
  if (from.lat === null || from.lng === null || to.lat === null || to.lng === null)
    return GUESSED_DRIVE_MINUTES;
  const meters = metersBetween({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });
  const miles = (meters / METERS_A_MILE) * WINDING;
  const inTown = Math.min(miles, TOWN.miles);
  const hours = inTown / TOWN.milesAnHour + (miles - inTown) / HIGHWAY_MILES_AN_HOUR;
  return Math.ceil(hours * 60) + PARKING_MINUTES;
}
