import { randomUUID } from 'node:crypto';
import { DAY, later } from '@open-house/contract/core/time';
import { moveRefusal } from '@open-house/contract/events/event-rules';
import { eventSpan, isSameSpan, overlaps, type Span } from '@open-house/contract/events/span';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { saveRows } from '../../db/save-rows';
import type { Context } from '../../services';
import { cancelEvents } from '../events/cancel-events';
import { moveOpenHouse } from '../events/change-event';
import { createOpenHouses } from '../events/create-event';
import { readSpan, type OpenHouseCells } from '../listing-imports/dates';
import { loadSavedHomes, type SavedHome } from '../listing-imports/saved-homes';
import { EASTERN, timeZoneOf } from '../listings/time-zone';
import { readOpenHouse } from './read-record';
import { textOf, type Resource } from './resource';

function wantedSpan(times: OpenHouseCells | null, home: SavedHome): Span | undefined {
  const span =
    times && isOnMarket(home.status) ? readSpan(times, timeZoneOf(home), false) : undefined;
  return span && eventSpan.isValidSync(span) ? span : undefined;
}

/** Brings these homes' events into line with the feed, whichever of the two arrived first. */
export async function followOpenHouses(
  context: Context,
  homeKeys: string[],
  isNews: boolean,
): Promise<void> {
  const { db, now } = context;
  const listed = await db
    .selectFrom('feedOpenHouses')
    .innerJoin('feedHomes', 'feedHomes.key', 'homeKey')
    .selectAll('feedOpenHouses')
    .select('listingId')
    .where('homeKey', '=', anyOf(homeKeys))
    // One that is called off frees its hours for the one that replaces it.
    .orderBy(sql`times is not null`)
    .execute();
  if (listed.length === 0) return;
  const saved = await loadSavedHomes(
    context,
    sql`id = ${anyOf(listed.map(({ listingId }) => listingId))}`,
  );
  const homes = new Map(saved.map((home) => [home.id, home]));

  const created: Parameters<typeof createOpenHouses>[1] = [];
  const cancelled: { id: string }[] = [];
  const settled: Pick<(typeof listed)[number], 'key' | 'homeKey' | 'applied' | 'eventId'>[] = [];
  for (const { key, homeKey, listingId, times, applied, eventId } of listed) {
    const listing = homes.get(listingId);
    if (!listing) continue;
    const scheduled = listing.comingEvents.filter(
      ({ type, isCancelled }) => type === 'open_house' && !isCancelled,
    );
    const event = scheduled.find(({ id }) => id === eventId);
    const span = wantedSpan(times, listing);
    // Since then its agent may have moved or cancelled it here, and that stays.
    if (span && applied && isSameSpan(span, applied) && (event ?? listing.agentId)) continue;

    if (event && span && !moveRefusal(event, span, now)) {
      if (!isSameSpan(event, span)) await moveOpenHouse(context, event, span);
      Object.assign(event, span);
      settled.push({ key, homeKey, applied: span, eventId });
      continue;
    }
    if (event) cancelled.push(Object.assign(event, { isCancelled: true }));
    const hasNoHost = listing.hiddenFor.includes('agent_rejected');
    const isWanted =
      span &&
      span.end > now &&
      !hasNoHost &&
      !scheduled.some((one) => one !== event && overlaps(one, span));
    const id = isWanted ? randomUUID() : null;
    if (span && id) {
      created.push({ ...span, id, listing });
      listing.comingEvents.push({ ...span, id, type: 'open_house', isCancelled: false });
    }
    settled.push({ key, homeKey, applied: (id && span) || null, eventId: id });
  }
  if (cancelled.length > 0) await cancelEvents(context, cancelled);
  await createOpenHouses(context, created, { isNews });
  await saveRows(context, 'feedOpenHouses', settled, {
    key: 'key',
    changing: ['applied', 'eventId'],
  });
}

export const openHouses: Resource = {
  name: 'OpenHouse',
  keyField: 'OpenHouseKey',

  async save(context, records, { isFirstLoad }) {
    const coming = records.flatMap(({ key, fields }) => {
      const times = fields && readOpenHouse(fields);
      // Its home, and so its zone, may not be known yet.
      const span = times && readSpan(times, EASTERN, false);
      const isComing = span && later(span.end, DAY) > context.now;
      return isComing
        ? { row: { key, homeKey: textOf(fields.ListingKey), times }, liveUntil: span.end }
        : [];
    });
    const known = await context.db
      .updateTable('feedOpenHouses')
      .set({ times: null })
      .where('key', '=', anyOf(records.map(({ key }) => key)))
      .returning('homeKey')
      .execute();
    const rows = coming.map(({ row }) => row);
    await saveRows(context, 'feedOpenHouses', rows, { key: 'key', changing: ['times'] });
    await followOpenHouses(
      context,
      [...known, ...rows].map(({ homeKey }) => homeKey),
      !isFirstLoad,
    );
    return new Map(coming.map(({ row, liveUntil }) => [row.key, { liveUntil }]));
  },
};
