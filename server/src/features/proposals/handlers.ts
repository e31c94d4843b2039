import { onePage } from '@open-house/contract/core/reply';
import { NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { agentOrAssistant } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { changeSchedule } from '../events/schedule';
import { listingCoordinator, listingSeller, signedInViewer } from '../listings/access';
import { listingsEnded, listingsUnattended } from '../listings/domain-events';
import { partiesChanged } from '../parties/domain-events';
import { proposalAgent, proposer } from './access';
import { answerProposal, declineProposalsFor, publishProposed } from './answer-proposals';
import { blockTime, comingBlockedTimes, unblockTime } from './blocked-times';
import { dropProposalsOf, propose, withdrawProposal } from './propose';
import { pageOfOwnProposals, pageOfWaitingProposals, readProposal } from './read-proposals';

export const proposals = defineFeature(proposalsApi, {
  access: {
    agentOrAssistant,
    listingSeller,
    listingCoordinator,
    signedInViewer,
    proposalAgent,
    proposer,
  },
  handlers: {
    propose: (request) =>
      changeSchedule(request, request.listing.id, async (context) =>
        readProposal(context, await propose(context, context.input)),
      ),
    withdraw: (request) => changeSchedule(request, request.proposal.listingId, withdrawProposal),

    ofListing: (context) => pageOfOwnProposals(context, context.input.cursor),
    inbox: (context) => pageOfWaitingProposals(context, context.input.cursor),

    accept: (request) => answerProposal(request, publishProposed),
    decline: (request) =>
      answerProposal(request, ({ input }) => ({ status: 'declined', declineReason: input.reason })),

    blockedTimes: async (context) => onePage(await comingBlockedTimes(context)),
    block: (request) =>
      changeSchedule(request, request.listing.id, (context) => blockTime(context, context.input)),
    unblock: (request) =>
      changeSchedule(request, request.listing.id, (context) =>
        unblockTime(context, context.params.blockedTimeId),
      ),
  },
  subscriptions: [
    on(partiesChanged, (context, { listingId, left }) => dropProposalsOf(context, listingId, left)),
    on(listingsEnded, (context, { listingIds }) => declineProposalsFor(context, listingIds)),
    on(listingsUnattended, (context, { listingIds }) =>
      declineProposalsFor(context, listingIds, NO_AGENT_TO_ANSWER),
    ),
  ],
});
