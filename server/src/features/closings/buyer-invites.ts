import {
  BUYER_HAS_JOINED,
  CLOSING_CODE_LENGTH,
  INVITATION_DAYS,
  OWN_CLOSING,
  UNKNOWN_CLOSING_CODE,
} from '@open-house/contract/closings/closing';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { hashCode, randomCode } from '../../access/codes';
import type { SignedIn } from '../../access/roles';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { atomically, type Context } from '../../services';
import { lapseRecordsOfAccount } from '../compliance/records';
import type { ClosingGrant } from './access';
import {
  announceClosing,
  loadClosing,
  notifyOthers,
  updateClosing,
  type GuardedClosing,
} from './guarded-closing';

const CODE_GUESSES: RateLimit = { name: 'closing-invite', tries: 20, per: 15 * MINUTE };

/** A code, never a choice among visitors: choosing "Buyer #K7M2Q" would put a name to that code. */
export async function inviteBuyer(
  context: Context & ClosingGrant,
): Promise<{ code: string; url: string }> {
  const { closing, now, publicUrl } = context;
  if (closing.buyerId) refuse(BUYER_HAS_JOINED);
  const code = randomCode(CLOSING_CODE_LENGTH);
  await updateClosing(context, closing, {
    inviteHash: hashCode(context, code),
    inviteExpiresAt: later(now, INVITATION_DAYS * DAY),
  });
  return { code, url: `${publicUrl}/closings?code=${code}` };
}

export async function joinClosing(
  request: Context & SignedIn & { input: { code: string } },
): Promise<GuardedClosing> {
  const { caller, input, now } = request;
  await rateLimit(request, CODE_GUESSES, caller.id);
  return atomically(request, async (context) => {
    const invited = await context.db
      .selectFrom('closings')
      .select('id')
      .where('inviteHash', '=', hashCode(context, input.code))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const found = await loadClosing(
      context,
      invited?.id ?? refuseField('code', UNKNOWN_CLOSING_CODE),
    );
    // Buyers keep the invitation as their way in, and a reply can be lost.
    if (found.buyerId === caller.id) return found;
    if (found.status !== 'open' || found.buyerId || (found.inviteExpiresAt ?? now) <= now)
      refuseField('code', UNKNOWN_CLOSING_CODE);
    if (found.sellerId === caller.id) refuseField('code', OWN_CLOSING);

    await updateClosing(context, found, { buyerId: caller.id, inviteExpiresAt: now });
    const closing = await loadClosing(context, found.id);
    // An earlier buyer may have left by deleting their account.
    await lapseRecordsOfAccount(context, closing.listingId);
    await notifyOthers(context, closing, {
      title: `${caller.displayName} joined the closing`,
      body: `They now follow the timeline for ${closing.address}.`,
      aboutUserId: caller.id,
    });
    await announceClosing(context, closing);
    return closing;
  });
}

export async function removeBuyer(context: Context & ClosingGrant): Promise<void> {
  await updateClosing(context, context.closing, { buyerId: null });
  await lapseRecordsOfAccount(context, context.closing.listingId);
}
