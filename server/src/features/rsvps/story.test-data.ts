import { DAY, later } from '@open-house/contract/core/time';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';

export const beforeVisit = ({ shopper, event }) =>
  shopper.call(rsvpsApi.save, { eventId: event.id });

/** This one is still to come when the story ends. */
export async function followUp({ server, cast, agent, listing, shopper }) {
  const plan = { start: later(server.clock.now(), 13 * DAY), capacity: 2 };
  await shopper.call(rsvpsApi.save, { eventId: (await cast.event(agent, listing, plan)).id });
}
