import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import type { packetsApi } from '@open-house/contract/packets/endpoints';
import {
  fitsPacket,
  PACKET_CHANGED,
  PACKET_LINK_DAYS,
  PACKET_LINK_PURPOSE,
} from '@open-house/contract/packets/packet';
import type { NewLink } from '@open-house/contract/private-links/private-link';
import { sql } from 'kysely';
import { atomically, type Context } from '../../services';
import { readChecklist } from '../compliance/checklist';
import { readHeldDocuments, type HeldDocument } from '../compliance/held-documents';
import { announceChecklist, withLatestDocuments } from '../compliance/items';
import { addRecord } from '../compliance/records';
import type { ListingGrant } from '../listings/access';
import { loadListing } from '../listings/load-listing';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import { shareLink } from '../private-links/issue-link';
import type { PrivateLink } from '../private-links/open-link';
import type { SharedLinkPurpose } from '../private-links/purpose';

export const PACKET_LINK: SharedLinkPurpose = {
  name: PACKET_LINK_PURPOSE,
  title: 'Documents',
  path: links.packet,
  lasts: PACKET_LINK_DAYS * DAY,
  issuerRight: 'manage',
};

export function documentsIn(context: Context, link: PrivateLink): Promise<HeldDocument[]> {
  return readHeldDocuments(
    context,
    sql`(select * from packet_documents where link_id = ${link.id})`,
  );
}

/** The link opens nothing until the deliveries are on record. */
export async function sendPacket(
  request: Context & ListingGrant & { input: Input<typeof packetsApi.send> },
): Promise<NewLink> {
  const { listing, input } = request;
  const fitting = (await readChecklist(request)).items.filter(fitsPacket);
  if (!input.documentIds.every((id) => fitting.some(({ documentId }) => documentId === id)))
    refuse(PACKET_CHANGED);

  const link = await shareLink(request, PACKET_LINK, {
    subjectId: listing.id,
    listingId: listing.id,
    introduction: `Here are the documents for ${listing.address}, to read before you offer:`,
  });
  await withLatestDocuments(request, input.documentIds, async (context, documentId) => {
    await context.db
      .insertInto('packetDocuments')
      .values({ linkId: link.id, documentId })
      .execute();
    await addRecord(context, { kind: 'delivered_by_link', person: input.recipient });
    await announceChecklist(context);
  });
  return link;
}

export function acknowledgePacket(
  request: Context & { link: PrivateLink },
  documentIds: string[],
  person: string,
): Promise<void> {
  return atomically(request, async (context) => {
    const { db, now, link } = context;
    const listing = await loadListing(context, link.subjectId);
    let count = 0;
    await withLatestDocuments({ ...context, listing }, documentIds, async (atItem, documentId) => {
      const held = await db
        .updateTable('packetDocuments')
        .set({ acknowledgedAt: now })
        .where((eb) => eb.and({ linkId: link.id, documentId, acknowledgedAt: null }))
        .returning('documentId')
        .executeTakeFirst();
      if (!held) return;
      await addRecord(atItem, { kind: 'acknowledged_by_link', person });
      count += 1;
    });
    if (count === 0) return;
    await announceChecklist({ ...context, listing });
    await notify(context, whoMay(listing, 'manage'), {
      type: 'disclosure_acknowledged',
      title: `${person} acknowledged ${countOf(count, 'document')}`,
      body: listing.address,
      route: `/listings/${listing.id}/disclosures`,
      data: { listingId: listing.id },
    });
  });
}
