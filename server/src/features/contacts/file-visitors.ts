import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { enqueueEach, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { visitorNumbers, type VisitorNumber } from '../visits/attendees';
import { lockVisit } from '../visits/lock-visit';
import type { VisitRow } from '../visits/tables';
import { changeFolder, fileContacts } from './file-contacts';

export const VISITOR_TAG = 'Visitor';
/** A filed contact's notes are this and the address. */
export const VISITED = 'Visited ';

async function fileVisitor(context: Context, visit: VisitorNumber): Promise<void> {
  const { id: visitId, name, phone, address, agentId } = visit;
  if (!agentId || !visit.consentWording) return;
  const visitor = { name, phone, email: null, tags: [VISITOR_TAG], notes: VISITED + address };
  await fileContacts(context, { agentId, source: 'visit', visitId }, [visitor]);
}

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
      if (visit) await fileVisitor(context, visit);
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

/** Before visits go: their contacts stay only if another visit would have filed them too. */
export async function refileFromOtherVisits({ db }: Context, visitIds: string[]): Promise<void> {
  await sql`
    update contacts set visit_id = other.id from ${visitorNumbers} other
    where contacts.visit_id = ${anyOf(visitIds)} and other.id <> all(${visitIds})
      and other.phone = contacts.phone and other.consent_wording is not null
      and contacts.agent_id = other.agent_id
  `.execute(db);
}

/** What was filed from a lead goes with it, notes and all. A contact that the agent brought stays. */
export function moveFiledVisitors(
  request: Context,
  { visitIds, fromId, toId }: { visitIds: string[]; fromId: string; toId: string },
): Promise<void> {
  return changeFolder(request, fromId, async (context) => {
    const { db } = context;
    await refileFromOtherVisits(context, visitIds);
    const filed = await db
      .deleteFrom('contacts')
      .where('agentId', '=', fromId)
      .where('visitId', '=', anyOf(visitIds))
      .returning(['visitId', 'name', 'phone', 'email', 'tags', 'notes'])
      .$narrowType<{ visitId: string }>()
      .execute();
    for (const { visitId, ...details } of filed)
      await fileContacts(context, { agentId: toId, source: 'visit', visitId }, [details]);
    const visits = db.selectFrom(visitorNumbers.as('visits')).selectAll();
    for (const visit of await visits.where('id', '=', anyOf(visitIds)).execute())
      await fileVisitor(context, visit);
  });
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
