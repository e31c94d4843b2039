import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { spanFrom } from '@open-house/contract/events/span';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';

export async function scene({ buyer, event, teamAgent }) {
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  const longer = spanFrom(event.start, 3 * HOUR);
  return {
    inputs: {
      create: { type: 'open_house', ...spanFrom(later(event.start, DAY), HOUR) },
      update: longer,
      pickHost: { hostId: teamAgent.id },
      end: {},
      cancel: {},
    },
  };
}
