import { refuse, refuseField } from '@open-house/contract/core/errors';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import { isSameSpan, placeAndTime, type Span } from '@open-house/contract/events/span';
import {
  MAX_BLOCKED_TIMES,
  TOO_MANY_BLOCKED_TIMES,
} from '@open-house/contract/proposals/endpoints';
import type { BlockedTime } from '@open-house/contract/proposals/proposal';
import type { SignedIn } from '../../access/roles';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { overlapping, type Scheduling } from '../events/schedule';
import { notify } from '../notifications/notify';
import { partOf, whoAnswers, whoMay } from '../parties/parties';
import { timeBlocked } from './domain-events';

export function comingBlockedTimes({
  db,
  now,
  listing,
}: Context & { listing: { id: string } }): Promise<BlockedTime[]> {
  return db
    .selectFrom('blockedTimes')
    .select(['id', 'start', 'end'])
    .where('listingId', '=', listing.id)
    .where('end', '>', now)
    .orderBy('start')
    .execute();
}

/** An event that is already set stays, since others count on it. Its agent is told to sort it out. */
export async function blockTime(
  context: Scheduling & SignedIn,
  span: Span,
): Promise<BlockedTime & { coversEvent: boolean }> {
  const { db, now, caller, listing } = context;
  if (span.end <= now) refuseField('end', ALREADY_OVER);
  const covered = await db
    .selectFrom('events')
    .select('id')
    .where('listingId', '=', listing.id)
    .where('cancelledAt', 'is', null)
    .where('end', '>', now)
    .where(overlapping(span))
    .orderBy('start')
    .limit(1)
    .executeTakeFirst();
  const coversEvent = covered !== undefined;

  const coming = await comingBlockedTimes(context);
  const earlier = coming.find((time) => isSameSpan(time, span));
  if (earlier) return { ...earlier, coversEvent };
  if (coming.length >= MAX_BLOCKED_TIMES) refuse(TOO_MANY_BLOCKED_TIMES);

  const blocked = await db
    .insertInto('blockedTimes')
    .values({ ...span, listingId: listing.id })
    .returningAll()
    .executeTakeFirstOrThrow();
  await emit(context, timeBlocked, { listingId: listing.id });
  if (covered && partOf(listing, caller, 'sell')) {
    await notify(context, whoAnswers(listing), {
      type: 'proposal_received',
      title: 'Your seller blocked a time that has an event',
      body: placeAndTime(listing, span),
      route: `/events/${covered.id}/edit`,
      data: { listingId: listing.id, eventId: covered.id },
    });
  }
  await announce(context, 'requests', whoMay(listing, 'view'), listing.id);
  return { ...blocked, coversEvent };
}

export async function unblockTime(context: Scheduling, blockedTimeId: string): Promise<void> {
  const { db, listing } = context;
  await db
    .deleteFrom('blockedTimes')
    .where('id', '=', blockedTimeId)
    .where('listingId', '=', listing.id)
    .execute();
  await announce(context, 'requests', whoMay(listing, 'view'), listing.id);
}
