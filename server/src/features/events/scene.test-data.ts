import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { spanFrom } from '@open-house/contract/events/span';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';

export async function scene({ buyer, event }) {
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  const longer = spanFrom(event.start, 3 * HOUR);
  return {
    allowed: { eventAgent: ['agent'] },
    inputs: {
      create: { type: 'open_house', ...spanFrom(later(event.start, DAY), HOUR) },
      clashes: longer,
      update: longer,
      end: {},
      cancel: {},
    },
  };
}
