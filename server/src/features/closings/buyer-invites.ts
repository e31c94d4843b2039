import {
  ALREADY_A_BUYER,
  MAX_BUYERS,
  OWN_CLOSING,
  TOO_MANY_BUYERS,
} from '@open-house/contract/closings/closing';
import type { closingsApi } from '@open-house/contract/closings/endpoints';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { hashCode } from '../../access/codes';
import type { SignedIn } from '../../access/roles';
import { idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { invite, redeemInvitation } from '../invitations/invitations';
import { addToClosing, removeFromClosing } from '../parties/closing-parties';
import { partOf } from '../parties/parties';
import type { ClosingGrant } from './access';
import { clearBuyingSide } from './clear-buying-side';
import { buyersChanged } from './domain-events';
import { announceClosing, loadClosing, lockClosing } from './guarded-closing';
import { tell } from './tell';

type Joining = Context & SignedIn & { input: { code: string } };

/** A code, never a choice among visitors: choosing "Buyer #K7M2Q" would put a name to that code. */
export async function inviteBuyer(
  context: Context & ClosingGrant,
): Promise<{ code: string; url: string }> {
  const { closing, publicUrl } = context;
  if (closing.buyers.length >= MAX_BUYERS) refuse(TOO_MANY_BUYERS);
  const { code } = await invite(context, { kind: 'closing_buyer', subjectId: closing.id });
  return { code, url: `${publicUrl}/closings?code=${code}` };
}

async function admitBuyer(context: Joining, closingId: string): Promise<{ id: string }> {
  const { caller, input } = context;
  const found = await lockClosing(context, closingId);
  if (found.status !== 'open') refuseField('code', UNKNOWN_INVITATION);
  if (partOf(found, caller, 'sell')) refuseField('code', OWN_CLOSING);
  if (idsOf(found.buyers).includes(caller.id)) refuseField('code', ALREADY_A_BUYER);
  if (found.buyers.length >= MAX_BUYERS) refuse(TOO_MANY_BUYERS);

  await addToClosing(context, {
    part: 'buyer',
    closingId,
    userId: caller.id,
    codeHash: hashCode(context, input.code),
  });
  const closing = await loadClosing(context, closingId);
  // An earlier buyer may have left by deleting their account.
  await emit(context, buyersChanged, closing);
  await tell(context, closing, {
    title: `${caller.displayName} joined the closing`,
    body: `They now follow the timeline for ${closing.address}.`,
    aboutUserId: caller.id,
  });
  await announceClosing(context, closing);
  return closing;
}

export async function joinClosing(request: Joining): Promise<{ id: string }> {
  const { db, caller, input } = request;
  // Buyers keep the invitation as their way in, and a reply can be lost.
  const joined = await db
    .selectFrom('closingParties')
    .select('closingId as id')
    .where((eb) =>
      eb.and({ userId: caller.id, codeHash: hashCode(request, input.code), leftAt: null }),
    )
    .executeTakeFirst();
  return (
    joined ??
    redeemInvitation(request, ['closing_buyer'], (context, { subjectId }) =>
      admitBuyer(context, subjectId),
    )
  );
}

export async function removeBuyer(
  context: Context & ClosingGrant & { input: Input<typeof closingsApi.removeBuyer> },
): Promise<void> {
  const { closing, input } = context;
  const buyerIds = idsOf(closing.buyers);
  // Whoever runs a purchase stays with it.
  const agentIds = idsOf(closing.buyersAgent && closing.isListedHere ? [closing.buyersAgent] : []);
  const isLeaving = (id: string): boolean => !input.buyerId || id === input.buyerId;
  const isCleared = !input.isSameOffer && buyerIds.length > 0 && buyerIds.every(isLeaving);
  const leaving = [...buyerIds, ...agentIds].filter((id) => isCleared || isLeaving(id));
  await removeFromClosing(context, closing.id, leaving);
  if (isCleared) await clearBuyingSide(context, closing);
  await emit(context, buyersChanged, await loadClosing(context, closing.id));
}
