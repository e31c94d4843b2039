import type { DomainEvent } from '../../domain-events';

export const eventsCancelled: DomainEvent<{ eventIds: string[] }> = { name: 'eventsCancelled' };

/** Emitted just before the change, while the event still names its former host. */
export const hostChanging: DomainEvent<{ eventId: string; hostId: string }> = {
  name: 'hostChanging',
};
