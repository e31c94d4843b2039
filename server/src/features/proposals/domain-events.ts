import type { Span } from '@open-house/contract/events/span';
import type { DomainEvent } from '../../domain-events';

export const timeBlocked: DomainEvent<{ listingId: string; span: Span }> = { name: 'timeBlocked' };
