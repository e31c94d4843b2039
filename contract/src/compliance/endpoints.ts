import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, id, newId, REQUIRED, text, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { deliveredCopy, disclosureDocument, MAX_DOCUMENT_MEGABYTES } from './document';
import { checklist, itemDetail } from './item';
import { disclosureRecord, paperInput } from './record';
import { STAGES } from './rule';

const reading = {
  method: 'GET',
  topics: ['compliance', 'closings', 'listings', 'clients'],
} as const;
const changing = { access: 'itemAgent', topics: ['compliance'] } as const;

const ownItem = object({
  title: text(120).required(REQUIRED),
  stage: choice(valuesOf(STAGES)).required(CHOOSE_ONE),
});

export const complianceApi = defineEndpoints({
  checklist: {
    ...reading,
    path: '/listings/:listingId/disclosures',
    summary: "The disclosures that a listing's state and facts call for, and where each stands",
    access: 'listingSide',
    output: checklist,
  },
  exportRecord: {
    method: 'GET',
    path: '/listings/:listingId/disclosure-record',
    summary: "The whole record, for the broker's file",
    access: 'listingSide',
    download: 'application/pdf',
  },
  addItem: {
    ...changing,
    method: 'POST',
    path: '/listings/:listingId/disclosures',
    summary: 'Add an item of your own',
    access: 'listingAgent',
    input: ownItem.shape({ id: newId }),
    output: object({ id: reply.text }),
  },
  item: {
    ...reading,
    path: '/disclosures/:disclosureId',
    summary: 'One item, with the versions of its PDF, newest first',
    access: 'itemSide',
    output: itemDetail,
  },
  records: {
    ...reading,
    path: '/disclosures/:disclosureId/records',
    summary: "An item's deliveries and acknowledgements, newest first",
    access: 'itemSide',
    input: pageInput,
    output: reply.page(disclosureRecord),
  },
  editItem: {
    ...changing,
    method: 'PUT',
    path: '/disclosures/:disclosureId',
    summary: 'Change when an item of your own is due, or its title until it has a record',
    input: ownItem,
  },
  setApplicable: {
    ...changing,
    method: 'PUT',
    path: '/disclosures/:disclosureId/applicable',
    summary: 'Mark an item not applicable, or applicable again',
    input: object({ applicable: yesNo.required(CHOOSE_ONE) }),
  },
  removeItem: {
    ...changing,
    method: 'DELETE',
    path: '/disclosures/:disclosureId',
    summary: 'Remove an item of your own that has no record yet',
  },
  attach: {
    ...changing,
    method: 'POST',
    path: '/disclosures/:disclosureId/documents',
    summary: 'Attach a PDF. A new version must be delivered and acknowledged again.',
    upload: { maxMegabytes: MAX_DOCUMENT_MEGABYTES },
    output: disclosureDocument,
  },
  removeDocument: {
    ...changing,
    method: 'DELETE',
    path: '/disclosures/:disclosureId/documents/:documentId',
    summary: 'Remove a PDF that was never delivered. What it replaced counts again.',
  },
  deliver: {
    ...changing,
    method: 'POST',
    path: '/disclosures/:disclosureId/deliveries',
    summary:
      'Deliver the latest version in the app, to all who have visited or to the accepted buyer',
    input: object({ to: choice(['visitors', 'buyer']).required(CHOOSE_ONE) }),
  },
  recordPaper: {
    ...changing,
    method: 'POST',
    path: '/disclosures/:disclosureId/records',
    summary: 'Record what happened outside the app',
    input: paperInput.shape({ id: newId }),
  },
  removeRecord: {
    ...changing,
    method: 'DELETE',
    path: '/disclosures/:disclosureId/records/:recordId',
    summary: 'Remove a paper record that was entered by mistake',
  },
  download: {
    method: 'GET',
    path: '/disclosure-documents/:documentId/file',
    summary: 'One version of a PDF',
    access: 'documentReader',
    download: 'application/pdf',
  },
  myCopies: {
    ...reading,
    path: '/me/disclosures',
    summary: 'The documents delivered to you, or for an agent to your clients, newest first',
    access: 'consumerOrVerifiedAgent',
    input: pageInput.shape({ listingId: id, closingId: id }),
    output: reply.page(deliveredCopy),
  },
  myCopy: {
    ...reading,
    path: '/disclosure-documents/:documentId',
    summary: 'A document as it was delivered to you',
    access: 'documentRecipient',
    output: deliveredCopy,
  },
  acknowledge: {
    ...changing,
    method: 'PUT',
    path: '/disclosure-documents/:documentId/acknowledgement',
    summary: 'Acknowledge a document, as the signature that your copy shows',
    access: 'documentRecipient',
    input: object({ signature: text(200).required(REQUIRED) }),
  },
});
