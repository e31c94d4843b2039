import type { DomainEvent } from '../../domain-events';

/**
 * These photos are about to be pruned. A foreign key to `photos` keeps one by itself; a feature
 * that holds ids any other way, as in an array, subscribes and calls `keep` with those it uses.
 */
export const photosUnderReview: DomainEvent<{
  photoIds: string[];
  keep: (photoIds: string[]) => void;
}> = { name: 'photosUnderReview' };
