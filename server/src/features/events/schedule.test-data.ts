import { HOUR, later } from '@open-house/contract/core/time';
import { spanFrom } from '@open-house/contract/events/span';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';

/** A home on the market with an empty schedule, and the people around it. */
export async function emptySchedule(server, cast, facts) {
  const [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
  const listing = await cast.listing(agent, facts);
  const now = server.clock.now();
  /** A span that starts so many hours after the home was listed. */
  const hoursAhead = (hours, length = HOUR) => spanFrom(later(now, hours * HOUR), length);
  const seller = await cast.seller(agent, listing);
  return { agent, buyer, seller, listing, listingId: listing.id, hoursAhead };
}

/** All that a person has been told, in alphabetical order. */
export async function noticeTitlesOf(person) {
  const { items } = await person.call(notificationsApi.list);
  return items.map(({ title }) => title).sort();
}
