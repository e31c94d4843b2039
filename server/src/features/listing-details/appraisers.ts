import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { hidesPastTaxes } from '@open-house/contract/listings/past-taxes';
import type { ListingRow } from '../listings/tables';
import { APPRAISER_DIRECTORY, APPRAISER_SITES } from './appraiser-sites';
import { floridaCountiesAt } from './florida-counties';

export function appraisersOf(
  home: Pick<ListingRow, 'state' | 'lat' | 'lng'>,
): ListingDetail['appraisers'] {
  if (!hidesPastTaxes(home)) return [];
  const { lat, lng } = home;
  const counties = lat === null || lng === null ? [] : floridaCountiesAt({ lat, lng });
  if (counties.length === 0)
    return [{ label: 'Find the county appraiser', url: APPRAISER_DIRECTORY }];
  return counties.map((county) => ({
    label: `${county} County appraiser`,
    url: APPRAISER_SITES[county] ?? APPRAISER_DIRECTORY,
  }));
}
