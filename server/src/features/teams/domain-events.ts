import type { DomainEvent } from '../../domain-events';

export const memberJoined: DomainEvent<{ teamId: string; userId: string }> = {
  name: 'memberJoined',
};

export interface Departure {
  teamId: string;
  userId: string;
  /** Who leads the team now. */
  leadId: string;
}

export const memberLeft: DomainEvent<Departure> = { name: 'memberLeft' };

/** Its last agent has gone, and its assistants with them. */
export const teamEnded: DomainEvent<{ teamId: string }> = { name: 'teamEnded' };
