// A household has one agent. Each member holds the link, so it outlasts the household.
import { isDeepStrictEqual } from 'node:util';
import type { CandidateAgent } from '@open-house/contract/households/household';
import type { Named } from '../../access/users';
import type { Context } from '../../services';
import { chooseAgent, type AgentChoice } from '../buyers/choose-agent';
import { findBuyerProfile } from '../buyers/profiles';
import { notify } from '../notifications/notify';
import { readHousemates } from './members';
import { lockHousehold } from './membership';

export type HeldAgent = CandidateAgent & { choice: AgentChoice };

export async function findHeldAgent(context: Context, buyerId: string): Promise<HeldAgent | null> {
  const { agent, agentId } = (await findBuyerProfile(context, buyerId)) ?? {};
  if (!agent) return null;
  const { name, brokerage, phone } = agent;
  const choice = agentId ? { agentId } : { outsideAgent: phone ? { name, phone } : null };
  return { name, brokerage, isOnApp: Boolean(agentId), choice };
}

export const isSameAgent = (one: HeldAgent | null, other: HeldAgent | null): boolean =>
  isDeepStrictEqual(one?.choice, other?.choice);

/** Gives the chooser's housemates the same agent, and tells those for whom that is a change. */
export async function shareAgent(
  context: Context,
  chooser: Named,
  choice: AgentChoice,
): Promise<void> {
  if (!(await lockHousehold(context, chooser.id))) return;
  for (const housemate of await readHousemates(context, chooser.id)) {
    const former = await findHeldAgent(context, housemate.id);
    await chooseAgent(context, housemate, choice);
    const agent = await findHeldAgent(context, housemate.id);
    if (isSameAgent(former, agent)) continue;
    const sees = agent?.isOnApp ? ` ${agent.name} now sees your activity too.` : '';
    await notify(context, [housemate.id], {
      type: 'agent_link_changed',
      title: agent ? `${agent.name} is your household's agent` : 'Your household has no agent now',
      body: `${chooser.displayName} made the change.${sees}`,
      route: '/link-agent',
      data: {},
      aboutUserId: chooser.id,
    });
  }
}
