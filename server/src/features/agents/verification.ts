import {
  AGENT_CODE_LENGTH,
  changesLicense,
  type AgentProfile,
  type AgentStatus,
} from '@open-house/contract/agents/agent-profile';
import {
  APPLICATION_CHANGED,
  OUTSIDE_REGIONS,
  type agentsApi,
} from '@open-house/contract/agents/endpoints';
import type { Input } from '@open-house/contract/core/endpoint';
import { NOT_FOUND, refuse, refuseField } from '@open-house/contract/core/errors';
import { dotted } from '@open-house/contract/core/words';
import { adminIds, announceToAdmins } from '../../access/admins';
import { claimUniqueCode } from '../../access/codes';
import { lockUser } from '../../access/users';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { audit } from '../audit/audit';
import { notify } from '../notifications/notify';
import { agentRejected, agentVerified } from './domain-events';
import { emailAdmins } from './email-admins';
import { clientIdsOf, findAgentProfile } from './profiles';
import { readAgentRegions } from './regions';

const ANSWERS: Record<AgentStatus, { title: string; body: string }> = {
  verified: { title: "You're verified", body: 'Your agent tools are unlocked.' },
  rejected: { title: "We couldn't verify you", body: 'Check your details and apply again.' },
  pending: {
    title: 'Your license is being checked again',
    body: 'Agent tools are locked until that is done.',
  },
};

const AUDITED_AS: Record<AgentStatus, string> = {
  verified: 'Verified an agent',
  rejected: 'Rejected an agent',
  pending: 'Put an agent back in the queue',
};

/** Saves an agent's details. A first, changed or once rejected license goes to the queue. */
export async function saveApplication(
  context: Context,
  agentId: string,
  details: Input<typeof agentsApi.saveProfile>,
): Promise<AgentProfile> {
  const { db, now } = context;
  const { displayName } = await lockUser(context, agentId);
  const earlier = await findAgentProfile(context, agentId);
  const applies = !earlier || earlier.status === 'rejected' || changesLicense(earlier, details);
  if (applies && !(await readAgentRegions(context)).includes(details.state))
    refuseField('state', OUTSIDE_REGIONS);

  const queued = { ...details, status: 'pending', rejectionReason: null, appliedAt: now } as const;
  const profile = earlier
    ? await db
        .updateTable('agentProfiles')
        .set(applies ? queued : details)
        .where('userId', '=', agentId)
        .returningAll()
        .executeTakeFirstOrThrow()
    : await claimUniqueCode(AGENT_CODE_LENGTH, (agentCode) =>
        db
          .insertInto('agentProfiles')
          .values({ ...queued, userId: agentId, agentCode })
          .onConflict((conflict) => conflict.column('agentCode').doNothing())
          .returningAll()
          .executeTakeFirst(),
      );

  if (applies && earlier?.status !== 'pending') {
    await emailAdmins(context, details.state);
    await notify(context, await adminIds(context), {
      type: 'verification_requested',
      title: `${displayName} asks to be verified`,
      body: dotted(details.brokerage, details.state),
      route: '/admin/agents',
      data: {},
      aboutUserId: agentId,
    });
  }
  await announce(context, 'accounts', [agentId, ...(await clientIdsOf(context, agentId))]);
  await announceToAdmins(context);
  return profile;
}

export async function answerApplication(
  context: Context,
  agentId: string,
  { status, reason = null, appliedAt }: Input<typeof agentsApi.setStatus>,
): Promise<void> {
  const agent = await lockUser(context, agentId);
  const profile = await findAgentProfile(context, agentId);
  if (!profile || agent.role !== 'agent') refuse(NOT_FOUND);
  if (appliedAt && appliedAt !== profile.appliedAt) refuse(APPLICATION_CHANGED);
  const rejectionReason = status === 'rejected' ? reason : null;
  if (profile.status === status && profile.rejectionReason === rejectionReason) return;

  await context.db
    .updateTable('agentProfiles')
    .set({ status, rejectionReason })
    .where('userId', '=', agentId)
    .execute();
  if (status === 'rejected') await emit(context, agentRejected, { agent });
  if (status === 'verified') await emit(context, agentVerified, { agent });
  await notify(context, [agentId], {
    type: 'verification_answered',
    title: ANSWERS[status].title,
    body: rejectionReason ?? ANSWERS[status].body,
    route: '/verification',
    data: {},
  });
  await announce(context, 'accounts', [agentId]);
  // Their events are read with QR codes only while they are verified.
  await announce(context, 'events', [agentId]);
  await audit(context, { action: AUDITED_AS[status], aboutUserId: agentId });
}
