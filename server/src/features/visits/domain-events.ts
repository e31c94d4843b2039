import type { DomainEvent } from '../../domain-events';
import type { VisitRow } from './tables';

export const visitsRecorded: DomainEvent<{ visits: VisitRow[] }> = { name: 'visitsRecorded' };

/** One person signed in twice. `visitRemoved` follows for the visit that goes. */
export const visitsFolded: DomainEvent<{ keptId: string; droppedId: string }> = {
  name: 'visitsFolded',
};

/** The row is removed once every subscriber has run. */
export const visitRemoved: DomainEvent<{ visitId: string }> = { name: 'visitRemoved' };

/** An agent took it for junk, or counts it again. */
export const visitLeftOut: DomainEvent<{ visitId: string; leftOut: boolean }> = {
  name: 'visitLeftOut',
};

/** Their owner's account is going. The visits stay, and nothing may lead back from them. */
export const visitsUntied: DomainEvent<{ visitIds: string[] }> = { name: 'visitsUntied' };
