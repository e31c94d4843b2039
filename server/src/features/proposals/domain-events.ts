import type { DomainEvent } from '../../domain-events';

export const timeBlocked: DomainEvent<{ listingId: string }> = { name: 'timeBlocked' };
