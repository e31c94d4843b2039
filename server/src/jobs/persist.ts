import { later, MINUTE, type Instant } from '@open-house/contract/core/time';
import type { Context } from '../services';
import { enqueue, type Job } from './job';

const FIRST_WAIT = 3_000;
const USUAL_WAIT = 30_000;
/** After this many rounds, about half an hour, the fault is unlikely to pass soon. */
const EAGER_ROUNDS = 60;
const LONG_WAIT = 5 * MINUTE;
const USUAL_PERSISTENCE = 10 * MINUTE;

export interface Persistence {
  /** When to give up. Ten minutes after the first round, unless given. */
  until?: Instant;
  round?: number;
}

const waitAfter = (round: number): number =>
  round < EAGER_ROUNDS ? Math.min(FIRST_WAIT * 2 ** round, USUAL_WAIT) : LONG_WAIT;

/**
 * An urgent job that goes round until nothing is left. A round gives the payload of the next, or
 * null. graphile-worker's own retries would soon be hours apart.
 */
export function persistentJob<Payload extends object>(
  name: string,
  runRound: (context: Context, payload: Payload) => Promise<Payload | null>,
): Job<Payload & Persistence> {
  const job: Job<Payload & Persistence> = {
    name,
    lane: 'urgent',
    async run(context, payload) {
      const { until = later(context.now, USUAL_PERSISTENCE), round = 0 } = payload;
      const left = context.now < until && (await runRound(context, payload));
      if (!left) return;
      const runAt = later(context.clock.now(), waitAfter(round));
      await enqueue(context, job, { ...left, until, round: round + 1 }, { runAt });
    },
  };
  return job;
}
