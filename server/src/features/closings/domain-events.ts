import type { Day } from '@open-house/contract/core/days';
import type { DomainEvent } from '../../domain-events';

/** Someone else may now be buying. */
export const buyersReplaced: DomainEvent<{ listingId: string }> = { name: 'buyersReplaced' };

/** It fell through, or its home is being sold again. */
export const closingSuperseded: DomainEvent<{ listingId: string; endedOn: Day }> = {
  name: 'closingSuperseded',
};
