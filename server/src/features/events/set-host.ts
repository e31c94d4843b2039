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

/** Where a host is going from, and who takes their place if not each listing's lead agent. */
interface Succession {
  listingIds: string[];
  heirId?: string;
}

/** Their coming events at other agents' listings get a new host, and go ahead. */
export async function handBackEvents(
  context: Context,
  hostIds: string[],
  { listingIds, heirId }: Partial<Succession> = {},
): Promise<void> {
  const hosted = selectGuardedEvents(context)
    .where('hostId', '=', anyOf(hostIds))
    .whereRef('agentId', '<>', 'hostId')
    .where(isComing(context.now))
    .$narrowType<{ agentId: string }>();
  const wanted = listingIds ? hosted.where('listingId', '=', anyOf(listingIds)) : hosted;
  for (const event of await wanted.execute()) {
    const hostId = heirId ?? event.agentId;
    await setHost(context, event, hostId);
    await notify(context, [hostId], {
      type: 'event_handed_over',
      title: 'You are the host now',
      body: `Its host can no longer do it: ${placeAndTime(event, event)}`,
      route: `/events/${event.id}`,
      data: { listingId: event.listingId, eventId: event.id },
    });
    await announce(context, 'events', [event.hostId, ...whoMay(event, 'view')], event.listingId);
  }
}

/** For those who have left these listings. They keep no console there, of past events either. */
export async function dismissHosts(
  context: Context,
  hostIds: string[],
  succession: Succession,
): Promise<void> {
  await handBackEvents(context, hostIds, succession);
  await context.db
    .updateTable('events')
    .set((eb) => ({ hostId: null, formerHostId: eb.ref('hostId') }))
    .where('hostId', '=', anyOf(hostIds))
    .where('listingId', '=', anyOf(succession.listingIds))
    .execute();
}
