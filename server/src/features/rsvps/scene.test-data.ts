import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { CONSUMERS } from '../../../test/world';

export async function scene({ buyer, event }) {
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  return { allowed: { eventGuest: CONSUMERS }, inputs: { save: {}, cancel: {} } };
}
