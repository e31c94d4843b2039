// Whether anyone on a home's selling side has met a buyer before, at this home or another.
import type { Meetings } from '@open-house/contract/visits/visit';
import { sql, type RawBuilder } from 'kysely';
import { emit, on, type Subscription } from '../../domain-events';
import type { Context } from '../../services';
import { meetingsSought, type MeetingTests } from './domain-events';
import { readSellingSide, sellingSideOf } from './selling-side';

/**
 * The subscription of a feature through which buyers and a selling side meet. `hasMet` is true when
 * any of these people has met the buyer that way.
 */
export function wayToMeet(
  how: keyof MeetingTests,
  hasMet: (buyerId: string, peopleIds: string[]) => RawBuilder<boolean>,
): Subscription {
  return on(meetingsSought, (_, { buyerId, peopleIds, tests }) =>
    Promise.resolve(tests[how].push(hasMet(buyerId, peopleIds))),
  );
}

/** True of a home on whose selling side any of these people is. */
export function isSoldByAny(peopleIds: string[], listingIdColumn: string): RawBuilder<boolean> {
  return sql`(${sellingSideOf(sql.ref(listingIdColumn))} && ${peopleIds}::uuid[])`;
}

/** For the buyer alone. */
export async function readMeetings(
  context: Context,
  buyerId: string,
  listingId: string,
): Promise<Meetings> {
  const peopleIds = await readSellingSide(context, listingId);
  const isOwnAgent = sql<boolean>`exists (
    select from buyer_profiles where user_id = ${buyerId} and agent_id = any(${peopleIds})
  )`;
  const wasOwnAgent = sql<boolean>`exists (
    select from agents_ever_linked where buyer_id = ${buyerId} and agent_id = any(${peopleIds})
  )`;
  const tests: MeetingTests = { byName: [isOwnAgent, wasOwnAgent], anonymously: [] };
  await emit(context, meetingsSought, { buyerId, peopleIds, tests });
  const hasMet = (how: keyof MeetingTests): RawBuilder<boolean> =>
    sql`(${sql.join(tests[how], sql` or `)})`;
  return context.db
    .selectNoFrom([
      isOwnAgent.as('hostIsOwnAgent'),
      hasMet('byName').as('metHostByName'),
      hasMet('anonymously').as('metHostAnonymously'),
    ])
    .executeTakeFirstOrThrow();
}
