import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../services';
import { enqueueRows, type Job } from './job';

export const IDS_PER_JOB = 100;
const LOWEST_PRIORITY = 32_767;

interface FanOut<Payload, Field extends keyof Payload> {
  /** A query with one column. Its ids may repeat. */
  ids: RawBuilder<unknown>;
  /** The part of each payload that takes a batch of the ids. */
  as: Field & string;
  alongWith: Omit<Payload, Field>;
  /** Of the first batch. Each later one ranks lower, so a small fan-out overtakes a huge one. */
  priority?: number;
}

/** Queues a job for each batch of ids. They stay in PostgreSQL, so their number holds up no request. */
export function fanOut<Payload, Field extends keyof Payload>(
  context: Context,
  job: Job<Payload>,
  { ids, as, alongWith, priority = 0 }: FanOut<Payload, Field>,
): Promise<void> {
  const batches = sql`
    select ${JSON.stringify(alongWith)}::jsonb || jsonb_build_object(${as}::text, jsonb_agg(id)) as payload,
      least(${priority} + batch, ${LOWEST_PRIORITY}) as priority
    from (
      select id, (row_number() over (order by id) - 1) / ${IDS_PER_JOB} as batch
      from (${ids}) as given(id) group by id
    ) numbered
    group by batch
  `;
  return enqueueRows(context, job, batches);
}
