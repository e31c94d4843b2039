import { array, object, type InferType } from 'yup';
import { MAX_DOCUMENT_MEGABYTES } from '../compliance/document';
import { emailOrPhone } from '../core/email-or-phone';
import { defineEndpoints } from '../core/endpoint';
import {
  choice,
  CHOOSE_ONE,
  day,
  id,
  instant,
  newId,
  REQUIRED,
  salePrice,
  text,
  wholeNumber,
  yesNo,
} from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { figuresInput } from '../net-sheets/figures';
import { MAX_VERSIONS, offer, sentOffer } from './offer';
import { termsInput } from './terms';

const MOST_ASKED_AT_ONCE = 200;
const CHOOSE_OFFERS = 'Choose at least one offer.';

export const revision = termsInput.shape({ buyerName: text(160).required(REQUIRED) });
export type Revision = InferType<typeof revision>;

export const outsideAgentFields = {
  agentName: text(80),
  agentFirm: text(120),
  sendTo: emailOrPhone,
};

export const newOffer = revision.shape({
  ...outsideAgentFields,
  id: newId,
  /** The sender's client, who joins the closing if it is accepted. */
  buyerId: id,
  /** The listing's agent, who types it in, acts for this buyer too. */
  isOwnBuyer: yesNo,
});
export type NewOffer = InferType<typeof newOffer>;

/** What the two sides usually still bargain over. Whatever is left out stays as offered. */
const bargain = termsInput
  .pick(['credits', 'buyerAgentPay', 'closingOn'])
  .shape({ price: salePrice });
export type Bargain = InferType<typeof bargain>;

const changing = { topics: ['offers'] } as const;
const reading = { method: 'GET', topics: ['offers', 'listings'] } as const;

export const offersApi = defineEndpoints({
  send: {
    ...changing,
    method: 'POST',
    path: '/listings/:listingId/offers',
    summary: "Send your buyer's offer or, as the listing's agent, type one in",
    access: 'offerWriter',
    input: newOffer,
    output: sentOffer,
  },
  list: {
    ...reading,
    path: '/listings/:listingId/offers',
    summary: 'Every offer on a home, in one page, with what each leaves the seller',
    access: 'offersReader',
    output: reply.page(offer),
  },
  mine: {
    ...reading,
    path: '/me/offers',
    summary: 'The offers that you sent, newest first',
    access: 'verifiedAgent',
    input: pageInput,
    output: reply.page(sentOffer),
  },
  get: {
    ...reading,
    path: '/offers/:offerId',
    summary: 'An offer as its sender sees it',
    access: 'offerAuthor',
    output: sentOffer,
  },
  revise: {
    ...changing,
    method: 'PUT',
    path: '/offers/:offerId',
    summary:
      "Replace an offer's terms, and open it again if it had ended. Its history keeps the old ones.",
    access: 'offerAuthor',
    input: revision,
  },
  attach: {
    ...changing,
    method: 'POST',
    path: '/offers/:offerId/files',
    summary: 'Attach a signed PDF',
    access: 'offerAuthor',
    upload: { maxMegabytes: MAX_DOCUMENT_MEGABYTES },
    output: object({ id: reply.text }),
  },
  download: {
    method: 'GET',
    path: '/offers/:offerId/files/:offerFileId',
    summary: "One of an offer's PDFs",
    access: 'offerReader',
    download: 'application/pdf',
  },
  detach: {
    ...changing,
    method: 'DELETE',
    path: '/offers/:offerId/files/:offerFileId',
    summary: 'Remove a PDF that your side attached',
    access: 'offerFileKeeper',
  },
  overwrite: {
    ...changing,
    method: 'PATCH',
    path: '/offers/:offerId/net-sheet',
    summary: "Overwrite any lines of one offer's net sheet",
    access: 'offerSellingSide',
    input: figuresInput,
  },
  answer: {
    ...changing,
    method: 'PUT',
    path: '/offers/:offerId/status',
    summary: 'Record that an offer was presented, kept as a backup or declined',
    access: 'offerAnswerer',
    input: object({ status: choice(['presented', 'backup', 'declined']).required(CHOOSE_ONE) }),
  },
  counter: {
    ...changing,
    method: 'PUT',
    path: '/offers/:offerId/counter',
    summary: "Record the seller's counter",
    access: 'offerAnswerer',
    input: bargain.shape({ price: salePrice.required(REQUIRED), dueAt: instant }),
  },
  askBestAndFinal: {
    ...changing,
    method: 'POST',
    path: '/listings/:listingId/best-and-final',
    summary: 'Ask some or all for their best and final offer',
    access: 'offersAnswerer',
    input: object({
      offerIds: array(id.required(REQUIRED))
        .min(1, CHOOSE_OFFERS)
        .max(MOST_ASKED_AT_ONCE)
        .required(CHOOSE_OFFERS),
      dueAt: instant.required(REQUIRED),
    }),
  },
  accept: {
    method: 'POST',
    path: '/offers/:offerId/acceptance',
    summary:
      'Record an acceptance that was signed elsewhere, start the closing and tell the others',
    access: 'offerAnswerer',
    input: bargain.shape({
      version: wholeNumber(1, MAX_VERSIONS).required(REQUIRED),
      acceptedOn: day,
    }),
    output: object({ closingId: reply.text }),
    topics: ['offers', 'closings', 'listings', 'compliance'],
  },
  withdraw: {
    ...changing,
    method: 'POST',
    path: '/offers/:offerId/withdrawal',
    summary: 'Record that the buyer withdrew an offer. The seller still sees it.',
    access: 'offerAuthor',
  },
});
