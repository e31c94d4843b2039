import type { Input } from '@open-house/contract/core/endpoint';
import type { HomePlace } from '@open-house/contract/listings/place';
import type { toursApi } from '@open-house/contract/tours/endpoints';
import { rateLimit } from '../../access/rate-limit';
import type { SignedIn } from '../../access/roles';
import type { Context } from '../../services';
import { timeZoneOf } from '../listings/time-zone';
import { TOUR_CHANGES } from './change-tour';

/** With no match, or no answer, the place has no coordinates. Call it outside a transaction. */
export async function locate(
  context: Context & SignedIn,
  { zip = null, ...street }: Input<typeof toursApi.addAddress>,
): Promise<HomePlace> {
  await rateLimit(context, TOUR_CHANGES, context.caller.id);
  const match = await context.geocoder.locate({ ...street, zip }).catch((error: unknown) => {
    context.log.warn({ err: error }, 'tour stop not located');
    return null;
  });
  const { lat = null, lng = null } = match ?? {};
  const place = { ...street, id: null, lat, lng, zip: zip ?? (match?.zip || null) };
  return { ...place, timeZone: timeZoneOf(place) };
}
