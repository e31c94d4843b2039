import type { Input } from '@open-house/contract/core/endpoint';
import { dayOf, HOUR, MINUTE } from '@open-house/contract/core/time';
import type { monitoringApi } from '@open-house/contract/monitoring/endpoints';
import { framesOf, scrubMessage } from '@open-house/contract/monitoring/scrub';
import { sql } from 'kysely';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { Context } from '../../services';
import { announceToAdmins } from '../../access/admins';

type Batch = Input<typeof monitoringApi.record>;

const BATCHES_BY_ADDRESS: RateLimit = { name: 'log-batch', tries: 5_000, per: MINUTE };
const ERROR_BATCHES_BY_ADDRESS: RateLimit = { name: 'error-batch', tries: 5_000, per: HOUR };

// Both inserts are ordered, so that two batches lock their shared rows in the same order.

async function countViews({ db, now }: Context, { entries }: Batch): Promise<void> {
  const routes = entries.filter(({ error }) => !error).map(({ route }) => route);
  await sql`
    insert into screen_views (day, route, views)
    select ${dayOf(now, 'UTC')}::date, route, count(*) from unnest(${routes}::text[]) as route
    group by route order by route
    on conflict (day, route) do update set views = screen_views.views + excluded.views
  `.execute(db);
}

async function countErrors({ db, now }: Context, { platform, entries }: Batch): Promise<void> {
  // The app scrubs before it sends, but any client can call.
  const errors = entries.flatMap(({ route, error }) =>
    error
      ? [{ route, message: scrubMessage(error.message), frames: framesOf(error.frames.join('\n')) }]
      : [],
  );
  await sql`
    insert into app_errors (platform, route, message, frames, count, last_seen_at)
    select ${platform}, route, message, max(frames), count(*), ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(errors)}) as given (route text, message text, frames text[])
    group by route, message order by route, message
    on conflict (platform, route, message) do update set
      frames = excluded.frames,
      count = app_errors.count + excluded.count,
      last_seen_at = excluded.last_seen_at
  `.execute(db);
}

export async function recordBatch(context: Context & { ip: string }, batch: Batch): Promise<void> {
  await rateLimit(context, BATCHES_BY_ADDRESS, context.ip);
  if (batch.entries.some(({ error }) => error)) {
    await rateLimit(context, ERROR_BATCHES_BY_ADDRESS, context.ip);
    await countErrors(context, batch);
    await announceToAdmins(context);
  }
  await countViews(context, batch);
}
