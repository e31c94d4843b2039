import { LINK_CANNOT_RESUME } from '@open-house/contract/accounts/paused-link';
import { refuse } from '@open-house/contract/core/errors';
import { formatPhone } from '@open-house/contract/core/phone';
import { lockUser, type Named } from '../../access/users';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { findAgent } from '../agents/find-agent';
import { findAgentProfile } from '../agents/profiles';
import { linkAgent, pauseAgentLink } from '../buyers/agent-link';
import { findBuyerProfile, renewAnonCode } from '../buyers/profiles';
import { cancelInvitations } from '../invitations/invitations';
import { accountReclaimed } from './domain-events';
import { pausableLink } from './paused-links';
import { lockNumber } from './phones';
import { updateUser } from './users';

/** The account may have a new owner. Whoever made it knows its anonymous code and its invitations too. */
export async function reclaimAccount(context: Context, user: Named): Promise<void> {
  await emit(context, accountReclaimed, { user });
  await cancelInvitations(context, { inviterId: user.id });
  if (await findBuyerProfile(context, user.id)) await renewAnonCode(context, user.id);
}

export const phoneLink = pausableLink({
  kind: 'phone',
  async pause(context, { id }) {
    const { phone } = await lockUser(context, id);
    if (!phone) return [];
    await updateUser(context, id, { phone: null });
    const detail = 'Whoever has this number can sign in to your account.';
    return [{ subject: phone, title: formatPhone(phone), detail }];
  },
  async resume(context, { id }, phone) {
    if (await lockNumber(context, phone)) refuse(LINK_CANNOT_RESUME);
    await updateUser(context, id, { phone });
  },
});

export const agentLink = pausableLink({
  kind: 'agent',
  async pause(context, { id }) {
    const agent = await findAgent(context, await pauseAgentLink(context, id));
    if (!agent) return [];
    const detail = `Your agent, of ${agent.brokerage}. They see your visits, favorites and notes.`;
    return [{ subject: agent.id, title: agent.name, detail, aboutUserId: agent.id }];
  },
  async resume(context, buyer, agentId) {
    const profile = await findAgentProfile(context, agentId);
    if (profile?.status !== 'verified') refuse(LINK_CANNOT_RESUME);
    await linkAgent(context, buyer, agentId);
  },
});
