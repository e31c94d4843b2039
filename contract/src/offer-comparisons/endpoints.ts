import { defineEndpoints } from '../core/endpoint';
import { linkRequest, newLink } from '../private-links/private-link';

export const COMPARISON_PURPOSE = 'offer-comparison';
export const COMPARISON_LINK_DAYS = 90;

export const offerComparisonsApi = defineEndpoints({
  pdf: {
    method: 'GET',
    path: '/listings/:listingId/offer-comparison',
    summary: "A home's offers side by side, with their net sheets",
    access: 'offersReader',
    download: 'application/pdf',
  },
  share: {
    method: 'POST',
    path: '/listings/:listingId/comparison-links',
    summary: 'Make a private link to every offer, for a seller with no account',
    access: 'offersAnswerer',
    input: linkRequest,
    output: newLink,
    topics: ['private-links'],
  },
  pdfByLink: {
    method: 'GET',
    path: '/comparison-links/:linkToken/pdf',
    summary: 'The comparison, for whoever holds its link',
    access: 'comparisonLinkHolder',
    download: 'application/pdf',
  },
});
