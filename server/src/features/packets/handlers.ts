import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { packetsApi } from '@open-house/contract/packets/endpoints';
import { param, type AccessRequest } from '../../access/rule';
import { idsOf } from '../../db/any-of';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { readDocument } from '../compliance/documents';
import { guestDocuments } from '../compliance/guest-copies';
import type { HeldDocument } from '../compliance/held-documents';
import { loadGuestLink } from '../door/guest-links';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { listingAgent, ownHomesOnly } from '../listings/access';
import { linkHolder, openLink } from '../private-links/open-link';
import { packetPage } from './packet-page';
import { documentsIn, PACKET_LINK, sendPacket } from './packets';

function documentAmong(request: AccessRequest, held: HeldDocument[]): { documentId: string } {
  const documentId = param(request, 'documentId');
  return idsOf(held).includes(documentId) ? { documentId } : refuse(NOT_FOUND);
}

async function packetHolder(request: AccessRequest): Promise<{ documentId: string }> {
  const { link } = await linkHolder(PACKET_LINK)(request);
  return documentAmong(request, await documentsIn(request, link));
}

async function guestWithCopy(request: AccessRequest): Promise<{ documentId: string }> {
  const link = await openLink(request, GUEST_VISIT, param(request, 'guestToken'));
  const { visitId } = await loadGuestLink(request, link);
  return documentAmong(request, visitId ? await guestDocuments(request, visitId) : []);
}

/** A home's documents for people with no account. */
export const packets = defineFeature(packetsApi, {
  access: { listingAgent: ownHomesOnly(listingAgent), packetHolder, guestWithCopy },
  handlers: { send: sendPacket, download: readDocument, downloadAsGuest: readDocument },
  pages: definePages(packetPage),
});
