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
import type { DocumentGrant } from './access';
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
async function recordByCode(context: Acknowledging, visitId: string): Promise<void> {
  const listingId = context.listing.id;
  const runAt = await addAnonymousRecord(context, {
    kind: 'acknowledged',
    person: context.input.signature,
  });
  await enqueue(context, anonymousRecordFiled, { listingId }, { runAt });
  const { buyerId, agentId } = await buyingSide(context, visitId);
  await announce(context, 'compliance', [buyerId, agentId], listingId);
}

async function recordByName(context: Acknowledging): Promise<void> {
  const { caller, item, listing } = context;
  const closing = await findCurrentClosing(context, listing.id);
  const buyer = closing?.buyers.find(({ id }) => id === caller.id);
  await addRecord(context, {
    kind: buyer ? 'acknowledged_by_buyer' : 'acknowledged',
    person: caller.displayName,
    partyId: buyer?.partyId,
  });
  await notify(context, whoMay(listing, 'manage'), {
    type: 'disclosure_acknowledged',
    title: `${caller.displayName} acknowledged a document`,
    body: dotted(item.title, listing.address),
    route: `/disclosures/${item.id}`,
    data: { listingId: listing.id },
    aboutUserId: caller.id,
  });
  await announceChecklist(context, [
    caller.id,
    (await findBuyerProfile(context, caller.id))?.agentId,
  ]);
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
  await (copy.visitId ? recordByCode(context, copy.visitId) : recordByName(context));
}
