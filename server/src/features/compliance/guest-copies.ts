// A guest holds and acknowledges documents through their visit, so the record reads as for an account.
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { findClaim, ownedVisits } from '../visits/owners';
import type { VisitRow } from '../visits/tables';
import type { ListedItem } from './access';
import { recordByCode, recordByName } from './acknowledge';
import { readHeldDocuments, type HeldDocument } from './held-documents';
import { withLatestDocuments } from './items';

/** Gives the visits that did not have it yet. */
export async function deliverToGuests(
  context: Context & ListedItem,
  documentId: string,
): Promise<string[]> {
  const { db, now, listing } = context;
  const { rows } = await sql<{ visitId: string }>`
    insert into disclosure_copies (document_id, visit_id, delivered_at)
    select ${documentId}, guest.id, ${now} from visits guest
    where guest.listing_id = ${listing.id}
      and not exists (select from ${ownedVisits} owned where owned.id = guest.id)
    for key share of guest
    on conflict do nothing
    returning visit_id
  `.execute(db);
  return rows.map(({ visitId }) => visitId);
}

export function guestDocuments(context: Context, visitId: string): Promise<HeldDocument[]> {
  return readHeldDocuments(
    context,
    sql`(select document_id, acknowledged_at from disclosure_copies where visit_id = ${visitId})`,
  );
}

/** Null once an account has claimed the visit, since the app knows when a code would give it away. */
export async function guestSignature(context: Context, visit: VisitRow): Promise<string | null> {
  if (await findClaim(context, visit.id)) return null;
  return visit.anonCode ? anonymousLabel(visit.anonCode) : visit.guestName;
}

export async function acknowledgeAsGuest(
  request: Context & Pick<ListedItem, 'listing'>,
  visit: VisitRow,
  documentIds: string[],
): Promise<void> {
  const signature = await guestSignature(request, visit);
  if (!signature) return;
  await withLatestDocuments(request, documentIds, async (context, documentId) => {
    const copy = await context.db
      .updateTable('disclosureCopies')
      .set({ acknowledgedAt: context.now })
      .where((eb) => eb.and({ visitId: visit.id, documentId, acknowledgedAt: null }))
      .returning('id')
      .executeTakeFirst();
    if (!copy) return;
    await (visit.anonymous
      ? recordByCode(context, signature, visit.id)
      : recordByName(context, signature));
  });
}
