import type { DomainEvent } from '../../domain-events';

/** Created or changed in any way. */
export const listingsSaved: DomainEvent<{ listingIds: string[] }> = { name: 'listingsSaved' };

/** The same, but not where it is no news to buyers, as in a feed's first load. */
export const listingsChanged: DomainEvent<{ listingIds: string[] }> = { name: 'listingsChanged' };

/** Nothing more can be held at them: they are closed, withdrawn, or drafts with no agent. */
export const listingsEnded: DomainEvent<{ listingIds: string[] }> = { name: 'listingsEnded' };

/** Their agent may no longer act, and nobody took them over. They keep their status. */
export const listingsUnattended: DomainEvent<{ listingIds: string[] }> = {
  name: 'listingsUnattended',
};

/** Someone is about to make it active by hand. A subscriber may refuse. */
export const listingActivating: DomainEvent<{ listingId: string }> = { name: 'listingActivating' };

/** Two records were one home. The first, which had no agent, is about to be withdrawn. */
export const listingsMerged: DomainEvent<{ fromId: string; intoId: string }> = {
  name: 'listingsMerged',
};

/** The feed has just forbidden showing them. */
export const listingsWithheld: DomainEvent<{ listingIds: string[] }> = { name: 'listingsWithheld' };
