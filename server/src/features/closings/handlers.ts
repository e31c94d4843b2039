import { closingsApi } from '@open-house/contract/closings/endpoints';
import { disclosureDeadlines } from '@open-house/contract/closings/mortgage-clock';
import { may } from '@open-house/contract/parties/parts';
import {
  anyone,
  consumer,
  consumerAgentOrAssistant,
  agentOrAssistant,
  verifiedAgent,
} from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { agentRetired } from '../agents/domain-events';
import { cancelInvitations } from '../invitations/invitations';
import { listingAgent, listingCoordinator, ownHomesOnly } from '../listings/access';
import { listingActivating, listingsChanged } from '../listings/domain-events';
import {
  closingAgent,
  closingParty,
  closingPreparer,
  closingSideAgent,
  stepEditor,
  stepOwner,
} from './access';
import { inviteBuyer, joinClosing, removeBuyer } from './buyer-invites';
import { closingCalendar } from './calendar';
import { announceClosingsOf, changeClosing } from './guarded-closing';
import { fallThrough, finishClosing, moveClosing, refuseIfOpen, saveTerms } from './lifecycle';
import { meetingsAtClosings } from './meetings';
import { saveMortgage } from './mortgage';
import { leaveClosings, startPurchase } from './purchases';
import { findLatestClosing, pageOfClosings, pageOfDueSteps, readClosing } from './read-closings';
import { stepReminders } from './reminders';
import { startClosing } from './start-closing';
import { stepEntries } from './step-entries';
import { addStep, editStep, removeStep, tickStep } from './steps';

export const closings = defineFeature(closingsApi, {
  access: {
    anyone,
    consumer,
    agentOrAssistant,
    consumerAgentOrAssistant,
    listingAgent: ownHomesOnly(listingAgent),
    listingCoordinator: ownHomesOnly(listingCoordinator),
    closingAgent,
    closingParty,
    closingPreparer,
    closingSideAgent,
    stepEditor,
    stepOwner,
    verifiedAgent,
  },
  handlers: {
    dates: ({ input }) => disclosureDeadlines(input.closing),
    ofListing: async (context) => ({
      listing: context.listing,
      mayAcceptOffer: may(context.part, 'manage'),
      closing: await findLatestClosing(context, context.listing.id),
    }),
    get: (context) => readClosing(context, context.closing.id),
    mine: (context) => pageOfClosings(context, context.input.cursor),
    dueSteps: (context) => pageOfDueSteps(context, context.input.cursor),
    calendar: closingCalendar,

    acceptOffer: (context) => startClosing(context, context.listing.id, context.input),
    startPurchase,
    saveTerms: (request) => atomically(request, saveTerms),
    move: (request) => changeClosing(request, moveClosing),
    async saveMortgage(request) {
      await changeClosing(request, saveMortgage);
    },
    finish: (request) => changeClosing(request, finishClosing),
    fallThrough: (request) => changeClosing(request, fallThrough),

    addStep: (request) => changeClosing(request, addStep),
    editStep: (request) => changeClosing(request, editStep),
    tickStep: (request) => changeClosing(request, tickStep),
    removeStep: (request) => changeClosing(request, removeStep),

    inviteBuyer: (request) => changeClosing(request, inviteBuyer),
    cancelInvites: (request) =>
      changeClosing(request, (context) =>
        cancelInvitations(context, { subjectId: context.closing.id }),
      ),
    join: joinClosing,
    removeBuyer: (request) => changeClosing(request, removeBuyer),
  },
  jobs: [stepReminders],
  subscriptions: [
    meetingsAtClosings,
    stepEntries,
    on(agentRetired, (context, { agent }) => leaveClosings(context, agent.id)),
    on(listingActivating, (context, { listingId }) => refuseIfOpen(context, listingId)),
    on(listingsChanged, (context, { listingIds }) => announceClosingsOf(context, listingIds)),
  ],
});
