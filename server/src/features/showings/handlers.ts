import { NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import type { Input } from '@open-house/contract/core/endpoint';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { sql } from 'kysely';
import { rateLimit } from '../../access/rate-limit';
import { agentOrAssistant, verifiedAgent } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import type { Context } from '../../services';
import { accountDeleted } from '../accounts/domain-events';
import { becameAgent } from '../admin/domain-events';
import { agentRejected, agentRetired } from '../agents/domain-events';
import { agentLinksEnded } from '../buyers/domain-events';
import { eventMoved, eventsCancelled, showingTimeClaimed } from '../events/domain-events';
import { changeSchedule } from '../events/schedule';
import { listingPreparer, ownHomesOnly, shopper, type ListingGrant } from '../listings/access';
import { listingsEnded, listingsUnattended } from '../listings/domain-events';
import { partiesChanged } from '../parties/domain-events';
import { listingsWhere } from '../parties/parties';
import { timeBlocked } from '../proposals/domain-events';
import { rulesChanged } from '../showing-rules/domain-events';
import { readFreeTimes } from '../showing-rules/free-times';
import {
  requestAgent,
  requester,
  requestersAgent,
  requestParty,
  shoppersAgent,
  visitingAgent,
  type RequestGrant,
} from './access';
import { agentMessage } from './agent-link';
import { confirm, decline, suggest } from './answers';
import { setAgentAttends, setHostAttends } from './attendance';
import type { Step } from './change-request';
import { dropAgent, dropSeller, forgetBuyer, withdrawRequestsOf } from './departures';
import {
  cancelRequestsFor,
  declineMovesFor,
  declineRequestsFor,
  followMove,
  followRules,
  takeBackSuggestions,
} from './follow-schedule';
import { meetingsByRequest } from './meetings';
import { pageOfInbox, pageOfOwnShowings, shownTo } from './read-requests';
import { enterShowing, REQUESTS, requestShowing, type Asker } from './request-showing';
import { accept, move, reportOutcome, sayLate, withdraw } from './steps';
import { showingTimer } from './timer';

async function ask(
  context: Context & ListingGrant & { input: Input<typeof showingsApi.request> },
  asker: Asker,
): Promise<ShowingRequest> {
  const { caller, listing, input } = context;
  await rateLimit(context, REQUESTS, caller.id);
  return shownTo(caller, await requestShowing(context, listing.id, asker, input));
}

type StepHandler<Given> = (
  context: Context & RequestGrant & { input: Given },
) => Promise<ShowingRequest>;

function take<Given>(step: Step<Given>, { isLimited = false } = {}): StepHandler<Given> {
  return async (context) => {
    const { caller, showingRequest, input } = context;
    if (isLimited) await rateLimit(context, REQUESTS, caller.id);
    return shownTo(caller, await step(context, showingRequest, input));
  };
}

export const showings = defineFeature(showingsApi, {
  access: {
    shopper,
    shoppersAgent,
    visitingAgent,
    verifiedAgent,
    agentOrAssistant,
    listingPreparer: ownHomesOnly(listingPreparer),
    requestParty,
    requestAgent,
    requester,
    requestersAgent,
  },
  handlers: {
    request: (context) => ask(context, { askedBy: 'buyer', buyerId: context.buyerId }),
    requestForClient: (context) => ask(context, { askedBy: 'agent', buyerId: context.buyerId }),
    requestAsAgent: (context) =>
      ask(context, {
        askedBy: 'agent',
        agentId: context.caller.id,
        clientName: context.input.clientName,
      }),
    enter: (request) =>
      changeSchedule(request, request.listing.id, async (context) =>
        shownTo(context.caller, await enterShowing(context, context.input)),
      ),

    inbox: (context) => pageOfInbox(context, context.input),
    mine: (context) => pageOfOwnShowings(context, context.input),
    get: ({ caller, showingRequest }) => shownTo(caller, showingRequest),
    freeTimes(context) {
      const { listing, eventId } = context.showingRequest;
      return readFreeTimes(context, listing, { ...context.input, exceptEventId: eventId });
    },

    confirm: take(confirm),
    suggest: take(suggest),
    decline: take(decline),
    setHostAttends: take(setHostAttends),
    setAgentAttends: take(setAgentAttends, { isLimited: true }),
    accept: take(accept),
    move: take(move, { isLimited: true }),
    sayLate: take(sayLate, { isLimited: true }),
    reportOutcome: take(reportOutcome),
    withdraw: take((context, request) => withdraw(context, request)),
  },
  jobs: [showingTimer, agentMessage],
  subscriptions: [
    meetingsByRequest,
    on(showingTimeClaimed, (context, { listing, span }) =>
      takeBackSuggestions(context, listing.id, span),
    ),
    on(timeBlocked, (context, { listingId }) => takeBackSuggestions(context, listingId)),
    on(rulesChanged, (context, { listing, isNewApproval }) =>
      followRules(context, listing.id, isNewApproval),
    ),
    on(eventMoved, (context, { eventId, span }) => followMove(context, eventId, span)),
    on(eventsCancelled, (context, { eventIds }) => cancelRequestsFor(context, eventIds)),
    on(listingsEnded, (context, { listingIds }) => declineRequestsFor(context, listingIds)),
    on(listingsUnattended, async (context, { listingIds }) => {
      await declineRequestsFor(context, listingIds, NO_AGENT_TO_ANSWER);
      await declineMovesFor(context, listingIds);
    }),
    on(accountDeleted, async (context, { user }) => {
      await forgetBuyer(context, user.id);
      await dropSeller(context, listingsWhere(user.id, 'sell'), user.id);
    }),
    on(becameAgent, (context, { user }) => withdrawRequestsOf(context, user.id)),
    on(partiesChanged, (context, { listingId }) => dropSeller(context, sql.val(listingId))),
    on(agentLinksEnded, (context, { agentId, buyerIds }) => dropAgent(context, agentId, buyerIds)),
    on(agentRejected, (context, { agent }) => dropAgent(context, agent.id)),
    on(agentRetired, (context, { agent }) => dropAgent(context, agent.id)),
  ],
});
