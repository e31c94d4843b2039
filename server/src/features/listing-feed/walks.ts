import { HOUR, later, type Instant } from '@open-house/contract/core/time';
import { valuesOf } from '@open-house/contract/core/words';
import { FEED_RESOURCES } from '@open-house/contract/listing-feed/endpoints';
import { sql } from 'kysely';
import { announceToAdmins } from '../../access/admins';
import { OutboundError } from '../../outbound/send-request';
import type { Context } from '../../services';
import { FeedError } from './connection';
import type { FeedContext } from './resource';
import type { Walk } from './tables';

const FIRST_WAIT_MS = 5_000;
/** Past this many in a row, a short Retry-After is no longer believed. */
const PROMPT_RETRIES = 3;
const STOPS_EVERY_REQUEST = [401, 429];
const STALE_LINK = [400, 404, 410];
const NOT_LICENSED = [403, 404];

const NO_REPLY: Record<OutboundError['code'], string> = {
  timed_out: 'The feed did not answer in time.',
  too_large: "The feed's reply was too large.",
  unreachable: 'The feed could not be reached.',
  not_public: 'The feed could not be reached.',
};

function explain(error: unknown): string {
  if (error instanceof FeedError) return error.message;
  if (error instanceof OutboundError) return NO_REPLY[error.code];
  return "A page could not be saved. The server's log says why.";
}

export function readWalks({ db }: Context): Promise<Walk[]> {
  return db
    .selectFrom('feedWalks')
    .selectAll()
    .orderBy(sql`array_position(${valuesOf(FEED_RESOURCES)}::text[], resource)`)
    .execute();
}

/** Sets going those that are at rest. With another feed than before, each starts from nothing. */
export async function startWalks({ db, now, feed }: FeedContext, sweeps: boolean): Promise<void> {
  const source = [feed.kind, feed.url, feed.originatingSystem].join(' ');
  const afresh = {
    source,
    sweepDueAt: now,
    stage: null,
    nextLink: null,
    cursor: null,
    loadedAt: null,
    pausedUntil: null,
  };
  await db
    .insertInto('feedWalks')
    .values(valuesOf(FEED_RESOURCES).map((resource) => ({ resource, ...afresh })))
    .onConflict((conflict) =>
      conflict.column('resource').doUpdateSet(afresh).where('feedWalks.source', '<>', source),
    )
    .execute();
  await db
    .updateTable('feedWalks')
    .set({ stage: sql`coalesce(stage, 'changes')`, ...(sweeps && { sweepDueAt: now }) })
    .where('resource', '<>', 'Media')
    .execute();
}

/** Records a step that worked. */
export async function advance(context: Context, walk: Walk, changes: Partial<Walk>): Promise<void> {
  await context.db
    .updateTable('feedWalks')
    .set({ failures: 0, lastError: null, pausedUntil: null, ...changes })
    .where('resource', '=', walk.resource)
    .execute();
  if (changes.stage === null || walk.lastError) await announceToAdmins(context);
}

/** Records a step that failed, and gives the time of the next try. */
export async function pause(context: Context, walk: Walk, error: unknown): Promise<Instant> {
  const { db, now, log } = context;
  const { status = 0, retryAfterMs = 0 } = error instanceof FeedError ? error : {};
  log.error({ err: error, resource: walk.resource }, 'the listing feed failed');

  const failures = walk.failures + 1;
  const isUnlicensed =
    !walk.nextLink && walk.resource !== 'Property' && NOT_LICENSED.includes(status);
  const backOff = isUnlicensed ? HOUR : Math.min(FIRST_WAIT_MS * 4 ** walk.failures, HOUR);
  const isPrompt = retryAfterMs > 0 && failures <= PROMPT_RETRIES;
  const pausedUntil = later(now, isPrompt ? retryAfterMs : Math.max(retryAfterMs, backOff));
  const lastError = explain(error);
  const keepsFailing = failures > PROMPT_RETRIES;
  const stopsAll = STOPS_EVERY_REQUEST.includes(status);
  // It is rebuilt from the cursor, and a sweep finds whatever that passes by.
  const isStale = walk.nextLink && (STALE_LINK.includes(status) || (keepsFailing && !stopsAll));
  // A sweep that cannot finish must not keep the changes from coming.
  const dropsSweep = keepsFailing && (walk.stage === 'sweep' || walk.stage === 'removals');
  await advance(
    context,
    { ...walk, lastError },
    {
      failures,
      lastError,
      pausedUntil,
      ...(isStale && { nextLink: null, sweepDueAt: now }),
      ...(dropsSweep && { stage: 'changes', nextLink: null, sweepDueAt: later(now, HOUR) }),
    },
  );
  if (stopsAll)
    await db
      .updateTable('feedWalks')
      .set({ pausedUntil: sql`greatest(paused_until, ${pausedUntil})` })
      .execute();
  return pausedUntil;
}

/** As many as the admin was shown, and no more. */
export async function allowHeldRemovals({ db }: Context): Promise<void> {
  await db
    .updateTable('feedWalks')
    .set((eb) => ({ allowedRemovals: eb.ref('heldRemovals') }))
    .execute();
}
