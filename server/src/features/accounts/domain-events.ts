import type { Named } from '../../access/users';
import type { DomainEvent } from '../../domain-events';

/** The row is removed once every subscriber has run. */
export const accountDeleted: DomainEvent<{ user: Named }> = { name: 'accountDeleted' };

/** A reset came through an address that no code had proved. Subscribe with `pausableLink`. */
export const accountReclaimed: DomainEvent<{ user: Named }> = { name: 'accountReclaimed' };

export const pausedLinkAnswered: DomainEvent<{
  user: Named;
  kind: string;
  subject: string;
  keep: boolean;
}> = {
  name: 'pausedLinkAnswered',
};

export const suspensionChanged: DomainEvent<{ userId: string; isSuspended: boolean }> = {
  name: 'suspensionChanged',
};
