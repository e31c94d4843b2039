import {
  BUYER_HAS_JOINED,
  CLOSING_CODE_LENGTH,
  INVITATION_DAYS,
  OWN_SALE,
  UNKNOWN_CLOSING_CODE,
} from '@open-house/contract/closings/closing';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { hashCode, randomCode } from '../../access/codes';
import type { SignedIn } from '../../access/roles';
import { spendTry, type TryLimit } from '../../access/tries';
import { atomically, type Context } from '../../services';
import { lapseRecordsOfAccount } from '../compliance/records';
import type { SaleGrant } from './access';
import { announceSale, loadSale, notifyOthers, updateSale, type Sale } from './sale';

const CODE_GUESSES: TryLimit = { name: 'closing-invite', tries: 20, per: 15 * MINUTE };

/** A code, never a choice among visitors: choosing "Buyer #K7M2Q" would put a name to that code. */
export async function inviteBuyer(
  context: Context & SaleGrant,
): Promise<{ code: string; url: string }> {
  const { sale, now, publicUrl } = context;
  if (sale.buyerId) refuse(BUYER_HAS_JOINED);
  const code = randomCode(CLOSING_CODE_LENGTH);
  await updateSale(context, sale, {
    inviteHash: hashCode(context, code),
    inviteExpiresAt: later(now, INVITATION_DAYS * DAY),
  });
  return { code, url: `${publicUrl}/closings?code=${code}` };
}

export async function joinSale(
  request: Context & SignedIn & { input: { code: string } },
): Promise<Sale> {
  const { caller, input, now } = request;
  await spendTry(request, CODE_GUESSES, caller.id);
  return atomically(request, async (context) => {
    const invited = await context.db
      .selectFrom('closings')
      .select('id')
      .where('inviteHash', '=', hashCode(context, input.code))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const found = await loadSale(context, invited?.id ?? refuseField('code', UNKNOWN_CLOSING_CODE));
    // Buyers keep the invitation as their way in, and a reply can be lost.
    if (found.buyerId === caller.id) return found;
    if (found.status !== 'open' || found.buyerId || (found.inviteExpiresAt ?? now) <= now)
      refuseField('code', UNKNOWN_CLOSING_CODE);
    if (found.sellerId === caller.id) refuseField('code', OWN_SALE);

    await updateSale(context, found, { buyerId: caller.id, inviteExpiresAt: now });
    const sale = await loadSale(context, found.id);
    // An earlier buyer may have left by deleting their account.
    await lapseRecordsOfAccount(context, sale.listingId);
    await notifyOthers(context, sale, {
      title: `${caller.displayName} joined the closing`,
      body: `They now follow the timeline for ${sale.address}.`,
      aboutUserId: caller.id,
    });
    await announceSale(context, sale);
    return sale;
  });
}

export async function removeBuyer(context: Context & SaleGrant): Promise<void> {
  await updateSale(context, context.sale, { buyerId: null });
  await lapseRecordsOfAccount(context, context.sale.listingId);
}
