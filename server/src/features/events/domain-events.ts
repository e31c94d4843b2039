import type { Span } from '@open-house/contract/events/span';
import type { DomainEvent } from '../../domain-events';
import type { GuardedListing } from '../listings/load-listing';
import type { GuardedEvent } from './access';

export const eventsCancelled: DomainEvent<{ eventIds: string[] }> = { name: 'eventsCancelled' };

/** Emitted just before the change, while the event still names its former host. */
export const hostChanging: DomainEvent<{ eventId: string; hostId: string }> = {
  name: 'hostChanging',
};

/** What anyone can see of these homes' open houses: their times, status or room for RSVPs. */
export const openHousesChanged: DomainEvent<{ listingIds: string[] }> = {
  name: 'openHousesChanged',
};

/** Their doors have closed. Emitted once for each, and never for one that was cancelled. */
export const eventsEnded: DomainEvent<{ events: GuardedEvent[] }> = { name: 'eventsEnded' };

/** A private showing is about to take this time, under its listing's lock. A subscriber may refuse. */
export const showingTimeClaimed: DomainEvent<{
  listing: GuardedListing;
  span: Span;
  eventId: string;
}> = { name: 'showingTimeClaimed' };

/** By the listing's side. */
export const eventMoved: DomainEvent<{ eventId: string; span: Span }> = { name: 'eventMoved' };
