import { isDeepStrictEqual } from 'node:util';
import { refuse } from '@open-house/contract/core/errors';
import { CLAIMED_BY_ANOTHER } from '@open-house/contract/door/endpoints';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { loadEvent } from '../events/access';
import { moveFeedback } from '../feedback/save-feedback';
import { findStartedThread } from '../messages/open-thread';
import { visitsFolded } from '../visits/domain-events';
import { lockVisit } from '../visits/lock-visit';
import { buyingSide, claimVisit, findClaim, findOwnVisit } from '../visits/owners';
import { removeVisit } from '../visits/remove-visit';
import type { VisitRow } from '../visits/tables';
import type { GuestLink } from './tables';

function holdsMore(guest: VisitRow, own: VisitRow): boolean {
  return (
    guest.partySize > own.partySize ||
    !guest.doorAnswers.every((given) =>
      own.doorAnswers.some((kept) => isDeepStrictEqual(given, kept)),
    ) ||
    (['phone', 'consentWording', 'email', 'emailConsentWording', 'hasHomeToSell'] as const).some(
      (detail) => guest[detail] && guest[detail] !== own[detail],
    )
  );
}

/**
 * Makes one visit of two, unless that would lose something. A named visit and an anonymous one
 * always stay as they are: a host who saw one vanish, or its feedback move, could match them.
 */
async function foldIfSafe(context: Context, guest: VisitRow, own: VisitRow): Promise<boolean> {
  const { db } = context;
  const differs = (['anonymous', 'leftOut', 'kind'] as const).some(
    (fact) => guest[fact] !== own[fact],
  );
  if (differs || holdsMore(guest, own) || (await findStartedThread(context, guest.id)))
    return false;

  await lockVisit(context, own.id);
  const given = await db
    .selectFrom('feedback')
    .select('id')
    .where('visitId', 'in', [guest.id, own.id])
    .execute();
  if (given.length > 1) return false;

  await moveFeedback(context, guest.id, own.id);
  // The link must not lead to the account's visit: whoever holds it has not signed in.
  await db
    .updateTable('guestLinks')
    .set({ visitId: null })
    .where('visitId', '=', guest.id)
    .execute();
  await emit(context, visitsFolded, { keptId: own.id, droppedId: guest.id });
  await removeVisit(context, await loadEvent(context, guest.eventId), guest.id);
  return true;
}

/**
 * Adds a guest's visit to an account's history, which never holds two visits to one event. False
 * when it stays apart. It is that account's either way, and no other can claim it.
 */
export function claimGuestVisit(
  request: Context,
  { visitId, eventId }: GuestLink,
  buyerId: string,
): Promise<boolean> {
  return atomically(request, async (context) => {
    const visit = visitId && (await lockVisit(context, visitId));
    // It has been folded into its owner's other visit.
    if (!visit)
      return (await findOwnVisit(context, eventId, buyerId)) ? true : refuse(CLAIMED_BY_ANOTHER);
    const claim = await findClaim(context, visit.id);
    if (claim) return claim.buyerId === buyerId ? claim.isInHistory : refuse(CLAIMED_BY_ANOTHER);

    await context.db
      .updateTable('guestLinks')
      .set({ browserHash: null })
      .where('visitId', '=', visit.id)
      .execute();
    const isFirst = await claimVisit(context, visit, buyerId);
    const own = isFirst ? undefined : await findOwnVisit(context, eventId, buyerId);
    const isInHistory = !own || (await foldIfSafe(context, visit, own));
    const { agentId } = await buyingSide(context, (own ?? visit).id);
    await announce(context, 'visits', [buyerId, agentId]);
    return isInHistory;
  });
}
