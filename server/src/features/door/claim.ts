import type { User } from '@open-house/contract/accounts/user';
import { refuse } from '@open-house/contract/core/errors';
import { CLAIMED_BY_ANOTHER } from '@open-house/contract/door/endpoints';
import { hashCode } from '../../access/codes';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { loadEvent } from '../events/access';
import { moveFeedback } from '../feedback/save-feedback';
import { lockVisit } from '../visits/lock-visit';
import { buyingSide, claimVisit, findOwnVisit } from '../visits/owners';
import { removeVisit } from '../visits/remove-visit';
import type { VisitRow } from '../visits/tables';
import { readBrowserKey, type BrowserContext } from './guest-links';

/**
 * Makes one visit of two, unless that would lose something. A named visit and an anonymous one
 * always stay as they are: a host who saw one vanish, or its feedback move, could match them.
 */
async function foldIfSafe(context: Context, guest: VisitRow, own: VisitRow): Promise<void> {
  const { db } = context;
  const holdsMore = (['phone', 'consentWording'] as const).some(
    (detail) => guest[detail] !== null && guest[detail] !== own[detail],
  );
  if (guest.anonymous !== own.anonymous || holdsMore) return;

  await lockVisit(context, own.id);
  const given = await db
    .selectFrom('feedback')
    .select('id')
    .where('visitId', 'in', [guest.id, own.id])
    .execute();
  if (given.length > 1) return;

  await moveFeedback(context, guest.id, own.id);
  // The link must not lead to the account's visit: whoever holds it has not signed in.
  await db
    .updateTable('guestLinks')
    .set({ visitId: null })
    .where('visitId', '=', guest.id)
    .execute();
  await removeVisit(context, await loadEvent(context, guest.eventId), guest.id);
}

/** Adds a guest's visit to an account's history, which never holds two visits to one event. */
export function claimGuestVisit(request: Context, visitId: string, buyerId: string): Promise<void> {
  return atomically(request, async (context) => {
    const visit = await lockVisit(context, visitId);
    const owner = await buyingSide(context, visitId);
    if (!visit || owner.buyerId === buyerId) return;
    if (owner.buyerId) refuse(CLAIMED_BY_ANOTHER);

    await context.db
      .updateTable('guestLinks')
      .set({ browserHash: null })
      .where('visitId', '=', visitId)
      .execute();
    const isFirst = await claimVisit(context, visit, buyerId);
    const own = isFirst ? undefined : await findOwnVisit(context, visit.eventId, buyerId);
    if (own) await foldIfSafe(context, visit, own);
    const { agentId } = await buyingSide(context, (own ?? visit).id);
    await announce(context, 'visits', [buyerId, agentId]);
  });
}

/** Whoever signs up or in takes over the visits made in that browser. Agents have no history. */
export async function claimBrowserVisits(
  context: BrowserContext,
  { id, role }: Pick<User, 'id' | 'role'>,
): Promise<void> {
  const browserKey = readBrowserKey(context);
  if (!browserKey || role === 'agent') return;
  const unclaimed = await context.db
    .selectFrom('guestLinks')
    .select('visitId')
    .where('browserHash', '=', hashCode(context, browserKey))
    .execute();
  for (const { visitId } of unclaimed) if (visitId) await claimGuestVisit(context, visitId, id);
}
