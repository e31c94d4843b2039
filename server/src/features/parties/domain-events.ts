import type { RawBuilder } from 'kysely';
import type { DomainEvent } from '../../domain-events';

export const partiesChanged: DomainEvent<{ listingId: string; joined: string[]; left: string[] }> =
  { name: 'partiesChanged' };

export type MeetingTests = Record<'byName' | 'anonymously', RawBuilder<boolean>[]>;

/** Each subscriber adds its test. Subscribe with `wayToMeet`. */
export const meetingsSought: DomainEvent<{
  buyerId: string;
  peopleIds: string[];
  tests: MeetingTests;
}> = { name: 'meetingsSought' };
