import { offerCallsApi } from '@open-house/contract/offer-calls/endpoints';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { closingStarted } from '../closings/domain-events';
import { listingAgent, listingViewer, ownHomesOnly } from '../listings/access';
import { listingsEnded } from '../listings/domain-events';
import { callEntries } from './call-entries';
import { cancelCall, endCalls, findOpenCall, saveCall } from './calls';
import { callDelivery, callFanOut } from './fan-out';

export const offerCalls = defineFeature(offerCallsApi, {
  access: { listingViewer, listingAgent: ownHomesOnly(listingAgent) },
  handlers: {
    get: async (context) => ({ call: (await findOpenCall(context, context.listing.id)) ?? null }),
    save: (request) => atomically(request, saveCall),
    cancel: (request) => atomically(request, cancelCall),
  },
  jobs: [callFanOut, callDelivery],
  subscriptions: [
    callEntries,
    on(listingsEnded, (context, { listingIds }) => endCalls(context, listingIds)),
    on(closingStarted, (context, { listingId }) => endCalls(context, [listingId])),
  ],
});
