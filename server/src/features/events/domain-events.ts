import type { DomainEvent } from '../../domain-events';

export const eventsCancelled: DomainEvent<{ eventIds: string[] }> = { name: 'eventsCancelled' };
