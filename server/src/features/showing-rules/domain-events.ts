import type { DomainEvent } from '../../domain-events';
import type { GuardedListing } from '../listings/load-listing';

/** Emitted under the listing's lock. */
export const rulesChanged: DomainEvent<{ listing: GuardedListing; isNewApproval: boolean }> = {
  name: 'rulesChanged',
};
