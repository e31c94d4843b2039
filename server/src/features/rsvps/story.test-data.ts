import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';

export const beforeVisit = ({ shopper, event }) =>
  shopper.call(rsvpsApi.save, { eventId: event.id });
