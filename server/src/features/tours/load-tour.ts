import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Span } from '@open-house/contract/events/span';
import type { ListingCard } from '@open-house/contract/listings/listing';
import type { HomePlace } from '@open-house/contract/listings/place';
import { isReported } from '@open-house/contract/showings/request-rules';
import type { TourSummary } from '@open-house/contract/tours/tour';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { lockRow } from '../../db/locks';
import type { Context } from '../../services';
import { listingCardOf } from '../listings/card';
import { isTakenDown } from '../listings/taken-down';
import { isWithheldFrom } from '../listings/withheld';
import { findRequests, type GuardedRequest } from '../showings/read-requests';
import type { StopRow, TourRow } from './tables';
import { maySeeStop } from './viewers';

export type StoredTour = TourRow & Pick<TourSummary, 'status' | 'buyerName' | 'agentName'>;

export interface Stop extends StopRow {
  home: HomePlace;
  listing: ListingCard | null;
  request: GuardedRequest | undefined;
  time: Span | null;
  isDone: boolean;
  /** From the viewer, where there is one. */
  isWithheld: boolean;
  isTakenDown: boolean;
}

const nameOf = (column: string): RawBuilder<string | null> =>
  sql`(select display_name from users where id = ${sql.ref(column)})`;

export function selectTours({ db }: Context): SelectQueryBuilder<Tables, 'tours', StoredTour> {
  return db
    .selectFrom('tours')
    .selectAll('tours')
    .select([
      sql<StoredTour['status']>`case when cancelled_at is not null then 'cancelled'
        when sent_at is null then 'draft' else 'planned' end`.as('status'),
      sql<string | null>`coalesce(${nameOf('tours.buyerId')}, client_name)`.as('buyerName'),
      nameOf('tours.agentId').as('agentName'),
    ]);
}

export const plannerOf = ({ kind, agentId, buyerId }: TourRow): string | null =>
  kind === 'showings' ? agentId : buyerId;

export const summaryFor = (reader: { id: string }, tour: StoredTour): TourSummary => ({
  ...tour,
  mayChange: plannerOf(tour) === reader.id,
});

/** Changes to one tour take turns. */
export async function lockIfThere(context: Context, id: string): Promise<StoredTour | undefined> {
  await lockRow(context, 'tours', id);
  return selectTours(context).where('id', '=', id).executeTakeFirst();
}

export async function lockTour(context: Context, id: string): Promise<StoredTour> {
  return (await lockIfThere(context, id)) ?? refuse(NOT_FOUND);
}

/** In the order in which they were added, with those that were removed. */
export async function loadEveryStop(
  context: Context,
  tourIds: string[],
  viewerId?: string,
): Promise<Stop[]> {
  const rows = await context.db
    .selectFrom('tourStops')
    .innerJoin('tours', 'tours.id', 'tourId')
    .selectAll('tourStops')
    .select(
      listingCardOf('tourStops.listingId', context.now).$castTo<ListingCard | null>().as('listing'),
    )
    .select(
      (viewerId ? isWithheldFrom(viewerId, 'tourStops.listingId') : sql<boolean>`false`).as(
        'isWithheld',
      ),
    )
    .select(isTakenDown('tourStops.listingId').as('isTakenDown'))
    .where('tourId', '=', anyOf(tourIds))
    .where(viewerId ? maySeeStop(viewerId) : sql<boolean>`true`)
    .orderBy('addedOrder')
    .execute();
  const requestIds = rows.flatMap(({ requestId }) => requestId ?? []);
  const requests =
    requestIds.length > 0 ? await findRequests(context, sql`request.id = any(${requestIds})`) : [];
  return rows.flatMap((row) => {
    const { start, end } = row;
    const home = row.listing ?? row.place;
    const request = requests.find(({ id }) => id === row.requestId);
    const time = start && end ? { start, end } : null;
    return home
      ? { ...row, home, request, time, isDone: Boolean(request && isReported(request)) }
      : [];
  });
}

export async function loadStops(context: Context, tourId: string): Promise<Stop[]> {
  return (await loadEveryStop(context, [tourId])).filter(({ removedAt }) => !removedAt);
}
