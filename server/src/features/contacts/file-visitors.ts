import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { enqueueEach, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { visitorNumbers } from '../visits/attendees';
import { lockVisit } from '../visits/lock-visit';
import type { VisitRow } from '../visits/tables';
import { fileContacts } from './file-contacts';

/** A job, so that a sign-in never waits for the folder or fails with it. */
export const visitorFiling: Job<{ visitId: string }> = {
  name: 'file-visitor',
  run: (job, { visitId }) =>
    atomically(job, async (context) => {
      await lockVisit(context, visitId);
      const visit = await context.db
        .selectFrom(visitorNumbers.as('visits'))
        .selectAll()
        .where('id', '=', visitId)
        .executeTakeFirst();
      if (!visit?.consentWording) return;
      // Only for the listing's agent: a host who stands in gets the console and nothing else.
      const { name, phone, address, agentId } = visit;
      const visitor = { name, phone, email: null, tags: ['Visitor'], notes: `Visited ${address}` };
      if (agentId) await fileContacts(context, { agentId, source: 'visit', visitId }, [visitor]);
    }),
};

/** It makes no query unless one of them agreed to texts. */
export function fileConsenting(context: Context, visits: VisitRow[]): Promise<void> {
  const consenting = visits.filter(({ consentWording }) => consentWording);
  return enqueueEach(
    context,
    visitorFiling,
    consenting.map(({ id }) => ({ visitId: id })),
  );
}

/** Before a visit is removed: its contacts stay only if another visit would have filed them too. */
export async function refileFromOtherVisits({ db }: Context, visitId: string): Promise<void> {
  await sql`
    update contacts set visit_id = other.id from ${visitorNumbers} other
    where contacts.visit_id = ${visitId} and other.id <> ${visitId}
      and other.phone = contacts.phone and other.consent_wording is not null
      and contacts.agent_id = other.agent_id
  `.execute(db);
}

/** For a deleted account, whose visits stay: all that was filed from them goes. */
export async function unfileVisitors(context: Context, visitIds: string[]): Promise<void> {
  const { db } = context;

  const gone = await db
    .deleteFrom('contacts')
    .where('visitId', '=', anyOf(visitIds))
    .returning('agentId')
    .execute();
  await announce(
    context,
    'contacts',
    gone.map(({ agentId }) => agentId),
  );
}
