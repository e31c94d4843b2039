// The only code that knows whose an anonymous visit is.
import type { Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import { prepare } from '../../db/prepare';
import type { SqlId } from '../../db/sql-id';
import { toRecords } from '../../db/to-records';
import type { Context } from '../../services';
import { isSoldByAny, wayToMeet } from '../parties/meetings';
import { maySeeActivity } from '../parties/selling-side';
import type { VisitRow } from './tables';

export type OwnedVisit = VisitRow & { ownerId: string };

/** Visits with their `ownerId`, to select from. Only for what the owner alone will see. */
export const ownedVisits: RawBuilder<OwnedVisit> = sql`(
  select visits.*, visit_owners.buyer_id as owner_id
  from visit_owners join visits on visits.id = visit_owners.visit_id
)`;

/** Each visit that has an account, to select from: those in a history, and those claimed beside one. */
export const claims: RawBuilder<{ visitId: string; buyerId: string }> = sql`(
  select visit_id, buyer_id from visit_owners union all select visit_id, buyer_id from spare_visit_owners
)`;

export const visitIdsOf = (buyerId: string): RawBuilder<string[]> =>
  sql`array(select visit_id from ${claims} claim where buyer_id = ${buyerId})`;

/** True of a row named `visits` that was made anonymously at a home on whose selling side this agent is. */
function isHiddenFrom(agentId: SqlId): RawBuilder<boolean> {
  return sql`(visits.anonymous and not ${maySeeActivity(agentId, sql.ref('visits.listingId'))})`;
}

/** The visits of an agent's present clients that the agent may know of, to select from. */
export function clientVisits(agentId: string): RawBuilder<OwnedVisit> {
  return sql`(
    select visits.* from ${ownedVisits} visits
    join buyer_profiles on buyer_profiles.user_id = visits.owner_id
    where buyer_profiles.agent_id = ${agentId} and not ${isHiddenFrom(agentId)}
  )`;
}

// An id given twice, or one that exists with no owner, fails the statement: it never gains an owner.
const insertOwnedVisits = prepare(
  ({ records }: { records: string }) => sql<{ id: string; agentId: string | null }>`
    with given as (
      select jsonb_populate_record(null::visits, record) as visit, (record ->> 'owner_id')::uuid as owner_id
      from jsonb_array_elements(${records}) as record
    ), claimed as (
      insert into visit_owners (visit_id, event_id, buyer_id)
      select (visit).id, (visit).event_id, owner_id from given
      on conflict do nothing returning visit_id
    )
    insert into visits select (visit).* from given join claimed on visit_id = (visit).id
    returning id, (
      select user_id from agent_profiles
      where user_id = buyer_agent_id and status = 'verified'
        and not ${isHiddenFrom(sql.ref('visits.buyerAgentId'))}
    ) as agent_id
  `,
);

/** Stores those that are new. Gives each one's id, with the buyer's agent if that agent may know. */
export async function storeOwnedVisits(
  { db }: Context,
  visits: OwnedVisit[],
): Promise<Map<string, string | null>> {
  const stored = await insertOwnedVisits(db, { records: toRecords(visits) });
  return new Map(stored.map(({ id, agentId }) => [id, agentId]));
}

/** False when this buyer has a visit to that event already. */
export async function claimVisit(
  { db }: Context,
  visit: VisitRow,
  buyerId: string,
): Promise<boolean> {
  const claimed = await db
    .insertInto('visitOwners')
    .values({ visitId: visit.id, eventId: visit.eventId, buyerId })
    .onConflict((conflict) => conflict.constraint('one_visit_per_event').doNothing())
    .returning('visitId')
    .executeTakeFirst();
  if (!claimed)
    await sql`insert into spare_visit_owners values (${visit.id}, ${buyerId}) on conflict do nothing`.execute(
      db,
    );
  return claimed !== undefined;
}

interface Claim {
  buyerId: string;
  isInHistory: boolean;
}

export async function findClaim({ db }: Context, visitId: string): Promise<Claim | undefined> {
  const { rows } = await sql<Claim>`
    select buyer_id, true as is_in_history from visit_owners where visit_id = ${visitId}
    union all select buyer_id, false from spare_visit_owners where visit_id = ${visitId}
  `.execute(db);
  return rows[0];
}

export function findOwnVisit(
  { db }: Context,
  eventId: string,
  buyerId: string,
): Promise<VisitRow | undefined> {
  return db
    .selectFrom('visitOwners')
    .innerJoin('visits', 'visits.id', 'visitOwners.visitId')
    .selectAll('visits')
    .where('visitOwners.buyerId', '=', buyerId)
    .where('visitOwners.eventId', '=', eventId)
    .executeTakeFirst();
}

const hasVisited =
  (how: RawBuilder<boolean>) =>
  (buyerId: string, peopleIds: string[]): RawBuilder<boolean> => sql`exists (
    select from visits join events on events.id = visits.event_id
    where ${how} and ${isSoldByAny(peopleIds, 'visits.listingId')} and visits.id = any(${visitIdsOf(buyerId)})
  )`;

export const meetingsAtVisits = [
  // The host of a private showing knows who came, however they signed in.
  wayToMeet('byName', hasVisited(sql`(not visits.anonymous or events.type = 'private')`)),
  wayToMeet('anonymously', hasVisited(sql`visits.anonymous`)),
];

/** Who follows a visit from the buying side: its owner, and their agent if that agent may know. */
export async function buyingSide(
  { db }: Context,
  visitId: string,
): Promise<{ buyerId?: string; agentId?: string }> {
  const owner = await db
    .selectFrom('visitOwners')
    .leftJoin('buyerProfiles', 'buyerProfiles.userId', 'visitOwners.buyerId')
    .leftJoin('agentProfiles', 'agentProfiles.userId', 'buyerProfiles.agentId')
    .select(['buyerId', 'agentId', 'status'])
    .where('visitId', '=', visitId)
    .executeTakeFirst();
  if (!owner?.agentId || owner.status !== 'verified') return { buyerId: owner?.buyerId };
  const known = await db
    .selectFrom(clientVisits(owner.agentId).as('visits'))
    .select('id')
    .where('id', '=', visitId)
    .executeTakeFirst();
  return { buyerId: owner.buyerId, agentId: known && owner.agentId };
}

/** A query of everyone with an account who visited since then. For fan-out: never show it. */
export function visitorIds(listingId: string, since: Instant): RawBuilder<{ id: string }> {
  return sql`
    select owner_id as id from ${ownedVisits} visits
    where listing_id = ${listingId} and checked_in_at >= ${since}
  `;
}

/** A query of those visitors' present agents, but for any on the home's selling side. */
export function visitorAgentIds(listingId: string, since: Instant): RawBuilder<{ id: string }> {
  return sql`
    select distinct buyer_profiles.agent_id as id from ${ownedVisits} visits
    join buyer_profiles on buyer_profiles.user_id = visits.owner_id
    where visits.listing_id = ${listingId} and visits.checked_in_at >= ${since}
      and buyer_profiles.agent_id is not null
      and ${maySeeActivity(sql.ref('buyerProfiles.agentId'), listingId)}
  `;
}

/** For a deleted account: its visits stay, with nothing that leads back to it. Gives their ids. */
export async function untieVisits({ db }: Context, buyerId: string): Promise<string[]> {
  const { rows: owned } = await sql<{ visitId: string }>`
    with own as (delete from visit_owners where buyer_id = ${buyerId} returning visit_id)
    select visit_id from own union all select visit_id from spare_visit_owners where buyer_id = ${buyerId}
  `.execute(db);
  const visitIds = owned.map(({ visitId }) => visitId);
  await db
    .updateTable('visits')
    .set({
      buyerId: null,
      guestName: null,
      phone: null,
      consentWording: null,
      email: null,
      emailConsentWording: null,
      // Only a named visitor types answers, and an anonymous visit must not be seen to change.
      doorAnswers: sql`case when anonymous then door_answers else '[]' end`,
    })
    .where('id', '=', sql<string>`any(${visitIds})`)
    .execute();
  return visitIds;
}

interface VisitToRemind {
  ownerId: string;
  eventId: string;
  listingId: string;
  address: string;
  hasFeedback: boolean;
}

/** A batch of the visits made by then. Each is handed out once, so nobody is reminded twice. */
export async function takeVisitsToRemind(
  { db }: Context,
  madeBy: Instant,
): Promise<VisitToRemind[]> {
  const { rows } = await sql<VisitToRemind>`
    with due as (
      select visit_id, listing_id from visit_owners join visits on visits.id = visit_id
      where awaits_reminder and checked_in_at <= ${madeBy}
      limit 200 for update of visit_owners skip locked
    )
    update visit_owners set awaits_reminder = false
    from due join listings on listings.id = due.listing_id
    where visit_owners.visit_id = due.visit_id
    returning buyer_id as owner_id, event_id, due.listing_id, address,
      exists (select from feedback where feedback.visit_id = due.visit_id) as has_feedback
  `.execute(db);
  return rows;
}
