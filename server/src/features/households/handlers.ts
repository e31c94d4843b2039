import { householdsApi } from '@open-house/contract/households/endpoints';
import { consumer } from '../../access/roles';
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
import { readHousehold } from './members';
import { invitationFrom, leaveHousehold, requireRoom } from './membership';
import { shareAgent } from './shared-agent';

export const households = defineFeature(householdsApi, {
  access: { consumer },
  handlers: {
    mine: async (context) => ({
      members: await readHousehold(context, context.caller.id),
      openInvitations: (await openInvitations(context, context.caller.id)).length,
    }),

    async invite(context) {
      const { caller, publicUrl } = context;
      requireRoom(await readHousehold(context, caller.id));
      const invitation = await invite(context, invitationFrom(caller.id));
      return { ...invitation, url: `${publicUrl}/join-household?code=${invitation.code}` };
    },

    cancelInvites: (context) => cancelInvitations(context, invitationFrom(context.caller.id)),

    async preview(context) {
      const { subjectId } = await previewInvitation(context, ['household']);
      return termsOfJoining(context, subjectId);
    },

    join: (request) =>
      redeemInvitation(request, ['household'], async (context, { subjectId }) => {
        await joinHousehold(context, subjectId, context.input.keepAgent);
        return { members: await readHousehold(context, subjectId) };
      }),

    leave: (request) => atomically(request, (context) => leaveHousehold(context, context.caller)),
  },
  subscriptions: [
    on(agentChosen, (context, { buyer, choice }) => shareAgent(context, buyer, choice)),
    on(accountDeleted, (context, { user }) => leaveHousehold(context, user, { isNamed: false })),
  ],
});
