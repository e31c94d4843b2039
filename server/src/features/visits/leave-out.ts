import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { watchersOf, type EventGrant } from '../events/access';
import { isShownTo } from './attendees';
import { visitLeftOut } from './domain-events';

/** The visit and its feedback stay listed, so that no agent can keep an opinion from the seller. */
export function setLeftOut(
  request: Context & EventGrant,
  visitId: string,
  leftOut: boolean,
): Promise<void> {
  const { event, caller } = request;
  return atomically(request, async (context) => {
    const changed = await context.db
      .updateTable('visits')
      .set({ leftOut })
      .where((eb) => eb.and({ id: visitId, eventId: event.id }))
      .where(isShownTo({ userId: caller.id }, { eventId: event.id }))
      .returning('id')
      .executeTakeFirst();
    if (!changed) refuse(NOT_FOUND);
    await emit(context, visitLeftOut, { visitId, leftOut });
    await announce(context, 'visits', watchersOf(event), event.listingId);
  });
}
