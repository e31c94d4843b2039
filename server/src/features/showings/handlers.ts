import { showingsApi } from '@open-house/contract/showings/endpoints';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { requestAgent, requester, requestParty, shopper, shoppersAgent } from './access';
import { changeRequest } from './change-request';
import { pageOfInbox, shownTo } from './read-requests';
import { requestShowing } from './request-showing';
import { accept, confirm, decline, suggest, withdraw } from './steps';

export const showings = defineFeature(showingsApi, {
  access: { shopper, shoppersAgent, verifiedAgent, requestParty, requestAgent, requester },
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
});
