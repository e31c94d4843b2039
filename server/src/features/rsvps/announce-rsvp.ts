import type { Event } from '@open-house/contract/events/event';
import { emit } from '../../domain-events';
import { announce, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import type { GuardedEvent } from '../events/access';
import { openHousesChanged } from '../events/domain-events';
import { whoMay } from '../parties/parties';

interface Answer {
  /** As they were before it. */
  places: Pick<Event, 'capacity' | 'rsvpCount'>;
  isGoing: boolean;
  alsoTo?: Audience;
}

export async function announceRsvp(
  context: Context,
  event: GuardedEvent,
  { places, isGoing, alsoTo = [] }: Answer,
): Promise<void> {
  const { hostId, listingId } = event;
  await announce(context, 'events', [hostId, ...whoMay(event, 'view'), ...alsoTo], listingId);
  const isLastPlace = places.capacity === places.rsvpCount + Number(isGoing);
  if (isLastPlace) await emit(context, openHousesChanged, { listingIds: [listingId] });
}
