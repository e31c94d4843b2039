import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { ASK_ITS_AGENT } from '@open-house/contract/listings/endpoints';
import type { AttachmentKind } from '@open-house/contract/messages/message';
import { consumerOrVerifiedAgent, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { StoredFile } from '../../files/store/stored-files';
import { listingViewer } from '../listings/access';
import { isUnclaimed } from '../listings/feed-columns';
import { loadListing } from '../listings/load-listing';
import { partOf } from '../parties/parties';
import { findClaim } from '../visits/owners';
import { loadAttachment } from './attachments';
import { conversationOf, loadThread, type Conversation } from './conversation';
import { findHost, personIdsOf } from './members';
import { findReader } from './reader-choices';

type ThreadGrant = SignedIn & { conversation: Conversation };

/** The caller is their visit, if this is one of theirs, and otherwise themselves. */
async function personAt(request: AccessRequest, visitId: string | null): Promise<string> {
  const { caller } = consumerOrVerifiedAgent(request);
  const isTheirs = visitId && (await findClaim(request, visitId))?.buyerId === caller.id;
  return isTheirs ? visitId : caller.id;
}

/** Someone who is in the thread, or who keeps a log from when they were. */
export async function threadReader(request: AccessRequest): Promise<ThreadGrant> {
  const { caller } = consumerOrVerifiedAgent(request);
  const thread = await loadThread(request, param(request, 'threadId'));
  const personId = await personAt(request, thread.visitId);
  const conversation = await conversationOf(request, thread, personId);
  const mayRead = conversation.isMember || (await findReader(request, conversation))?.lastPosition;
  return mayRead ? { caller, conversation } : refuse(NOT_FOUND);
}

export async function threadVisitor(request: AccessRequest): Promise<ThreadGrant> {
  const grant = await threadReader(request);
  return grant.conversation.isVisitor ? grant : refuse(NOT_ALLOWED);
}

/** The visit's owner, or a host or an agent of the home who is shown the visit. */
export async function visitorOrHost(
  request: AccessRequest,
): Promise<{ visit: { id: string; listingId: string }; personId: string }> {
  consumerOrVerifiedAgent(request);
  const found = request.db
    .selectFrom('visits')
    .select(['id', 'eventId', 'listingId'])
    .where('id', '=', param(request, 'visitId'));
  const visit = (await found.executeTakeFirst()) ?? refuse(NOT_FOUND);
  const personId = await personAt(request, visit.id);
  const isAllowed =
    personId === visit.id || (await findHost(request, visit, [personId]))?.id === personId;
  return isAllowed ? { visit, personId } : refuse(NOT_FOUND);
}

/** The buyer's agent whom the path names, or an agent or a host of the home who writes to them. */
export async function agentOfEitherSide(
  request: AccessRequest,
): Promise<SignedIn & { between: { listingId: string; agentId: string } }> {
  const { db } = request;
  const { caller } = verifiedAgent(request);
  const listing = await loadListing(request, param(request, 'listingId'));
  const named = db
    .selectFrom('agentProfiles')
    .select('userId as id')
    .where((eb) => eb.and({ userId: param(request, 'agentId'), status: 'verified' }));
  const agent = (await named.executeTakeFirst()) ?? refuse(NOT_FOUND);
  const hosted = db
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.and({ listingId: listing.id, hostId: caller.id }));

  if (listing.isPublic && isUnclaimed(listing)) refuse(ASK_ITS_AGENT);
  if (agent.id === caller.id) await listingViewer(request);
  else if (!partOf(listing, caller, 'manage') && !(await hosted.executeTakeFirst()))
    refuse(NOT_ALLOWED);
  return { caller, between: { listingId: listing.id, agentId: agent.id } };
}

/** Someone whose own log holds the message. */
export const attachmentReader =
  (kind: AttachmentKind) =>
  async (request: AccessRequest): Promise<{ attachment: StoredFile }> => {
    const { caller } = consumerOrVerifiedAgent(request);
    return { attachment: await loadAttachment(request, kind, personIdsOf(caller.id)) };
  };
