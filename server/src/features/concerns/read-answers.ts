import type { ConcernAnswer, HeardAnswer } from '@open-house/contract/concerns/concern';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../access/sessions';
import type { Context } from '../../services';
import { maySeeActivity } from '../parties/selling-side';
import { clientVisits, visitIdsOf } from '../visits/owners';

function selectAnswers({ db }: Context, listingId: string) {
  return db
    .selectFrom('concernAnswers')
    .select(['tag', 'text', 'answeredAt'])
    .where('listingId', '=', listingId)
    .orderBy('answeredAt')
    .orderBy('tag');
}

export function readAnswers(context: Context, listingId: string): Promise<ConcernAnswer[]> {
  return selectAnswers(context, listingId).execute();
}

/** To what was raised at any of these visits. */
export function answersTo(
  context: Context,
  listingId: string,
  visitIds: string[] | RawBuilder<string[]>,
): Promise<ConcernAnswer[]> {
  const wasRaised = sql<boolean>`exists (
    select from feedback where visit_id = any(${visitIds})
      and feedback.listing_id = ${listingId} and tag = any(tags)
  )`;
  return selectAnswers(context, listingId).where(wasRaised).execute();
}

async function answersForAgent(
  context: Context,
  listingId: string,
  agentId: string,
): Promise<HeardAnswer[]> {
  const clients = sql<HeardAnswer['clients']>`to_json(array(
    select json_build_object('id', id, 'display_name', display_name) from users where id in (
      select owner_id from ${clientVisits(agentId)} visits join feedback on feedback.visit_id = visits.id
      where visits.listing_id = ${listingId} and tag = any(tags)
    ) order by display_name
  ))`;
  const isOwn = sql<boolean>`exists (
    select from showing_feedback given
    where given.listing_id = ${listingId} and given.agent_id = ${agentId} and tag = any(tags)
  )`;
  const answers = await selectAnswers(context, listingId)
    .select([clients.as('clients'), isOwn.as('isOwn')])
    .where(maySeeActivity(agentId, listingId))
    .execute();
  return answers.filter((answer) => answer.isOwn || answer.clients.length > 0);
}

export async function answersHeardBy(
  context: Context,
  listingId: string,
  { id, role }: Caller,
): Promise<HeardAnswer[]> {
  if (role === 'agent') return answersForAgent(context, listingId, id);
  const own = await answersTo(context, listingId, visitIdsOf(id));
  return own.map((answer) => ({ ...answer, clients: [] }));
}
