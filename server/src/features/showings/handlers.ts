import { NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { agentOrAssistant } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { accountDeleted } from '../accounts/domain-events';
import { eventsCancelled, showingTimeClaimed } from '../events/domain-events';
import { shopper } from '../listings/access';
import { listingsEnded, listingsUnattended } from '../listings/domain-events';
import { timeBlocked } from '../proposals/domain-events';
import { requestAgent, requester, requestParty, shoppersAgent } from './access';
import { changeRequest } from './change-request';
import {
  cancelRequestsFor,
  declineRequestsFor,
  showingTimer,
  takeBackSuggestions,
} from './end-requests';
import { meetingsByRequest } from './meetings';
import { pageOfInbox, shownTo } from './read-requests';
import { requestShowing } from './request-showing';
import { accept, confirm, decline, refuseIfBlocked, suggest, withdraw } from './steps';
import { withdrawRequestsOf } from './withdraw-for-buyer';

export const showings = defineFeature(showingsApi, {
  access: { shopper, shoppersAgent, agentOrAssistant, requestParty, requestAgent, requester },
  handlers: {
    request: requestShowing,
    requestForClient: requestShowing,

    inbox: (context) => pageOfInbox(context, context.input),
    get: ({ caller, showingRequest }) => shownTo(caller, showingRequest),

    confirm: changeRequest(confirm),
    suggest: changeRequest(suggest),
    decline: changeRequest(decline),
    accept: changeRequest(accept),
    withdraw: changeRequest(withdraw),
  },
  jobs: [showingTimer],
  subscriptions: [
    on(showingTimeClaimed, async (context, { listing, span }) => {
      await refuseIfBlocked({ ...context, listing }, span, 'start');
      await takeBackSuggestions(context, listing.id, span);
    }),
    on(timeBlocked, (context, { listingId, span }) =>
      takeBackSuggestions(context, listingId, span),
    ),
    meetingsByRequest,
    on(listingsEnded, (context, { listingIds }) => declineRequestsFor(context, listingIds)),
    on(listingsUnattended, (context, { listingIds }) =>
      declineRequestsFor(context, listingIds, NO_AGENT_TO_ANSWER),
    ),
    on(eventsCancelled, (context, { eventIds }) => cancelRequestsFor(context, eventIds)),
    on(accountDeleted, (context, { user }) => withdrawRequestsOf(context, user.id)),
  ],
});
