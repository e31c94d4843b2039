import { defineEndpoints } from '../core/endpoint';
import { linkRequest, newLink } from '../private-links/private-link';

export const REPORT_LINK_PURPOSE = 'reports';
export const REPORT_LINK_DAYS = 180;

export const reportLinksApi = defineEndpoints({
  share: {
    method: 'POST',
    path: '/listings/:listingId/report-links',
    summary: "Make a private link to a listing's sent reports, for someone with no account",
    access: 'listingAgent',
    input: linkRequest,
    output: newLink,
    topics: ['private-links'],
  },
  pdf: {
    method: 'GET',
    path: '/report-links/:linkToken/reports/:reportId/pdf',
    summary: 'A sent report as a PDF, for whoever holds the link',
    access: 'reportLinkHolder',
    download: 'application/pdf',
  },
});
