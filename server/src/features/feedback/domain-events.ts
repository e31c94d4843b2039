import type { Feedback } from '@open-house/contract/feedback/feedback';
import type { DomainEvent } from '../../domain-events';

export const feedbackSaved: DomainEvent<Feedback> = { name: 'feedbackSaved' };
