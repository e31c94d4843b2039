import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { batchCalls } from '../../db/batch-calls';
import { prepare } from '../../db/prepare';
import { toRecords } from '../../db/to-records';
import { emit } from '../../domain-events';
import { announceEach, type Audience } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { watchersOf, type EventGrant, type GuardedEvent } from '../events/access';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import { visitsRecorded } from './domain-events';
import { storeOwnedVisits } from './owners';
import type { VisitRow } from './tables';

interface Drafted {
  event: GuardedEvent;
  visit: VisitRow;
}

type Arrival = EventGrant & Drafted;

async function publish<Stored extends Drafted>(
  context: Context,
  stored: Stored[],
  buyingSideOf: (arrival: Stored) => Audience = () => [],
): Promise<void> {
  await emit(context, visitsRecorded, { visits: stored.map(({ visit }) => visit) });
  await announceEach(
    context,
    'visits',
    stored.map((arrival) => ({
      listingId: arrival.event.listingId,
      audience: [...watchersOf(arrival.event), ...buyingSideOf(arrival)],
    })),
  );
}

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
    await publish(context, stored, ({ caller, visit }) => [caller.id, agentByVisit.get(visit.id)]);
    return arrivals.map((arrival) => stored.includes(arrival));
  }),
);

// One snapshot sees a visit or its removal, so a resend during the removal cannot bring it back.
const insertGuestVisits = prepare(
  ({ records }: { records: string }) => sql<{ id: string }>`
    insert into visits select * from jsonb_populate_recordset(null::visits, ${records}) given
    where (select true from visits where id = given.id) is null
      and (select true from removed_visits where id = given.id) is null
    on conflict (id) do nothing returning id
  `,
);

/** Gives those that are new, each once. */
export async function recordGuestVisits<Guest extends Drafted>(
  context: Context,
  guests: Guest[],
): Promise<Guest[]> {
  const records = toRecords(guests.map(({ visit }) => visit));
  const newIds = new Set(idsOf(await insertGuestVisits(context.db, { records })));
  const stored = guests.filter(({ visit }) => newIds.delete(visit.id));
  await publish(context, stored);
  return stored;
}
