import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { newId, REQUIRED, text, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { alertPreview, MAX_ALERT_CHARACTERS, offerAlert } from './offer-alert';

const APPROVAL_NEEDED = "Get the seller's approval before you disclose an offer.";

export const offerAlertsApi = defineEndpoints({
  preview: {
    method: 'GET',
    path: '/listings/:listingId/offer-alerts/preview',
    summary: 'How many an alert would reach, and how many more may be sent today',
    access: 'listingAgent',
    output: alertPreview,
    topics: ['visits', 'listings'],
  },
  send: {
    method: 'POST',
    path: '/listings/:listingId/offer-alerts',
    summary: "Tell the last 90 days' visitors and their agents, and set the home to under_offer",
    access: 'listingAgent',
    input: object({
      id: newId,
      message: text(MAX_ALERT_CHARACTERS).required(REQUIRED),
      sellerApproved: yesNo.required(APPROVAL_NEEDED).oneOf([true], APPROVAL_NEEDED),
    }),
    output: offerAlert,
    topics: ['listings'],
  },
  sent: {
    method: 'GET',
    path: '/listings/:listingId/offer-alerts',
    summary: "A listing's offer alerts, newest first",
    access: 'listingAgent',
    input: pageInput,
    output: reply.page(offerAlert),
    topics: ['listings'],
  },
});
