import { array } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { id, REQUIRED } from '../core/fields';
import { linkRequest, newLink } from '../private-links/private-link';
import { MAX_PACKET_DOCUMENTS } from './packet';

const CHOOSE_SOME = 'Choose at least one document.';

export const packetsApi = defineEndpoints({
  send: {
    method: 'POST',
    path: '/listings/:listingId/packets',
    summary: "Make a private link to some of a home's documents, and record their delivery",
    access: 'listingAgent',
    input: linkRequest.shape({
      documentIds: array(id.required(REQUIRED))
        .min(1, CHOOSE_SOME)
        .max(MAX_PACKET_DOCUMENTS, `Choose at most ${MAX_PACKET_DOCUMENTS} documents.`)
        .required(CHOOSE_SOME),
    }),
    output: newLink,
    topics: ['private-links', 'compliance'],
  },
  download: {
    method: 'GET',
    path: '/packets/:linkToken/documents/:documentId',
    summary: 'One PDF of a packet, for whoever holds the link',
    access: 'packetHolder',
    download: 'application/pdf',
  },
  downloadAsGuest: {
    method: 'GET',
    path: '/guest-visits/:guestToken/documents/:documentId',
    summary: "A PDF that was delivered to visitors, by a guest's own link",
    access: 'guestWithCopy',
    download: 'application/pdf',
  },
});
