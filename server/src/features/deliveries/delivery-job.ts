// Sends each delivery once. Its row says "sending" before anything leaves, so a crash is noticed.
import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import type { DeliveryState } from '@open-house/contract/deliveries/endpoints';
import { lockName, lockRow } from '../../db/locks';
import { enqueue, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { readSubject, skip, type DeliverySubject } from './subject';
import type { DeliveryRow } from './tables';

/** As Standard Webhooks suggests: about three days in all. */
const WAITS = [5_000, 5 * MINUTE, 30 * MINUTE, ...[2, 5, 10, 14, 20, 24].map((n) => n * HOUR)];
const LONGEST_WAIT = 24 * HOUR;

/** `waiting` asks for another try. */
export interface Outcome {
  state: Exclude<DeliveryState, 'sending'>;
  reason?: string;
  /** The least that the other side asked us to wait. */
  waitMs?: number;
  /** Nothing else would get through either. */
  isBroken?: boolean;
}

export interface Sending {
  /** It runs outside any transaction. */
  send: (context: Context) => Promise<Outcome>;
  /** A second try, after one that arrived unnoticed, does no harm. */
  isRepeatable: boolean;
}

interface Carrier {
  prepare: (context: Context, subject: DeliverySubject) => Promise<Sending | Outcome>;
  onBroken?: (context: Context, agentId: string, reason: string) => Promise<void>;
}

export interface Attempt {
  deliveryId: string;
  /** The row's count when this was queued. A job that finds another has been overtaken. */
  attempts: number;
  retries: number;
}

const CUT_SHORT: Outcome = {
  state: 'unconfirmed',
  reason: 'Our server restarted while sending it.',
};

async function hasDuplicateGone(
  context: Context,
  { id, dedupeKey }: DeliveryRow,
): Promise<boolean> {
  await lockName(context, dedupeKey);
  const duplicate = await context.db
    .selectFrom('deliveries')
    .select('id')
    .where('dedupeKey', '=', dedupeKey)
    .where('id', '<>', id)
    .where('state', 'in', ['sending', 'sent', 'unconfirmed'])
    .executeTakeFirst();
  return duplicate !== undefined;
}

async function plan(
  context: Context,
  delivery: DeliveryRow,
  { prepare }: Carrier,
): Promise<Sending | Outcome> {
  const subject = (await hasDuplicateGone(context, delivery))
    ? skip('The same had already gone.')
    : await readSubject(context, delivery);
  const next = 'state' in subject ? subject : await prepare(context, subject);
  const mayRepeat = 'send' in next && next.isRepeatable;
  return delivery.state === 'sending' && !mayRepeat ? CUT_SHORT : next;
}

async function lockIfDue(
  context: Context,
  { deliveryId, attempts }: Attempt,
): Promise<DeliveryRow | undefined> {
  const delivery = await lockRow(context, 'deliveries', deliveryId);
  const isOpen = delivery?.state === 'waiting' || delivery?.state === 'sending';
  return isOpen && delivery.attempts === attempts ? delivery : undefined;
}

export function deliveryJob(name: string, carrier: Carrier): Job<Attempt> {
  async function record(context: Context, attempt: Attempt, outcome: Outcome): Promise<void> {
    const delivery = await lockIfDue(context, attempt);
    if (!delivery) return;
    const { id, agentId } = delivery;
    const { reason = null, waitMs = 0 } = outcome;
    const usualWait = WAITS[attempt.retries];
    const hasRunOut = outcome.state === 'waiting' && usualWait === undefined;
    const state = hasRunOut ? 'failed' : outcome.state;
    const wait = state === 'waiting' ? Math.min(Math.max(usualWait ?? 0, waitMs), LONGEST_WAIT) : 0;
    const [at, attempts] = [later(context.clock.now(), wait), attempt.attempts + 1];

    await context.db
      .updateTable('deliveries')
      .set({ state, reason, at, attempts })
      .where('id', '=', id)
      .execute();
    if (state === 'waiting')
      await enqueue(
        context,
        job,
        { ...attempt, attempts, retries: attempt.retries + 1 },
        { runAt: at },
      );
    if (reason && (hasRunOut || outcome.isBroken))
      await carrier.onBroken?.(context, agentId, reason);
    await announce(context, 'contacts', [agentId]);
  }

  async function claim(context: Context, attempt: Attempt): Promise<Sending | undefined> {
    const delivery = await lockIfDue(context, attempt);
    if (!delivery) return undefined;
    const next = await plan(context, delivery, carrier);
    if ('state' in next) return void (await record(context, attempt, next));
    await context.db
      .updateTable('deliveries')
      .set({ state: 'sending' })
      .where('id', '=', delivery.id)
      .execute();
    return next;
  }

  const job: Job<Attempt> = {
    name,
    lane: 'bulk',
    async run(request, attempt) {
      const sending = await atomically(request, (context) => claim(context, attempt));
      const outcome = await sending?.send(request);
      if (outcome) await atomically(request, (context) => record(context, attempt, outcome));
    },
  };
  return job;
}
