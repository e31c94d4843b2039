import { defineEndpoints } from '../core/endpoint';
import { listingDetail } from './listing-detail';

export const listingDetailsApi = defineEndpoints({
  get: {
    method: 'GET',
    path: '/listings/:listingId',
    summary: 'One listing, with its agent and its coming events',
    access: 'listingViewer',
    output: listingDetail,
    topics: ['listings', 'events'],
  },
});
