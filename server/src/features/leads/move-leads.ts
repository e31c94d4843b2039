import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { anyOf, idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { notify } from '../notifications/notify';
import type { Departure } from '../teams/domain-events';
import { workingAgentIn, type Team } from '../teams/members';
import { leadsMoved } from './domain-events';
import { selectTeamLeads } from './read-leads';

async function moveLeads(
  context: Context,
  leads: { id: string }[],
  fromId: string,
  toId: string,
): Promise<void> {
  const visitIds = idsOf(leads);
  await context.db
    .updateTable('leads')
    .set({ agentId: toId })
    .where('visitId', '=', anyOf(visitIds))
    .execute();
  await emit(context, leadsMoved, { visitIds, fromId, toId });
  await announce(context, 'contacts', [fromId, toId]);
}

/** The person goes whole: with each of their visits that the same agent holds for the team. */
export async function reassignLead(
  context: Context & SignedIn,
  team: Team,
  visitId: string,
  agentId: string,
): Promise<void> {
  const leads = selectTeamLeads(context, team.id);
  const lead =
    (await leads.where('visitor.id', '=', visitId).executeTakeFirst()) ?? refuse(NOT_FOUND);
  if (workingAgentIn(team, agentId).id === lead.agentId) return;
  const theirs = leads.where('agentId', '=', lead.agentId).where(sql<boolean>`(
    fold_text(name) = fold_text(${lead.name})
      and (visitor.phone = ${lead.phone} or visitor.email = ${lead.email})
    or visitor.id in (
      select other.visit_id from contact_visits own join contact_visits other using (contact_id)
      where own.visit_id = ${visitId}
    )
  )`);
  await moveLeads(context, await theirs.execute(), lead.agentId, agentId);
  if (agentId === context.caller.id) return;
  // It does not name the visitor, who may yet delete their account.
  await notify(context, [agentId], {
    type: 'lead_received',
    title: `${context.caller.displayName} gave you a lead`,
    body: `A visitor to ${lead.address}`,
    route: '/team/leads',
    data: {},
    aboutUserId: context.caller.id,
  });
}

export async function keepLeadsInTeam(
  context: Context,
  { teamId, userId, leadId }: Departure,
): Promise<void> {
  const held = await context.db
    .selectFrom('leads')
    .select('visitId as id')
    .where((eb) => eb.and({ teamId, agentId: userId }))
    .execute();
  await moveLeads(context, held, userId, leadId);
}
