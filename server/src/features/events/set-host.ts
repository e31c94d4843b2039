import { placeAndTime } from '@open-house/contract/events/span';
import { anyOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { notify } from '../notifications/notify';
import { recordHost } from '../parties/listing-parties';
import { whoMay } from '../parties/parties';
import { selectGuardedEvents } from './access';
import { hostChanging } from './domain-events';
import { isComing } from './read-events';

/** The only way that an event changes hands, so that every host joins the home's selling side. */
export async function setHost(
  context: Context,
  event: { id: string; listingId: string },
  hostId: string,
): Promise<void> {
  await emit(context, hostChanging, { eventId: event.id, hostId });
  await context.db
    .updateTable('events')
    .set({ hostId, handedOverAt: context.now })
    .where('id', '=', event.id)
    .execute();
  await recordHost(context, event, hostId);
}

/** Their coming events at other agents' listings go to each one's lead agent, and go ahead. */
export async function handBackEvents(
  context: Context,
  hostIds: string[],
  listingId?: string,
): Promise<void> {
  const hosted = selectGuardedEvents(context)
    .where('hostId', '=', anyOf(hostIds))
    .whereRef('agentId', '<>', 'hostId')
    .where(isComing(context.now))
    .$narrowType<{ agentId: string }>();
  for (const event of await (
    listingId ? hosted.where('listingId', '=', listingId) : hosted
  ).execute()) {
    await setHost(context, event, event.agentId);
    await notify(context, [event.agentId], {
      type: 'event_handed_over',
      title: 'You are the host again',
      body: `Its host can no longer do it: ${placeAndTime(event, event)}`,
      route: `/events/${event.id}`,
      data: { listingId: event.listingId, eventId: event.id },
    });
    await announce(context, 'events', [event.hostId, ...whoMay(event, 'view')], event.listingId);
  }
}
