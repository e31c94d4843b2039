// A buyer's vote and note on a listing are the shortlist's own. Only the rest are kept by stop.
import type { Input } from '@open-house/contract/core/endpoint';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { SharedThoughts } from '@open-house/contract/favorites/favorite';
import type { toursApi } from '@open-house/contract/tours/endpoints';
import { VOTE_ON_THE_LISTING } from '@open-house/contract/tours/refusals';
import { originalTime } from '@open-house/contract/visits/original-time';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import {
  clientsHousemates,
  isNoteSharedWith,
  ownHousemates,
  thoughtsOf,
  type Housemates,
} from '../favorites/housemates';
import { newestMembershipOf, readHousehold } from '../households/members';
import type { TourGrant } from './access';
import { announceTour } from './tell';

type AtStop = Context & TourGrant & { params: { stopId: string } };

async function othersOn(context: Context & TourGrant): Promise<Housemates> {
  const { caller, tour } = context;
  if (caller.role !== 'agent') return ownHousemates(context, caller.id);
  const clients = tour.buyerId ? await readHousehold(context, tour.buyerId) : [];
  return clientsHousemates(caller.id, idsOf(clients));
}

export async function readThoughts(
  context: Context & TourGrant,
): Promise<Map<string, SharedThoughts>> {
  const { db, caller, tour } = context;
  const others = await othersOn(context);
  const usesShortlist = sql`(${caller.role !== 'agent'} and stop.listing_id is not null)`;
  const keptByStop = sql`(select *, user_id as buyer_id from stop_thoughts where stop_id = stop.id)`;
  const isOwn = sql`buyer_id = ${caller.id} and listing_id = stop.listing_id`;
  const { rows } = await sql<SharedThoughts & { id: string }>`
    select stop.id, written.note,
      case when ${usesShortlist} then (select reaction from reactions where ${isOwn})
        else (select reaction from ${keptByStop} kept where user_id = ${caller.id}) end as reaction,
      written.note is not null and ${caller.role !== 'agent'} and exists (
        select from unnest(${others.ids}::uuid[]) other_id where not ${isNoteSharedWith(sql.ref('otherId'))}
      ) as is_note_withheld,
      case when stop.listing_id is not null then ${thoughtsOf(others, sql.ref('stop.listingId'))}
      else to_json(array(
        select to_json(shown) from (
          select users.id, display_name, false as is_favorite, reaction,
            case when ${others.showsNote} then written.note end as note
          from ${keptByStop} written join users on users.id = user_id where user_id = any(${others.ids})
        ) shown
        where num_nonnulls(reaction, note) > 0 order by array_position(${others.ids}::uuid[], id)
      )) end as housemates
    from tour_stops stop left join lateral (
      select buyer_id, note, shared_up_to from private_notes where ${isOwn} and ${usesShortlist}
      union all
      select buyer_id, note, shared_up_to from ${keptByStop} kept
      where user_id = ${caller.id} and not ${usesShortlist}
    ) written on true
    where stop.tour_id = ${tour.id}
  `.execute(db);
  return new Map(rows.map(({ id, ...thoughts }) => [id, thoughts]));
}

async function keyOf({
  db,
  caller,
  tour,
  params,
}: AtStop): Promise<{ stopId: string; userId: string }> {
  const stop = await db
    .selectFrom('tourStops')
    .select(['id', 'listingId'])
    .where((eb) => eb.and({ id: params.stopId, tourId: tour.id }))
    .executeTakeFirst();
  if (!stop || tour.kind !== 'showings') refuse(NOT_FOUND);
  if (stop.listingId && caller.role !== 'agent') refuse(VOTE_ON_THE_LISTING);
  return { stopId: stop.id, userId: caller.id };
}

const ONE_EACH = ['stopId', 'userId'] as const;

export async function react(context: AtStop, input: Input<typeof toursApi.react>): Promise<void> {
  const vote = { reaction: input.reaction ?? null, reactedAt: originalTime(input, context.now) };
  await context.db
    .insertInto('stopThoughts')
    .values({ ...(await keyOf(context)), ...vote })
    .onConflict((same) =>
      same
        .columns(ONE_EACH)
        .doUpdateSet(vote)
        .where(sql<boolean>`(stop_thoughts.reacted_at > excluded.reacted_at) is not true`),
    )
    .execute();
  await announceTour(context, context.tour.id);
}

export async function saveNote(
  context: AtStop,
  input: Input<typeof toursApi.saveNote>,
): Promise<void> {
  const writing = { note: input.note ?? null, notedAt: originalTime(input, context.now) };
  const sharedUpTo = sql<
    number | null
  >`case when ${Boolean(input.share)} or stop_thoughts.note is null
    then excluded.shared_up_to else stop_thoughts.shared_up_to end`;
  await context.db
    .insertInto('stopThoughts')
    .values({
      ...(await keyOf(context)),
      ...writing,
      sharedUpTo: newestMembershipOf(context.caller.id),
    })
    .onConflict((same) =>
      same
        .columns(ONE_EACH)
        .doUpdateSet({ ...writing, sharedUpTo })
        .where(sql<boolean>`(stop_thoughts.noted_at > excluded.noted_at) is not true`),
    )
    .execute();
  await announceTour(context, context.tour.id);
}
