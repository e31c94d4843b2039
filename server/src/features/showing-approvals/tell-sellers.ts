import {
  describeProgress,
  describeVisitor,
} from '@open-house/contract/showing-approvals/sellers-showing';
import { placeAndTimesOf } from '@open-house/contract/showings/showing-request';
import { enqueueEach, type Job } from '../../jobs/job';
import { announceEach } from '../../live/announce';
import type { Context } from '../../services';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import { sendNews, type LinkNews } from '../private-links/send-news';
import { approverUrlOf, readApprovers } from '../showing-rules/approvers';
import type { ShowingChange } from '../showings/domain-events';
import type { GuardedRequest } from '../showings/read-requests';
import { shownToSellers } from './sellers-view';

type Words = Partial<Record<ShowingChange, string>>;

/** While it is the sellers' turn to answer. */
const QUESTIONS: Words = {
  requested: 'Can your home be shown?',
  passed_to_sellers: 'Can your home be shown?',
  unbooked: 'A showing has changed. Can it go ahead?',
  move_requested: 'Can a showing move to another time?',
  reminded: 'A showing still waits for your answer',
};

const ADVICE: Words = {
  late: 'It may end later too.',
  left: 'You can go home.',
  no_show: 'You can go home.',
  over: 'Its time is up, so you can go home.',
  unseen: 'Nobody signed in or opened the entry code. Its time is up, so you can go home.',
};

/** Sellers on the app hear these from the event. */
const BOOKINGS: Words = {
  confirmed: 'A showing is booked',
  moved: 'A showing has a new time',
  rescheduled: 'A showing has a new time',
  cancelled: 'A showing was cancelled',
  withdrawn: 'A showing was cancelled',
  abandoned: 'A showing was cancelled',
  unbooked: 'A showing is no longer booked',
};

function newsOf(request: GuardedRequest, title: string, advice?: string): LinkNews {
  const parts = [describeVisitor(shownToSellers(request)), placeAndTimesOf(request), advice];
  return { title, body: parts.filter(Boolean).join('. ') };
}

function newsForAll(request: GuardedRequest, change: ShowingChange): LinkNews | null {
  if (request.sellersUntil && QUESTIONS[change]) return newsOf(request, QUESTIONS[change]);
  const progress = ADVICE[change] && describeProgress(shownToSellers(request));
  return progress ? newsOf(request, progress, ADVICE[change]) : null;
}

const wasBooked = ({ eventId }: GuardedRequest, change: ShowingChange): boolean =>
  eventId !== null || change === 'unbooked';

function newsByLink(request: GuardedRequest, change: ShowingChange): LinkNews | null {
  const title = wasBooked(request, change) && BOOKINGS[change];
  return newsForAll(request, change) ?? (title ? newsOf(request, title) : null);
}

function addressNews(request: GuardedRequest, change: ShowingChange): AddressedNotice[] {
  const { id: requestId, listingId, agentId, slots } = request;
  const news = newsForAll(request, change);
  if (!news) return [];
  const question = { requestId, slot: slots.length === 1 ? slots[0] : undefined };
  return whoMay(request, 'sell').map((userId) => ({
    ...news,
    userId,
    type: QUESTIONS[change] ? 'showing_requested' : 'showing_progress',
    route: `/seller/schedule?listingId=${listingId}`,
    data: { listingId, ...(QUESTIONS[change] && question) },
    aboutUserId: agentId ?? undefined,
  }));
}

export const sellerMessage: Job<LinkNews & { listingId: string; approverId: string }> = {
  name: 'showing-seller-message',
  maxAttempts: 8,
  async run(context, { listingId, approverId, ...news }) {
    const approver = (await readApprovers(context, [listingId])).find(
      ({ id }) => id === approverId,
    );
    if (approver?.sendTo)
      await sendNews(context, approver.sendTo, news, approverUrlOf(context, approverId));
  },
};

export async function tellSellers(
  context: Context,
  { change, requests }: { change: ShowingChange; requests: GuardedRequest[] },
): Promise<void> {
  const known = requests.filter(
    (request) => request.approval === 'sellers' || wasBooked(request, change),
  );
  if (known.length === 0) return;
  await notifyEach(
    context,
    known.flatMap((request) => addressNews(request, change)),
  );
  await announceEach(
    context,
    'requests',
    known.map((request) => ({ listingId: request.listingId, audience: whoMay(request, 'sell') })),
  );

  const approvers = await readApprovers(
    context,
    known.map(({ listingId }) => listingId),
  );
  const messages = approvers.flatMap(({ id: approverId, subjectId: listingId }) =>
    known.flatMap((request) => {
      const news = request.listingId === listingId && newsByLink(request, change);
      return news ? [{ ...news, listingId, approverId }] : [];
    }),
  );
  await enqueueEach(context, sellerMessage, messages);
}
