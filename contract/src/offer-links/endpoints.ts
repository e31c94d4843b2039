import { defineEndpoints } from '../core/endpoint';
import { linkRequest, newLink } from '../private-links/private-link';

export const OFFER_FORM_PURPOSE = 'offer-form';
export const OFFER_FORM_DAYS = 60;

export const offerLinksApi = defineEndpoints({
  share: {
    method: 'POST',
    path: '/listings/:listingId/offer-links',
    summary: 'Make a private link by which an agent with no account sends an offer',
    access: 'listingAgent',
    input: linkRequest,
    output: newLink,
    topics: ['private-links'],
  },
  download: {
    method: 'GET',
    path: '/offer-links/:linkToken/files/:offerFileId',
    summary: "A PDF that the holder of an offer's link attached",
    access: 'offerLinkHolder',
    download: 'application/pdf',
  },
});
