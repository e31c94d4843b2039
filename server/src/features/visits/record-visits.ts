import { batchCalls } from '../../db/batch-calls';
import { emit } from '../../domain-events';
import { announceEach } from '../../live/announce';
import { atomically } from '../../services';
import { watchersOf, type EventGrant } from '../events/access';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import { visitsRecorded } from './domain-events';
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
        return agentId ? [noticeFor(agentId, arrival)] : [];
      }),
    );
    const visits = stored.map(({ visit }) => visit);
    await emit(context, visitsRecorded, { visits });
    await announceEach(
      context,
      'visits',
      stored.map(({ event, caller, visit }) => ({
        listingId: event.listingId,
        audience: [...watchersOf(event), caller.id, agentByVisit.get(visit.id)],
      })),
    );
    return arrivals.map((arrival) => stored.includes(arrival));
  }),
);
