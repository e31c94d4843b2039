// A document as the buying side sees it. Nothing here may reach the listing's side.
import type { CopyStatus, DeliveredCopy } from '@open-house/contract/compliance/document';
import type { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { Input } from '@open-house/contract/core/endpoint';
import { mapPage, type Page } from '@open-house/contract/core/reply';
import { DAY, later, type Instant } from '@open-house/contract/core/time';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { sql, type InferResult, type RawBuilder, type Selectable } from 'kysely';
import type { SignedIn } from '../../access/roles';
import type { Caller } from '../../access/sessions';
import type { Tables } from '../../db/database';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import { isFormerBuyer } from '../parties/closing-parties';
import { sellingSideOf } from '../parties/selling-side';
import { clientVisits, ownedVisits } from '../visits/owners';

type OwnedCopy = Selectable<Tables['disclosureCopies']> & {
  ownerId: string;
  anonymous: boolean;
  anonCode: string | null;
};

/**
 * A buyer's own copies, or those of an agent's clients from visits that the agent may know of. An
 * agent never gets a client's code, by which they would know that client at their own door.
 */
function copiesSeenBy({ id, role }: Caller): RawBuilder<OwnedCopy> {
  const [buyerIds, visits, anonCode] =
    role === 'agent'
      ? [
          sql`select user_id from buyer_profiles where agent_id = ${id}`,
          clientVisits(id),
          sql`null`,
        ]
      : [
          sql`${id}`,
          sql`(select * from ${ownedVisits} visits where owner_id = ${id})`,
          sql`anon_code`,
        ];
  return sql`(
    select copies.*, buyer_id as owner_id, false as anonymous, null as anon_code
    from disclosure_copies copies where buyer_id in (${buyerIds})
    union all
    select copies.*, owner_id, anonymous, ${anonCode}
    from ${visits} visits join disclosure_copies copies on copies.visit_id = visits.id
    where anonymous or not exists (
      select from disclosure_copies named where (named.buyer_id, named.document_id) = (owner_id, copies.document_id)
    )
  )`;
}

/** The same owner's copies whose signer the agent knows: by name, or from a private showing. */
const KNOWN_COPIES = sql`(
  with known_visits as (
    select visits.id from ${ownedVisits} visits join events on events.id = visits.event_id
    where visits.owner_id = copies.owner_id and (events.type = 'private' or not visits.anonymous)
  )
  select * from disclosure_copies where buyer_id = copies.owner_id
  union all
  select * from disclosure_copies
  where visit_id in (select id from known_visits) and copies.visit_id not in (select id from known_visits)
)`;

/**
 * Two acknowledgements that appear together, one by code and one by name, would tie the two. So
 * none is taken by code from someone who is dealt with by name on the same home, nor in the same
 * sitting as a named one for anyone on the same selling side.
 */
function wouldIdentify(now: Instant): RawBuilder<boolean> {
  return sql`(
    exists (
      select from closing_parties join closings on closings.id = closing_id
      where user_id = copies.owner_id and listing_id = listings.id
    )
    or exists (
      select from ${KNOWN_COPIES} named
      join disclosure_documents document on document.id = named.document_id
      join compliance_items item on item.id = document.item_id
      join listings home on home.id = item.listing_id
      where ${sellingSideOf(sql.ref('home.id'))} && ${sellingSideOf(sql.ref('listings.id'))}
        and (home.id = listings.id
          or coalesce(named.acknowledged_at > ${later(now, -DAY)}, document.version = item.version))
    )
  )`;
}

function selectCopies({ db, now, caller }: Context & SignedIn) {
  const status = sql<CopyStatus>`case
    when copies.acknowledged_at is not null then 'acknowledged'
    when documents.version < items.version then 'replaced'
    when ${isFormerBuyer('copies.ownerId', sql.ref('listings.id'))} then 'not_needed'
    when copies.anonymous and ${wouldIdentify(now)} then 'read_only'
    else 'waiting' end`;
  return db
    .selectFrom(copiesSeenBy(caller).as('copies'))
    .innerJoin('disclosureDocuments as documents', 'documents.id', 'copies.documentId')
    .innerJoin('complianceItems as items', 'items.id', 'documents.itemId')
    .innerJoin('listings', 'listings.id', 'items.listingId')
    .innerJoin('users', 'users.id', 'copies.ownerId')
    .select(['copies.id', 'documentId', 'deliveredAt', 'acknowledgedAt'])
    .select(['visitId', 'anonymous', 'anonCode'])
    .select(['title', 'documents.version', 'fileName', 'sha256', 'displayName as buyerName'])
    .select([status.as('status'), listingBriefOf('items.listingId').as('listing')]);
}

type CopyRow = InferResult<ReturnType<typeof selectCopies>>[number];

function withSignature(copy: CopyRow): CopyRow & DeliveredCopy {
  const { anonymous, anonCode, buyerName } = copy;
  const byCode = anonCode ? anonymousLabel(anonCode) : 'Anonymous';
  return { ...copy, signature: anonymous ? byCode : buyerName };
}

/** Of someone who holds the document both ways, the copy in their name. */
export async function findCopy(
  context: Context & SignedIn,
  documentId: string,
): Promise<(DeliveredCopy & { visitId: string | null }) | undefined> {
  const copy = await selectCopies(context)
    .where('documentId', '=', documentId)
    .orderBy(sql`copies.buyer_id is null`)
    .limit(1)
    .executeTakeFirst();
  return copy && withSignature(copy);
}

export async function pageOfCopies(
  context: Context & SignedIn & { input: Input<typeof complianceApi.myCopies> },
): Promise<Page<DeliveredCopy>> {
  const { listingId, closingId, cursor } = context.input;
  let copies = selectCopies(context);
  if (listingId) copies = copies.where('listings.id', '=', listingId);
  if (closingId)
    copies = copies.where(sql<boolean>`(copies.owner_id, listings.id) in (
      select user_id, listing_id from closing_parties join closings on closings.id = closing_id
      where closing_id = ${closingId} and left_at is null
    )`);
  const page = await readPage(copies, {
    by: 'deliveredAt',
    id: 'copies.id',
    direction: 'desc',
    cursor,
  });
  return mapPage(page, withSignature);
}
