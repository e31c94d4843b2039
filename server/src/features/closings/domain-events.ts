import type { DomainEvent } from '../../domain-events';
import type { GuardedClosing } from './guarded-closing';

/** Someone joined or left. It gives those who are buying now. */
export const buyersChanged: DomainEvent<GuardedClosing> = { name: 'buyersChanged' };

/** Its last buyers were removed, and it goes on for others. It gives the closing as it was. */
export const buyingSideCleared: DomainEvent<GuardedClosing> = { name: 'buyingSideCleared' };

export const closingFellThrough: DomainEvent<GuardedClosing> = { name: 'closingFellThrough' };

/** It closed, and its home is being sold again. */
export const closingSuperseded: DomainEvent<GuardedClosing> = { name: 'closingSuperseded' };
