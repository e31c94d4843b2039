import { randomUUID } from 'node:crypto';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { HOUR } from '@open-house/contract/core/time';
import {
  CRM_UNAVAILABLE,
  NO_CRM,
  NOT_HTTPS,
  TEST_LEAD_FAILED,
  type ConnectionInput,
} from '@open-house/contract/crm/connection';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { cancelWaiting, sendAgain } from '../deliveries/queue';
import { ADAPTERS } from './adapters';
import { encryptTarget, findConnection, sendThrough } from './connections';
import { testLead } from './lead';
import { DISCONNECTED, leadSending } from './send-lead';
import { newSigningSecret } from './webhook';

const TEST_LEADS: RateLimit = { name: 'test-lead', tries: 30, per: HOUR };

/** A lead leaves no less privately than it came. */
function isSecureEnough({ publicUrl }: Context, url: string): boolean {
  return (
    URL.canParse(url) && ['https:', new URL(publicUrl).protocol].includes(new URL(url).protocol)
  );
}

async function resume(context: Context, agentId: string): Promise<void> {
  await sendAgain(context, leadSending, { agentId, kind: 'crm', states: ['failed'] });
  await announce(context, 'follow-ups', [agentId]);
}

/** New details keep the first time of connecting, so that the leads which failed can still go. */
export async function connect(
  request: Context,
  agentId: string,
  { kind, apiKey, address, url }: ConnectionInput,
): Promise<{ signingSecret: string | null }> {
  const { isAvailable, labelOf } = ADAPTERS[kind];
  if (!isAvailable(request)) refuseField('kind', CRM_UNAVAILABLE);
  if (url && !isSecureEnough(request, url)) refuseField('url', NOT_HTTPS);
  const target = { to: apiKey ?? address ?? url ?? '', signingSecret: newSigningSecret() };
  const encryptedTarget = encryptTarget(request, agentId, target);
  const details = {
    kind,
    label: labelOf(target.to),
    encryptedTarget,
    problem: null,
    testedAt: null,
  };
  await atomically(request, async (context) => {
    await context.db
      .insertInto('crmConnections')
      .values({ agentId, ...details, connectedAt: context.now })
      .onConflict((conflict) => conflict.column('agentId').doUpdateSet(details))
      .execute();
    await resume(context, agentId);
  });
  return { signingSecret: url ? target.signingSecret : null };
}

export function disconnect(request: Context, agentId: string): Promise<void> {
  return atomically(request, async (context) => {
    await context.db.deleteFrom('crmConnections').where('agentId', '=', agentId).execute();
    await cancelWaiting(context, { agentId, kind: 'crm' }, DISCONNECTED);
    await announce(context, 'follow-ups', [agentId]);
  });
}

export async function sendTestLead(request: Context, agentId: string): Promise<void> {
  await rateLimit(request, TEST_LEADS, agentId);
  const connection = (await findConnection(request, agentId)) ?? refuse(NO_CRM);
  const lead = testLead(request, randomUUID());
  const { state, reason } = await sendThrough(request, connection, { lead, isRetry: false });
  if (state !== 'sent')
    refuse({ ...TEST_LEAD_FAILED, message: `${TEST_LEAD_FAILED.message} ${reason}` });
  await atomically(request, async (context) => {
    await context.db
      .updateTable('crmConnections')
      .set({ problem: null, testedAt: context.now })
      .where('agentId', '=', agentId)
      .execute();
    await resume(context, agentId);
  });
}
