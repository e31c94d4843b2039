import type { DomainEvent } from '../../domain-events';
import type { CalendarQuestion, SourcedEntry } from './sources';

/** Each subscriber adds its entries. Subscribe with `calendarSource`. */
export const entriesSought: DomainEvent<{ question: CalendarQuestion; entries: SourcedEntry[] }> = {
  name: 'entriesSought',
};
