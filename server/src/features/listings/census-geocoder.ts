import { array, number, object, string } from 'yup';
import type { Geocoder } from '../../services';

const TIMEOUT_MS = 15_000;

const censusReply = object({
  result: object({
    addressMatches: array(
      object({
        coordinates: object({ x: number().required(), y: number().required() }),
        addressComponents: object({ zip: string().defined() }),
      }),
    ).required(),
  }),
});

/** The US Census Bureau's geocoder, which needs no key. Its points lie on the street. */
export function censusGeocoder(
  baseUrl = 'https://geocoding.geo.census.gov',
  timeoutMs = TIMEOUT_MS,
): Geocoder {
  return {
    async locate({ address, city, state, zip }) {
      const query = new URLSearchParams({
        street: address,
        city,
        state,
        ...(zip && { zip }),
        benchmark: 'Public_AR_Current',
        format: 'json',
      });
      const response = await fetch(`${baseUrl}/geocoder/locations/address?${query.toString()}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      // It refuses an address that it cannot read, and would again.
      if (response.status === 400) return null;
      if (!response.ok) throw new Error(`The Census geocoder answered ${response.status}.`);
      const [match] = censusReply.validateSync(await response.json()).result.addressMatches;
      if (!match) return null;
      const { x: lng, y: lat } = match.coordinates;
      return { lat, lng, zip: match.addressComponents.zip };
    },
  };
}
