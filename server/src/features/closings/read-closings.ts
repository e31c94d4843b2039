import type { Closing } from '@open-house/contract/closings/closing';
import { DUE_SOON_DAYS, isSeenBy, type DueStep } from '@open-house/contract/closings/step';
import { sideOf } from '@open-house/contract/closings/roles';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Page } from '@open-house/contract/core/reply';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import type { Tables } from '../../db/database';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import { closingsOf, rightsIn } from '../parties/closing-parties';
import { listingsWhere } from '../parties/parties';
import {
  buyerNameOf,
  isUnderWay,
  selectGuardedClosings,
  type GuardedClosing,
} from './guarded-closing';
import { stepsOf } from './step-rows';

const CLOSINGS_PER_PAGE = 10;
const STEPS_PER_PAGE = 5;

/** Negative for a closing under way, the soonest first. Positive for the rest, the latest first. */
const NEXT_TO_CLOSE = sql`(date '9999-12-31' - closing_on) * case when ${isUnderWay} then -1 else 1 end`;

function selectClosings(context: Context) {
  return selectGuardedClosings(context).select([
    listingBriefOf('closings.listingId').as('listing'),
    sql<Closing['inviteExpiresAt']>`(
      select max(expires_at) from invitations where subject_id = closings.id
    )`.as('inviteExpiresAt'),
  ]);
}

async function asCallerSees(
  context: Context & SignedIn,
  closings: (GuardedClosing & Pick<Closing, 'listing' | 'inviteExpiresAt'>)[],
): Promise<Closing[]> {
  const steps = await stepsOf(context, ...closings);
  return closings.flatMap((closing) => {
    const rights = rightsIn(closing, context.caller);
    if (!rights) return [];
    const milestones = steps.filter(
      (step) => step.closingId === closing.id && isSeenBy(sideOf(rights.yourRole), step),
    );
    return { ...closing, ...rights, milestones, buyerName: buyerNameOf(closing) };
  });
}

export async function readClosing(
  context: Context & SignedIn,
  closingId: string,
): Promise<Closing> {
  const found = await selectClosings(context).where('closings.id', '=', closingId).execute();
  return (await asCallerSees(context, found))[0] ?? refuse(NOT_FOUND);
}

export async function findLatestClosing(
  context: Context & SignedIn,
  listingId: string,
): Promise<Closing | null> {
  const latest = await selectClosings(context)
    .where('closings.listingId', '=', listingId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .execute();
  return (await asCallerSees(context, latest))[0] ?? null;
}

export async function pageOfClosings(
  context: Context & SignedIn,
  cursor?: string | null,
): Promise<Page<Closing>> {
  const page = await readPage(
    selectClosings(context).where('closings.id', '=', closingsOf(context.caller.id)),
    {
      by: NEXT_TO_CLOSE,
      keyType: 'integer',
      id: 'closings.id',
      direction: 'asc',
      cursor,
      size: CLOSINGS_PER_PAGE,
    },
  );
  return { ...page, items: await asCallerSees(context, page.items) };
}

/** Those that are still to be done, in every closing under way that the reader is in. */
export function selectOpenSteps(
  { db }: Context,
  readerId: string,
): SelectQueryBuilder<Tables, 'closings' | 'listings' | 'milestones', DueStep> {
  const isSelling = sql`(listings.id = ${listingsWhere(readerId, 'coordinate')})`;
  return db
    .selectFrom('closings')
    .innerJoin('listings', 'listings.id', 'closings.listingId')
    .innerJoin('milestones', 'milestones.closingId', 'closings.id')
    .selectAll('milestones')
    .select(listingBriefOf('closings.listingId').as('listing'))
    .where('closings.id', '=', closingsOf(readerId))
    .where(sql<boolean>`(private_to is null or (private_to = 'selling') = ${isSelling})`)
    .where(isUnderWay)
    .where('done', '=', false);
}

export function pageOfDueSteps(
  context: Context & SignedIn,
  cursor?: string | null,
): Promise<Page<DueStep>> {
  const horizon = sql<string>`(${context.now}::timestamptz at time zone time_zone)::date + ${sql.lit(DUE_SOON_DAYS)}`;
  return readPage(selectOpenSteps(context, context.caller.id).where('due', '<=', horizon), {
    by: 'due',
    keyType: 'day',
    id: 'milestones.id',
    direction: 'asc',
    cursor,
    size: STEPS_PER_PAGE,
  });
}
