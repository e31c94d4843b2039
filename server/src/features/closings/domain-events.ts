import type { Day } from '@open-house/contract/core/days';
import type { DomainEvent } from '../../domain-events';
import type { ClosingBuyer } from '../parties/closing-parties';

/** Someone joined or left. It gives those who are buying now. */
export const buyersChanged: DomainEvent<{ listingId: string; buyers: ClosingBuyer[] }> = {
  name: 'buyersChanged',
};

/** It fell through, or its home is being sold again. */
export const closingSuperseded: DomainEvent<{ listingId: string; endedOn: Day }> = {
  name: 'closingSuperseded',
};
