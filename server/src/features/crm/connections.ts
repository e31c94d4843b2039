import { decrypt, encrypt } from '../../access/encryption';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import type { Outcome } from '../deliveries/delivery-job';
import { notify } from '../notifications/notify';
import type { LeadToSend, Target } from './adapter';
import { ADAPTERS } from './adapters';
import type { ConnectionRow } from './tables';

const UNREADABLE: Outcome = {
  state: 'failed',
  reason: 'The saved details can no longer be read. Enter them again.',
  isBroken: true,
};

const purposeFor = (agentId: string): string => `crm:${agentId}`;

export const encryptTarget = (context: Context, agentId: string, target: Target): string =>
  encrypt(context, purposeFor(agentId), JSON.stringify(target));

export function findConnection(
  { db }: Context,
  agentId: string,
): Promise<ConnectionRow | undefined> {
  return db
    .selectFrom('crmConnections')
    .selectAll()
    .where('agentId', '=', agentId)
    .executeTakeFirst();
}

export async function sendThrough(
  context: Context,
  { agentId, kind, encryptedTarget }: ConnectionRow,
  toSend: Pick<LeadToSend, 'lead' | 'isRetry'>,
): Promise<Outcome> {
  const target = decrypt(context, purposeFor(agentId), encryptedTarget);
  if (!target) return UNREADABLE;
  return ADAPTERS[kind].send(context, { ...(JSON.parse(target) as Target), ...toSend, agentId });
}

/** Its agent is told once. */
export async function pauseConnection(
  context: Context,
  agentId: string,
  problem: string,
): Promise<void> {
  const paused = await context.db
    .updateTable('crmConnections')
    .set({ problem })
    .where((eb) => eb.and({ agentId, problem: null }))
    .returning('agentId')
    .executeTakeFirst();
  if (!paused) return;
  await notify(context, [agentId], {
    type: 'crm_stopped',
    title: "Leads aren't reaching your CRM",
    body: `${problem} They will go once you mend the connection.`,
    route: '/follow-up',
    data: {},
  });
  await announce(context, 'follow-ups', [agentId]);
}
