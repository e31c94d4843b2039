import { batchCalls } from '../../db/batch-calls';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { fileConsenting } from '../contacts/file-visitors';
import { sellingSide, type EventGrant } from '../events/access';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import { storeOwnedVisits } from './owners';
import type { VisitRow } from './tables';

type Arrival = EventGrant & { visit: VisitRow };

function noticeFor(agentId: string, { caller, event }: Arrival): AddressedNotice {
  return {
    userId: agentId,
    aboutUserId: caller.id,
    type: 'client_checked_in',
    title: `${caller.displayName} checked in`,
    body: `At ${event.address}.`,
    route: `/clients/${caller.id}`,
    data: { listingId: event.listingId, eventId: event.id },
  };
}

/**
 * False when the visit's id is taken, or the buyer has a visit to that event. Check-ins that come
 * together commit together, since PostgreSQL lets commits that notify through only one at a time.
 */
export const recordBuyerVisit = batchCalls((request, arrivals: Arrival[]) =>
  atomically(request, async (context) => {
    const agentByVisit = await storeOwnedVisits(
      context,
      arrivals.map(({ visit, caller }) => ({ ...visit, ownerId: caller.id })),
    );
    const stored = arrivals.filter(({ visit }) => agentByVisit.has(visit.id));
    await notifyEach(
      context,
      stored.flatMap((arrival) => {
        const agentId = agentByVisit.get(arrival.visit.id);
        return agentId && agentId !== arrival.event.hostId ? [noticeFor(agentId, arrival)] : [];
      }),
    );
    await fileConsenting(
      context,
      stored.map(({ visit }) => visit),
    );
    const watchers = stored.flatMap(({ event, caller }) => [...sellingSide(event), caller.id]);
    await announce(context, 'visits', [...watchers, ...agentByVisit.values()]);
    return arrivals.map((arrival) => stored.includes(arrival));
  }),
);
