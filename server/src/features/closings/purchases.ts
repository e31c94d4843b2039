// Closings that a buyer's agent runs, on homes that are not listed here.
import type { Purchase } from '@open-house/contract/closings/closing';
import { ID_TAKEN, refuse } from '@open-house/contract/core/errors';
import type { SignedIn } from '../../access/roles';
import { findCreated } from '../../db/find-created';
import { atomically, type Context } from '../../services';
import { requireClient } from '../agents/profiles';
import { cancelInvitations } from '../invitations/invitations';
import { deleteDraft } from '../listings/delete-draft';
import { setListingStatus } from '../listings/status';
import { addUnlistedHome } from '../listings/unlisted-home';
import { removeFromClosing } from '../parties/closing-parties';
import { loadClosing, selectGuardedClosings, type GuardedClosing } from './guarded-closing';
import { layOutClosing } from './start-closing';

export function startPurchase(
  request: Context & SignedIn & { input: Purchase & { id?: string } },
): Promise<GuardedClosing> {
  const { address, city, state, zip, buyerId, ...terms } = request.input;
  const buyersAgentId = request.caller.id;
  return atomically(request, async (context) => {
    const found = await findCreated(context, 'closings', terms.id, { isListedHere: false });
    if (found) {
      const earlier = await loadClosing(context, found.id);
      return earlier.buyersAgent?.id === buyersAgentId ? earlier : refuse(ID_TAKEN);
    }
    if (buyerId) await requireClient(context, buyersAgentId, buyerId);
    const buyerIds = buyerId ? [buyerId] : [];
    const home = await addUnlistedHome(context, { address, city, state, zip, price: terms.price });
    return layOutClosing(context, home, { ...terms, buyerIds, buyersAgentId, isListedHere: false });
  });
}

/** Its buyers keep it, on hold. With none, nobody could open it again. */
async function abandonPurchase(
  context: Context,
  { id, listingId, buyers }: GuardedClosing,
): Promise<void> {
  await cancelInvitations(context, { subjectId: id });
  if (buyers.length > 0) {
    await setListingStatus(context, { id: listingId }, 'withdrawn');
  } else {
    await context.db.deleteFrom('closings').where('id', '=', id).execute();
    await deleteDraft(context, listingId);
  }
}

/** For a buyer's agent whose account or role is going. */
export async function leaveClosings(context: Context, userId: string): Promise<void> {
  const theirs = context.db
    .selectFrom('closingParties')
    .select('closingId')
    .where((eb) => eb.and({ userId, part: 'buyer_agent', leftAt: null }));
  const closings = await selectGuardedClosings(context)
    .where('closings.id', 'in', theirs)
    .execute();
  for (const closing of closings) {
    await removeFromClosing(context, closing.id, [userId]);
    if (!closing.isListedHere) await abandonPurchase(context, closing);
  }
}
