import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { HOUR } from '@open-house/contract/core/time';
import { spanFrom } from '@open-house/contract/events/span';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { EVERYONE } from '../../../test/world';

export async function scene({ buyer, seller, event }) {
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  const { url } = await seller.call(calendarApi.replaceAddress, {});
  return {
    allowed: { calendarSubscriber: EVERYONE },
    params: { linkToken: url.split('/').at(-2) },
    inputs: { clashes: spanFrom(event.start, 3 * HOUR) },
  };
}
