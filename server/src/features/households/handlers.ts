import { householdsApi } from '@open-house/contract/households/endpoints';
import { consumer } from '../../access/roles';
import { lockOwnAccount } from '../../access/users';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { accountDeleted } from '../accounts/domain-events';
import { agentChosen } from '../buyers/domain-events';
import {
  cancelInvitations,
  invite,
  openInvitations,
  previewInvitation,
  redeemInvitation,
} from '../invitations/invitations';
import { joinHousehold, termsOfJoining } from './join';
import { meetingsAtHome } from './meetings';
import { readHousehold } from './members';
import { invitationFrom, leaveHousehold, requireRoom } from './membership';
import { householdLink } from './paused-link';
import { shareAgent } from './shared-agent';

export const households = defineFeature(householdsApi, {
  access: { consumer },
  handlers: {
    mine: async (context) => ({
      members: await readHousehold(context, context.caller.id),
      openInvitations: (await openInvitations(context, context.caller.id)).length,
    }),

    invite: (request) =>
      atomically(request, async (context) => {
        const { caller, publicUrl } = context;
        await lockOwnAccount(context);
        requireRoom(await readHousehold(context, caller.id));
        const invitation = await invite(context, invitationFrom(caller.id));
        return { ...invitation, url: `${publicUrl}/join-household?code=${invitation.code}` };
      }),

    cancelInvites: (context) => cancelInvitations(context, invitationFrom(context.caller.id)),

    async preview(context) {
      const { subjectId } = await previewInvitation(context, ['household']);
      return termsOfJoining(context, context.caller, subjectId);
    },

    join: (request) =>
      redeemInvitation(request, ['household'], async (context, { subjectId }) => {
        await joinHousehold(context, context.caller, subjectId, context.input.keepAgent);
        await lockOwnAccount(context);
        return { members: await readHousehold(context, subjectId) };
      }),

    leave: (request) => atomically(request, (context) => leaveHousehold(context, context.caller)),
  },
  subscriptions: [
    on(agentChosen, (context, { buyer, choice }) => shareAgent(context, buyer, choice)),
    on(accountDeleted, (context, { user }) =>
      leaveHousehold(context, user, {
        title: 'Someone left your household',
        aboutUserId: undefined,
      }),
    ),
    meetingsAtHome,
    ...householdLink,
  ],
});
