import { defineEndpoints } from '../core/endpoint';
import { reply } from '../core/reply';
import { chosenSlot, showingsApi } from '../showings/endpoints';
import { sellersShowing } from './sellers-showing';

const ANSWER = {
  method: 'POST',
  access: 'approvingSeller',
  output: sellersShowing,
  topics: ['requests', 'events'],
} as const;

export const showingApprovalsApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/listings/:listingId/showings',
    summary: "What a home's sellers see: all that waits for them, is booked, or has just been held",
    access: 'listingCoordinator',
    output: reply.page(sellersShowing),
    topics: ['requests', 'events'],
  },
  approve: {
    ...ANSWER,
    path: '/showing-requests/:requestId/approve',
    summary: 'Book one of the slots, as a seller of a home whose sellers approve',
    input: chosenSlot,
  },
  suggest: {
    ...ANSWER,
    path: '/showing-requests/:requestId/suggest-as-seller',
    summary: 'Offer another time, as such a seller',
    input: chosenSlot,
  },
  decline: {
    ...ANSWER,
    path: '/showing-requests/:requestId/decline-as-seller',
    summary: 'Decline, as such a seller',
    input: showingsApi.decline.input,
  },
});
