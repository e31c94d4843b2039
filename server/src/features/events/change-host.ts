import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import type { EventGrant } from './access';
import { storeHostAttends } from './change-event';
import { setHost } from './set-host';

/** Tells the new host and the former one. */
export function changeHost(request: Context & EventGrant, hostId: string): Promise<void> {
  return atomically(request, async (context) => {
    const { db, event, caller } = context;
    const { hostId: formerId } = await db
      .selectFrom('events')
      .select('hostId')
      .where('id', '=', event.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (formerId === hostId) return;

    await setHost(context, event, hostId);
    if (!event.hostAttends) await storeHostAttends(context, event, true);

    const tell = (agentId: string | null, title: string, route: string): Promise<unknown> =>
      notify(context, agentId === caller.id ? [] : [agentId], {
        type: 'event_handed_over',
        title,
        body: dotted(event.address, formatSpan(event, event.timeZone)),
        route,
        aboutUserId: caller.id,
        data: { listingId: event.listingId, eventId: event.id },
      });
    await tell(hostId, `${caller.displayName} asked you to host`, `/events/${event.id}/console`);
    await tell(formerId, "You're no longer hosting", '/agent');
    await announce(
      context,
      'events',
      [...whoMay(event, 'view'), formerId, hostId],
      event.listingId,
    );
  });
}
