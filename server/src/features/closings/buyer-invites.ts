import {
  BUYER_HAS_JOINED,
  CLOSING_CODE_LENGTH,
  OWN_CLOSING,
  UNKNOWN_CLOSING_CODE,
} from '@open-house/contract/closings/closing';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { INVITATION_DAYS } from '@open-house/contract/invitations/invitation';
import { hashCode, randomCode } from '../../access/codes';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { SignedIn } from '../../access/roles';
import { idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { atomically, type Context } from '../../services';
import { addBuyer, removeBuyers } from '../parties/closing-parties';
import { partOf } from '../parties/parties';
import type { ClosingGrant } from './access';
import { buyersReplaced } from './domain-events';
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
  if (closing.buyers.length > 0) refuse(BUYER_HAS_JOINED);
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
    if (idsOf(found.buyers).includes(caller.id)) return found;
    if (found.status !== 'open' || found.buyers.length > 0 || (found.inviteExpiresAt ?? now) <= now)
      refuseField('code', UNKNOWN_CLOSING_CODE);
    if (partOf(found, caller, 'sell')) refuseField('code', OWN_CLOSING);

    await updateClosing(context, found, { inviteExpiresAt: now });
    await addBuyer(context, found.id, caller.id);
    const closing = await loadClosing(context, found.id);
    // An earlier buyer may have left by deleting their account.
    await emit(context, buyersReplaced, closing);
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
  const { closing } = context;
  await removeBuyers(context, closing.id, idsOf(closing.buyers));
  await emit(context, buyersReplaced, closing);
}
