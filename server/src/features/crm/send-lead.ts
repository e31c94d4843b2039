import type { Context } from '../../services';
import { deliveryJob, type Outcome, type Sending } from '../deliveries/delivery-job';
import { queueDelivery } from '../deliveries/queue';
import { skip, type DeliverySubject } from '../deliveries/subject';
import type { VisitorLead } from '../leads/visitor-leads';
import { ADAPTERS } from './adapters';
import { findConnection, pauseConnection, sendThrough } from './connections';
import { readLead } from './lead';

export const DISCONNECTED = 'You disconnected your CRM.';

async function prepare(context: Context, subject: DeliverySubject): Promise<Sending | Outcome> {
  const { agentId, attempts, state } = subject.delivery;
  const lead = await readLead(context, subject);
  if ('state' in lead) return lead;
  const connection = await findConnection(context, agentId);
  if (!connection || connection.connectedAt > lead.occurredAt) return skip(DISCONNECTED);
  if (connection.problem) return { state: 'failed', reason: connection.problem };
  const isRetry = attempts > 0 || state === 'sending';
  return {
    isRepeatable: ADAPTERS[connection.kind].isRepeatable,
    send: (job) => sendThrough(job, connection, { lead, isRetry }),
  };
}

export const leadSending = deliveryJob('send-lead', { prepare, onBroken: pauseConnection });

export async function queueVisitor(context: Context, visit: VisitorLead): Promise<void> {
  const { id: visitId, agentId, eventId, name, phone, email } = visit;
  const connection = await findConnection(context, agentId);
  if (!connection || connection.connectedAt > visit.checkedInAt) return;
  const oncePer = [eventId, name.toLowerCase(), phone ?? email ?? ''];
  await queueDelivery(context, leadSending, { kind: 'crm', agentId, visitId, oncePer });
}

export async function queueInquiry(
  context: Context,
  inquiry: { agentId: string; entryId: string },
): Promise<void> {
  if (await findConnection(context, inquiry.agentId))
    await queueDelivery(context, leadSending, {
      kind: 'crm',
      ...inquiry,
      oncePer: [inquiry.entryId],
    });
}
