import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';

export async function beforeVisit({ shopper, listing, event: { start, end }, params }) {
  await shopper.call(favoritesApi.add, { listingId: listing.id });
  params.tourId = (await shopper.call(toursApi.planOpenHouses, { start, end })).id;
}

export async function visit({ shopper, params: { tourId } }) {
  const [{ time }] = (await shopper.call(toursApi.get, { tourId })).stops;
  await shopper.call(toursApi.sayLate, { tourId, lateMinutes: 10, lateFor: time.start });
}

export const evening = ({ shopper, params: { tourId } }) =>
  shopper.call(toursApi.cancel, { tourId });
