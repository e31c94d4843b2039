import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import type { householdsApi } from '@open-house/contract/households/endpoints';
import {
  AGENTS_DIFFER,
  IN_ANOTHER_HOUSEHOLD,
  OWN_HOUSEHOLD,
} from '@open-house/contract/households/household';
import { lockUser, type Named } from '../../access/users';
import { idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { chooseAgent } from '../buyers/choose-agent';
import { ensureBuyerProfile } from '../buyers/profiles';
import { readHousehold, readHousemates } from './members';
import {
  addMember,
  endMembership,
  lockHousehold,
  requireRoom,
  startHousehold,
  tellHousehold,
} from './membership';
import { findHeldAgent, isSameAgent, shareAgent, type HeldAgent } from './shared-agent';

interface Terms {
  memberNames: string[];
  theirAgent: HeldAgent | null;
  yourAgent: HeldAgent | null;
}

/** What the joiner would be joining. It refuses if they cannot. */
export async function termsOfJoining(
  context: Context,
  joiner: Named,
  inviterId: string,
): Promise<Terms> {
  const members = await readHousehold(context, inviterId);
  if (idsOf(members).includes(joiner.id)) refuseField('code', OWN_HOUSEHOLD);
  if ((await readHousemates(context, joiner.id)).length > 0) refuse(IN_ANOTHER_HOUSEHOLD);
  requireRoom(members);
  const theirAgent = await findHeldAgent(context, inviterId);
  const ownAgent = await findHeldAgent(context, joiner.id);
  return {
    memberNames: members.map(({ displayName }) => displayName),
    theirAgent,
    yourAgent: isSameAgent(theirAgent, ownAgent) ? null : ownAgent,
  };
}

export async function joinHousehold(
  context: Context,
  joiner: Named,
  inviterId: string,
  keepAgent: Input<typeof householdsApi.join>['keepAgent'],
): Promise<void> {
  // In one order, since two people may use each other's codes at once.
  for (const userId of [joiner.id, inviterId].sort()) {
    await lockUser(context, userId);
    await ensureBuyerProfile(context, userId);
  }
  const householdId =
    (await lockHousehold(context, inviterId)) ?? (await startHousehold(context, inviterId));
  const { theirAgent, yourAgent } = await termsOfJoining(context, joiner, inviterId);
  if (theirAgent && yourAgent && !keepAgent) refuseField('keepAgent', AGENTS_DIFFER);

  // They may be the last of an earlier household.
  await endMembership(context, joiner.id);
  await addMember(context, householdId, joiner.id);
  const agent = keepAgent === 'yours' ? (yourAgent ?? theirAgent) : (theirAgent ?? yourAgent);
  if (agent) {
    await shareAgent(context, joiner, agent.choice);
    await chooseAgent(context, joiner, agent.choice);
  }
  await tellHousehold(context, joiner.id, {
    title: `${joiner.displayName} joined your household`,
    body: 'You now share favorites, votes, searches and new notes.',
    aboutUserId: joiner.id,
  });
}
