import type { DomainEvent } from '../../domain-events';

export const householdStarted: DomainEvent<{ householdId: string; founderId: string }> = {
  name: 'householdStarted',
};
