// The one rule: a person is double-booked when two entries that need them overlap.
import type { Clash } from '@open-house/contract/calendar/clash';
import type { calendarApi } from '@open-house/contract/calendar/endpoints';
import type { Input } from '@open-house/contract/core/endpoint';
import { listOf } from '@open-house/contract/core/words';
import { overlaps, type Span } from '@open-house/contract/events/span';
import type { Context } from '../../services';
import { overlapping } from '../events/schedule';
import type { ListingGrant } from '../listings/access';
import { collectEntries, type SourcedEntry } from './sources';

const MOST_SHOWN = 5;

interface Booking extends Clash {
  entryId: string;
  personId: string;
}

export function bookingsIn(entries: SourcedEntry[], readerId: string): Booking[] {
  return entries.flatMap(({ id: entryId, kind, when, home, host, isAttending }) => {
    if (typeof when === 'string' || !home) return [];
    const ways = new Map<string, Clash['kind']>();
    if (isAttending) ways.set(readerId, kind === 'tour' ? 'tour' : 'client');
    if (host) ways.set(host.id, 'hosting');
    const { address } = home;
    return [...ways].map(([personId, way]) => ({ entryId, personId, kind: way, address, ...when }));
  });
}

type Wanted = Span & { personId: string; entryId?: string | null };

const inTheWayOf = (wanted: Wanted, bookings: Booking[]): Booking[] =>
  bookings.filter(
    (other) =>
      other.personId === wanted.personId &&
      other.entryId !== wanted.entryId &&
      overlaps(other, wanted),
  );

export function describeClash(
  entry: SourcedEntry,
  bookings: Booking[],
  readerId: string,
): string | null {
  const sentences = bookingsIn([entry], readerId).flatMap((booking) => {
    const places = inTheWayOf(booking, bookings)
      .slice(0, MOST_SHOWN)
      .map(({ kind, address }) => (kind === 'tour' ? 'on a tour' : `at ${address}`));
    const who = booking.personId === readerId ? 'You are' : `${entry.host?.displayName} is`;
    return places.length > 0 ? `${who} also booked ${listOf([...new Set(places)].sort())}.` : [];
  });
  return sentences.join(' ') || null;
}

/** Of another host's day, the caller learns only what their own calendar or the team's shows. */
export async function findClashes(
  context: Context & ListingGrant,
  { exceptEventId, hostId, ...span }: Input<typeof calendarApi.clashes>,
): Promise<Clash[]> {
  const { db, caller: reader, listing } = context;
  const entries = new Map<string, SourcedEntry>();
  const personId = hostId ?? reader.id;
  for (const teamId of new Set([null, personId === reader.id ? null : reader.teamId])) {
    for (const entry of await collectEntries(context, { reader, teamId, span }))
      if (!entry.isTentative) entries.set(entry.id, entry);
  }
  const blocked = await db
    .selectFrom('blockedTimes')
    .select(['start', 'end'])
    .where('listingId', '=', listing.id)
    .where(overlapping(span))
    .execute();
  const bookings = bookingsIn([...entries.values()], reader.id);
  return [
    ...inTheWayOf({ ...span, personId, entryId: exceptEventId }, bookings),
    ...blocked.map((time): Clash => ({ ...time, kind: 'blocked', address: listing.address })),
  ]
    .sort((a, b) => a.start.localeCompare(b.start))
    .slice(0, MOST_SHOWN);
}
