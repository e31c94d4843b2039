import { SIGNATURE_CHANGED, WHY_NOT_ACKNOWLEDGED } from '@open-house/contract/compliance/document';
import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { dotted } from '@open-house/contract/core/words';
import { enqueue, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { findBuyerProfile } from '../buyers/profiles';
import { findCurrentClosing } from '../closings/guarded-closing';
import { loadListing } from '../listings/load-listing';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import { buyingSide } from '../visits/owners';
import type { DocumentGrant, ListedItem } from './access';
import { findCopy } from './copies';
import { announceChecklist } from './items';
import { addAnonymousRecord, addRecord } from './records';

type Acknowledging = Context & DocumentGrant & { input: { signature: string } };

export const anonymousRecordFiled: Job<{ listingId: string }> = {
  name: 'anonymous-record-filed',
  async run(context, { listingId }) {
    await announceChecklist({ ...context, listing: await loadListing(context, listingId) });
  },
};

/** The selling side hears nothing until the day is over, since even a hint would carry the minute. */
export async function recordByCode(
  context: Context & ListedItem,
  signature: string,
  visitId: string,
): Promise<void> {
  const listingId = context.listing.id;
  const runAt = await addAnonymousRecord(context, {
    kind: 'acknowledged',
    person: signature,
  });
  await enqueue(context, anonymousRecordFiled, { listingId }, { runAt });
  const { buyerId, agentId } = await buyingSide(context, visitId);
  await announce(context, 'compliance', [buyerId, agentId], listingId);
}

/** A guest has no `userId`. */
export async function recordByName(
  context: Context & ListedItem,
  name: string,
  userId?: string,
): Promise<void> {
  const { item, listing } = context;
  const closing = await findCurrentClosing(context, listing.id);
  const buyer = closing?.buyers.find(({ id }) => id === userId);
  await addRecord(context, {
    kind: buyer ? 'acknowledged_by_buyer' : 'acknowledged',
    person: name,
    partyId: buyer?.partyId,
  });
  await notify(context, whoMay(listing, 'manage'), {
    type: 'disclosure_acknowledged',
    title: `${name} acknowledged a document`,
    body: dotted(item.title, listing.address),
    route: `/disclosures/${item.id}`,
    data: { listingId: listing.id },
    aboutUserId: userId,
  });
  const profile = userId ? await findBuyerProfile(context, userId) : undefined;
  await announceChecklist(context, [userId, profile?.agentId]);
}

export async function acknowledge(context: Acknowledging): Promise<void> {
  const { db, now, input } = context;
  // Read again under the item's lock, so that two taps make one entry.
  const copy = (await findCopy(context, context.documentId)) ?? refuse(NOT_ALLOWED);
  // A copy by name can arrive while the screen still offers the code.
  if (copy.signature !== input.signature) refuse(SIGNATURE_CHANGED);
  if (copy.status === 'acknowledged') return;
  const refusal = WHY_NOT_ACKNOWLEDGED[copy.status];
  if (refusal) refuse(refusal);

  await db
    .updateTable('disclosureCopies')
    .set({ acknowledgedAt: now })
    .where('id', '=', copy.id)
    .execute();
  await (copy.anonymous && copy.visitId
    ? recordByCode(context, copy.signature, copy.visitId)
    : recordByName(context, copy.signature, context.caller.id));
}
