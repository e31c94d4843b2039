import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { atomically } from '../../services';
import { closingParty, closingSideAgent } from '../closings/access';
import { buyingSideCleared, newsTold } from '../closings/domain-events';
import { announceClosing } from '../closings/guarded-closing';
import { closingLinkHolder, participantsInviter } from './access';
import { closingPage } from './closing-page';
import {
  inviteParticipant,
  readParticipants,
  removeBuyersParticipants,
  removeParticipant,
} from './participants';
import { tellParticipant, tellParticipants } from './tell-participants';
import { readTheirPart } from './their-part';

/** A closing for those with no account: the attorneys, the lender and an outside agent. */
export const closingLinks = defineFeature(closingLinksApi, {
  access: { closingParty, closingSideAgent, participantsInviter, closingLinkHolder },
  handlers: {
    participants: async (context) => ({ participants: await readParticipants(context) }),

    async invite(context) {
      const link = await inviteParticipant(context);
      await announceClosing(context, context.closing);
      return link;
    },

    remove: (request) =>
      atomically(request, async (context) => {
        await removeParticipant(context, context.participant);
        await announceClosing(context, context.closing);
      }),

    async download(context) {
      const { files } = await readTheirPart(context);
      return files.find(({ id }) => id === context.params.closingFileId) ?? refuse(NOT_FOUND);
    },
  },
  pages: definePages(closingPage),
  jobs: [tellParticipant],
  subscriptions: [on(newsTold, tellParticipants), on(buyingSideCleared, removeBuyersParticipants)],
});
