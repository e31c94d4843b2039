import { sql, type RawBuilder } from 'kysely';
import { idsOf } from '../../db/any-of';
import { announce, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import { hasEverSold } from '../parties/selling-side';
import { updateTour } from './change-tour';
import { loadStops, lockTour, type StoredTour } from './load-tour';
import { isBegun, releaseStop, updateStop } from './plan-showings';
import { announceTour, tell } from './tell';
import { readViewers } from './viewers';

/**
 * A tour also vanishes for a housemate when it takes in a home that they sell. So that they cannot
 * tell the two apart, no housemate who sells anything hears of either.
 */
async function whoHearsOfEnd(context: Context, tour: StoredTour): Promise<Audience> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${await readViewers(context, tour.id)}::uuid[]) id
    where id = ${tour.buyerId} or not ${hasEverSold(sql.ref('id'))}
  `.execute(context.db);
  return [tour.agentId, ...idsOf(rows)];
}

/** Visits that have begun stay, so that the agent's safety timer still follows them. */
export async function cancelTour(
  context: Context,
  tour: StoredTour,
  release = releaseStop,
): Promise<void> {
  if (tour.cancelledAt) return;
  if (tour.kind === 'open_houses' || !tour.sentAt) {
    await context.db.deleteFrom('tours').where('id', '=', tour.id).execute();
    return;
  }
  const coming = (await loadStops(context, tour.id)).filter(
    (stop) => !isBegun(context, tour, stop),
  );
  const audience = await whoHearsOfEnd(context, tour);
  for (const stop of coming) await release(context, tour, stop);
  const cancelled = await updateTour(context, tour, { cancelledAt: context.now });
  await tell(context, cancelled, 'Your tour was cancelled', audience);
}

async function cancelComing(
  context: Context,
  whose: RawBuilder<boolean>,
  release?: typeof releaseStop,
): Promise<void> {
  const hasStopAhead = sql`exists (select from tour_stops stop where tour_id = tours.id and stop.start > ${context.now})`;
  const tours = await context.db
    .selectFrom('tours')
    .select('id')
    .where(whose)
    .where(
      sql<boolean>`(kind = 'open_houses' or sent_at is null or start > ${context.now} or ${hasStopAhead})`,
    )
    .execute();
  for (const { id } of tours) {
    await announceTour(context, id);
    await cancelTour(context, await lockTour(context, id), release);
  }
}

/** For an agent who may no longer act, at all or for these buyers. */
export async function dropAgent(
  context: Context,
  agentId: string,
  buyerIds?: string[],
): Promise<void> {
  const isForThem = buyerIds ? sql`buyer_id = any(${buyerIds})` : sql`true`;
  // Whoever caused it was not thinking of the tour, so they are told too.
  await cancelComing({ ...context, caller: null }, sql`agent_id = ${agentId} and ${isForThem}`);
  await announce(context, 'tours', [agentId]);
}

/** A tour that took place stays with whichever of the two is left. */
export async function forgetPerson(context: Context, userId: string): Promise<void> {
  // The showings withdraw themselves, in words that name nobody.
  await cancelComing(context, sql`buyer_id = ${userId}`, (own, _, stop) =>
    updateStop(own, stop, { requestId: null, start: null, end: null }),
  );
  await context.db
    .deleteFrom('tours')
    .where((eb) =>
      eb.or([
        eb.and({ buyerId: userId, agentId: null }),
        eb.and({ agentId: userId, buyerId: null }),
      ]),
    )
    .execute();
}
