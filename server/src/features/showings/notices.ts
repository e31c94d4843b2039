import type { NotificationType } from '@open-house/contract/notifications/notification';
import {
  OUTCOMES,
  placeAndTimesOf,
  visitorOf,
} from '@open-house/contract/showings/showing-request';
import { announce, announceEach, distinctUsers, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import { whoAnswers, whoMay } from '../parties/parties';
import type { ShowingChange } from './domain-events';
import type { GuardedRequest } from './read-requests';

type Title = string | ((request: GuardedRequest) => string);
type News = [
  type: NotificationType,
  title: Title,
  audienceOf?: (request: GuardedRequest) => Audience,
];

const askersOf = ({ buyerId, buyerAgentId, agentId }: GuardedRequest): Audience =>
  buyerId ? [buyerId, buyerAgentId] : [agentId];

export const followersOf = (request: GuardedRequest): Audience => [
  ...askersOf(request),
  ...whoAnswers(request),
];

const askerOf = (request: GuardedRequest): string =>
  (request.askedBy === 'buyer' ? null : request.agent?.name) ?? visitorOf(request);

/** A change that is missing here is told by its event, or concerns only the sellers. */
const NEWS: Partial<Record<ShowingChange, News>> = {
  requested: ['showing_requested', (request) => `${askerOf(request)} requested a showing`],
  move_requested: ['showing_requested', (request) => `${askerOf(request)} asked to move a showing`],
  returned: ['showing_requested', 'The suggested time is no longer free'],
  passed_to_agent: ['showing_requested', 'A showing request now waits for you', whoAnswers],
  unbooked: ['showing_requested', 'A showing lost its agent, and needs approval again'],
  suggested: ['showing_answered', 'Another time was suggested'],
  confirmed: ['showing_answered', 'Showing confirmed'],
  declined: ['showing_answered', 'Showing request declined'],
  expired: ['showing_answered', 'Showing request expired'],
  moved: ['showing_answered', 'Showing moved'],
  move_declined: ['showing_answered', 'The showing was not moved, and keeps its time'],
  withdrawn: ['showing_withdrawn', (request) => `Showing for ${visitorOf(request)} withdrawn`],
  abandoned: ['showing_withdrawn', 'A showing was withdrawn'],
  agent_changed: [
    'showing_progress',
    ({ agent }) =>
      agent ? `${agent.name} will attend a showing` : 'A buyer will come without their agent',
    (request) => (request.eventId ? followersOf(request) : []),
  ],
  late: [
    'showing_progress',
    (request) => `${askerOf(request)} is ${request.lateMinutes} minutes late`,
  ],
  no_show: ['showing_progress', OUTCOMES.no_show],
};

export function bodyOf(request: GuardedRequest, change: ShowingChange): string {
  const { listing, declineReason } = request;
  const about = change === 'declined' ? listing.address : placeAndTimesOf(request);
  const isRefusal = change === 'declined' || change === 'move_declined';
  return isRefusal && declineReason ? `${about}: ${declineReason}` : about;
}

function addressNews(
  { caller }: Context,
  request: GuardedRequest,
  change: ShowingChange,
): AddressedNotice[] {
  if (!NEWS[change]) return [];
  const [type, title, audienceOf = followersOf] = NEWS[change];
  const { id, listingId, eventId, buyerId, agentId } = request;
  // That notice must outlast the account, and the request.
  const isAbandoned = change === 'abandoned';
  if (isAbandoned && !eventId) return [];
  return distinctUsers(audienceOf(request))
    .filter((userId) => userId !== caller?.id)
    .map((userId) => ({
      userId,
      type,
      title: typeof title === 'string' ? title : title(request),
      body: bodyOf(request, change),
      route: isAbandoned ? `/events/${eventId}` : `/showing-requests/${id}`,
      data: { listingId, eventId: eventId ?? undefined },
      aboutUserId: isAbandoned ? undefined : (buyerId ?? agentId ?? undefined),
    }));
}

export async function announceRequests(
  context: Context,
  requests: GuardedRequest[],
): Promise<void> {
  const hints = requests.map((request) => ({
    listingId: request.listingId,
    audience: [...askersOf(request), ...whoMay(request, 'prepare')],
  }));
  await announceEach(context, 'requests', hints);
  await announce(
    context,
    'clients',
    requests.map(({ buyerAgentId }) => buyerAgentId),
  );
}

/** Tells those who asked and those who answer, except whoever acted. No seller is among them. */
export async function tellParties(
  context: Context,
  requests: GuardedRequest[],
  change: ShowingChange,
): Promise<void> {
  await notifyEach(
    context,
    requests.flatMap((request) => addressNews(context, request, change)),
  );
  await announceRequests(context, requests);
  const booked = requests.filter(({ eventId }) => eventId);
  await announceEach(
    context,
    'events',
    booked.map((request) => ({ listingId: request.listingId, audience: askersOf(request) })),
  );
}
