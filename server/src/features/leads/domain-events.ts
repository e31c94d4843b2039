import type { DomainEvent } from '../../domain-events';

export const leadsMoved: DomainEvent<{ visitIds: string[]; fromId: string; toId: string }> = {
  name: 'leadsMoved',
};
