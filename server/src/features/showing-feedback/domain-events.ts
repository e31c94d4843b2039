import type { DomainEvent } from '../../domain-events';

export const showingFeedbackGiven: DomainEvent<{ listingId: string; eventId: string }> = {
  name: 'showingFeedbackGiven',
};
