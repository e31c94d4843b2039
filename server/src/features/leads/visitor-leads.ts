import { describeAnswers } from '@open-house/contract/buyers/buyer-profile';
import type { Instant } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { describeParty } from '@open-house/contract/visits/party';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { isOnSellingSide } from '../parties/selling-side';
import { ownedVisits } from '../visits/owners';
import type { VisitRow } from '../visits/tables';

export interface VisitorLead extends VisitRow {
  name: string;
  hasAccount: boolean;
  /** The agent whose lead it is has since become their own. */
  isClient: boolean;
  hasOtherAgent: boolean;
  /** Those that the account which signed in has proved by a code. */
  provedAddresses: (string | null)[];
  address: string;
  timeZone: string;
  start: Instant;
  end: Instant;
  agentId: string;
  teamId: string | null;
}

const NAME = sql`coalesce(visits.guest_name, buyer.display_name)`;

const ownersProfileHas = (test: RawBuilder<unknown>): RawBuilder<boolean> => sql`exists (
  select from ${ownedVisits} owned join buyer_profiles profile on user_id = owner_id
  where owned.id = visits.id and ${test}
)`;

/** A represented visitor leaves no number, so only the name tells. No anonymous visit has one. */
const LAST_CAME_WITH_AGENT = sql`coalesce((
  select again.represented from (
    select * from visits named where lower(named.guest_name) = lower(${NAME})
    union all
    select named.* from users join visits named on named.buyer_id = users.id
    where lower(users.display_name) = lower(${NAME})
  ) again
  where again.checked_in_at >= visits.checked_in_at and again.id <> visits.id
    and again.kind <> 'agent_with_clients' and not again.left_out
    and again.buyer_agent_id is distinct from leads.agent_id
    and ${isOnSellingSide(sql.ref('leads.agentId'), sql.ref('again.listingId'))}
  order by again.checked_in_at desc, again.represented desc limit 1
), false)`;

const IS_NOTED_AS_REPRESENTED = sql`coalesce((
  select has_agent from contact_visits filed join contacts on contacts.id = contact_id
  where filed.visit_id = visits.id
), false)`;

/** Named visits with a number or an email, to select from. Each is only for `agentId`, whose lead it is. */
export const visitorLeads: RawBuilder<VisitorLead> = sql`(
  select visits.*, ${NAME} as name,
    exists (select from ${ownedVisits} owned where owned.id = visits.id) as has_account,
    ${ownersProfileHas(sql`profile.agent_id = leads.agent_id`)} as is_client,
    ${ownersProfileHas(sql`(profile.agent_id <> leads.agent_id or profile.outside_agent_name is not null)`)}
      or ${IS_NOTED_AS_REPRESENTED} or ${LAST_CAME_WITH_AGENT} as has_other_agent,
    array[buyer.phone::text, case when buyer.email_proved_at is not null then buyer.email end] as proved_addresses,
    listings.address, listings.time_zone, events.start, events."end", leads.agent_id, leads.team_id
  from visits
  join leads on leads.visit_id = visits.id
  join events on events.id = visits.event_id
  join listings on listings.id = visits.listing_id
  left join users buyer on buyer.id = visits.buyer_id
  where num_nonnulls(visits.phone, visits.email) > 0 and not visits.anonymous and not visits.left_out
)`;

export function selectLeads(
  { db }: Context,
  agentId: string,
): SelectQueryBuilder<Tables & { visitor: VisitorLead }, 'visitor', object> {
  return db.selectFrom(visitorLeads.as('visitor')).where('agentId', '=', agentId);
}

export function findLead(
  context: Context,
  agentId: string,
  visitId: string,
): Promise<VisitorLead | undefined> {
  return selectLeads(context, agentId).selectAll().where('id', '=', visitId).executeTakeFirst();
}

/** All that they said at the door, in lines. */
export function describeLead(lead: VisitorLead): string[] {
  return [
    dotted(
      ...describeParty(lead),
      ...describeAnswers(lead.profileSnapshot).map(({ text }) => text),
    ),
    ...lead.doorAnswers.map(({ question, answer }) => `${question} “${answer}”`),
  ].filter(Boolean);
}
