import type { DomainEvent } from '../../domain-events';

export const partiesChanged: DomainEvent<{ listingId: string; joined: string[]; left: string[] }> =
  { name: 'partiesChanged' };
