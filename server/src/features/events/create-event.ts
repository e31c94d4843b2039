import { refuseField } from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import { ALREADY_OVER } from '@open-house/contract/events/endpoints';
import { CHECK_IN_CODE_LENGTH, type EventType } from '@open-house/contract/events/event';
import { claimUniqueCode, randomToken } from '../../access/codes';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';
import type { EventRow } from './tables';

export interface EventPlan {
  type: EventType;
  start: Instant;
  end: Instant;
  capacity?: number | null;
}

export async function createEvent(
  context: Context,
  listing: ListingRow,
  plan: EventPlan,
): Promise<EventRow> {
  if (plan.end <= context.now) refuseField('end', ALREADY_OVER);
  const event = await claimUniqueCode(CHECK_IN_CODE_LENGTH, (checkInCode) =>
    context.db
      .insertInto('events')
      .values({
        ...plan,
        listingId: listing.id,
        hostId: listing.agentId,
        qrToken: randomToken(),
        checkInCode,
      })
      .onConflict((conflict) => conflict.column('checkInCode').doNothing())
      .returningAll()
      .executeTakeFirst(),
  );
  await announce(context, 'events', [listing.agentId, listing.sellerId]);
  return event;
}
