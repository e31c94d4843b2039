import {
  NO_ACCEPTED_BUYER,
  NO_DOCUMENT,
  NO_VISITORS,
} from '@open-house/contract/compliance/document';
import { refuse } from '@open-house/contract/core/errors';
import { dotted } from '@open-house/contract/core/words';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { Audience } from '../../live/announce';
import type { Context } from '../../services';
import { findCurrentClosing } from '../closings/guarded-closing';
import { notify, type Notice } from '../notifications/notify';
import { isFormerBuyer } from '../parties/closing-parties';
import { ownedVisits, visitorAgentIds } from '../visits/owners';
import { tellVisitors } from '../visits/tell-visitors';
import type { ItemGrant } from './access';
import { versionsOf } from './documents';
import { deliverToGuests } from './guest-copies';
import { announceChecklist, updateItem } from './items';
import { addRecord, notYetReached } from './records';

interface Reached {
  buyerIds: Audience;
  agentIds: Audience;
  guestVisitIds?: string[];
}

/**
 * Someone who has visited by name gets their copy by name, whatever other visits they made, so that
 * named copies say nothing of anonymous visits. The rest get it under their latest visit's code.
 */
async function deliverToVisitors(
  context: Context & ItemGrant,
  documentId: string,
): Promise<Reached> {
  const { db, now, listing } = context;
  // Judged by what the host can see already, and not by who has an account.
  const anyVisit = await db
    .selectFrom('visits')
    .select('id')
    .where('listingId', '=', listing.id)
    .limit(1)
    .executeTakeFirst();
  if (!anyVisit) refuse(NO_VISITORS);

  const { rows } = await sql<{ ownerId: string }>`
    with visitors as (
      select distinct on (owner_id) owner_id, visits.id as visit_id, anonymous,
        bool_or(copies.id is not null) over (partition by owner_id) as has_it_by_code
      from ${ownedVisits} visits
      left join disclosure_copies copies on copies.visit_id = visits.id and document_id = ${documentId}
      where listing_id = ${listing.id}
      order by owner_id, anonymous, checked_in_at desc
    ), made as (
      insert into disclosure_copies (document_id, buyer_id, visit_id, delivered_at)
      select ${documentId}, case when not anonymous then owner_id end, case when anonymous then visit_id end, ${now}
      from visitors join users on users.id = owner_id
      where not (anonymous and has_it_by_code)
      for key share of users
      on conflict do nothing
      returning buyer_id, visit_id
    )
    select owner_id
    from (select coalesce(buyer_id, owner_id) as owner_id from made left join visitors using (visit_id)) reached
    where not ${isFormerBuyer('reached.ownerId', listing.id)}
  `.execute(db);
  const guestVisitIds = await deliverToGuests(context, documentId);
  await addRecord(context, { kind: 'delivered_to_visitors' });
  const agents = await visitorAgentIds(listing.id, '-infinity').execute(db);
  return {
    buyerIds: rows.map(({ ownerId }) => ownerId),
    agentIds: idsOf(agents.rows),
    guestVisitIds,
  };
}

async function deliverToBuyer(context: Context & ItemGrant, documentId: string): Promise<Reached> {
  const { db, now, listing } = context;
  const accepted = (await findCurrentClosing(context, listing.id))?.buyers ?? [];
  if (accepted.length === 0) refuse(NO_ACCEPTED_BUYER);
  const buyers = await notYetReached(context, accepted);
  if (buyers.length === 0) return { buyerIds: [], agentIds: [] };

  const fresh = { deliveredAt: now, acknowledgedAt: null };
  await db
    .insertInto('disclosureCopies')
    .values(buyers.map(({ id }) => ({ documentId, buyerId: id, ...fresh })))
    .onConflict((conflict) => conflict.columns(['buyerId', 'documentId']).doUpdateSet(fresh))
    .execute();
  for (const { name, partyId } of buyers)
    await addRecord(context, { kind: 'delivered_to_buyer', person: name, partyId });
  return { buyerIds: idsOf(buyers), agentIds: buyers.map(({ agentId }) => agentId) };
}

/** It gives no count: people against visits would show that a named visitor also came by code. */
export async function deliver(
  context: Context & ItemGrant & { input: { to: 'visitors' | 'buyer' } },
): Promise<void> {
  const { item, listing, input } = context;
  const [latest] = await versionsOf(context, [item.id]);
  const documentId = latest?.id ?? refuse(NO_DOCUMENT);
  const send = input.to === 'buyer' ? deliverToBuyer : deliverToVisitors;
  const { buyerIds, agentIds, guestVisitIds = [] } = await send(context, documentId);
  await updateItem(context);
  const notice: Notice = {
    type: 'disclosure_delivered',
    title: 'A document to read',
    body: dotted(item.title, listing.address),
    route: `/disclosures/documents/${documentId}`,
    data: { listingId: listing.id },
  };
  await notify(context, buyerIds, notice);
  await tellVisitors(context, guestVisitIds, notice);
  await announceChecklist(context, [...buyerIds, ...agentIds]);
}
