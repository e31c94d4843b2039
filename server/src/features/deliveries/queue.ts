import { hash } from 'node:crypto';
import type { DeliveryState } from '@open-house/contract/deliveries/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { enqueueEach, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { Attempt } from './delivery-job';
import type { DeliveryRow } from './tables';

type OfAgent = Pick<DeliveryRow, 'agentId' | 'kind'>;

interface NewDelivery extends OfAgent, Partial<Pick<DeliveryRow, 'visitId' | 'entryId' | 'at'>> {
  /** Of the deliveries of one kind that agree in these, only one is sent. */
  oncePer: string[];
}

const firstTries = (rows: Pick<DeliveryRow, 'id' | 'attempts'>[]): Attempt[] =>
  rows.map(({ id, attempts }) => ({ deliveryId: id, attempts, retries: 0 }));

/** The same one again changes nothing. */
export async function queueDelivery(
  context: Context,
  job: Job<Attempt>,
  { oncePer, at = context.now, ...delivery }: NewDelivery,
): Promise<void> {
  const dedupeKey = hash('sha256', JSON.stringify([delivery.kind, ...oncePer]), 'base64url');
  const added = await context.db
    .insertInto('deliveries')
    .values({ ...delivery, dedupeKey, at })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'attempts'])
    .execute();
  await enqueueEach(context, job, firstTries(added), { runAt: at });
}

export const isAboutContact = (contactId: string): RawBuilder<boolean> => sql`(
  visit_id = any(array(select visit_id from contact_visits where contact_id = ${contactId}))
  or entry_id = any(array(select id from contact_entries where contact_id = ${contactId}))
)`;

export function sendAgain(
  request: Context,
  job: Job<Attempt>,
  { states, contactId, ...ofAgent }: OfAgent & { states: DeliveryState[]; contactId?: string },
): Promise<void> {
  return atomically(request, async (context) => {
    const reopened = await context.db
      .updateTable('deliveries')
      .set({ state: 'waiting', reason: null, at: context.now })
      .where((eb) => eb.and(ofAgent))
      .where('state', 'in', states)
      .where(contactId ? isAboutContact(contactId) : sql<boolean>`true`)
      .returning(['id', 'attempts'])
      .execute();
    await enqueueEach(context, job, firstTries(reopened));
    await announce(context, 'contacts', [ofAgent.agentId]);
  });
}

export async function cancelWaiting(
  context: Context,
  ofAgent: OfAgent,
  reason: string,
): Promise<void> {
  await context.db
    .updateTable('deliveries')
    .set({ state: 'skipped', reason, at: context.now })
    .where((eb) => eb.and(ofAgent))
    .where('state', 'in', ['waiting', 'failed'])
    .execute();
  await announce(context, 'contacts', [ofAgent.agentId]);
}
