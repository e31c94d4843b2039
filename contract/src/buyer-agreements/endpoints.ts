import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { agreementTerms, buyerAgreement } from './agreement';

export const MAX_AGREEMENTS = 100;
const MAX_AGREEMENT_MEGABYTES = 20;

export const TOO_MANY_AGREEMENTS = refusal(
  409,
  'too_many_agreements',
  `A client can have ${MAX_AGREEMENTS} agreements on record. Remove an old one.`,
);

const listing = {
  method: 'GET',
  output: object({ agreements: reply.list(buyerAgreement) }),
  topics: ['agreements', 'households'],
} as const;

const changing = { access: 'agreementAgent', topics: ['agreements'] } as const;

export const buyerAgreementsApi = defineEndpoints({
  mine: {
    ...listing,
    path: '/me/buyer-agreements',
    summary: 'The agreements that agents have recorded with you, the last to end first',
    access: 'consumer',
  },
  ofClient: {
    ...listing,
    path: '/clients/:buyerId/agreements',
    summary: 'Your agreements with a client, the last to end first',
    access: 'buyersAgent',
  },
  save: {
    ...changing,
    method: 'PUT',
    path: '/clients/:buyerId/agreements/:agreementId',
    summary:
      'Record an agreement that was signed elsewhere, under an id of your making, or correct it',
    access: 'buyersAgent',
    input: agreementTerms,
  },
  attach: {
    ...changing,
    method: 'PUT',
    path: '/buyer-agreements/:agreementId/pdf',
    summary: 'Attach the signed PDF, in place of any earlier one',
    upload: { maxMegabytes: MAX_AGREEMENT_MEGABYTES },
  },
  pdf: {
    method: 'GET',
    path: '/buyer-agreements/:agreementId/pdf',
    summary: 'The signed PDF',
    access: 'agreementParty',
    download: 'application/pdf',
  },
  remove: {
    ...changing,
    method: 'DELETE',
    path: '/buyer-agreements/:agreementId',
    summary: 'Remove the record of an agreement, with its PDF',
  },
});
