import { mapPage } from '@open-house/contract/core/reply';
import { toursApi } from '@open-house/contract/tours/endpoints';
import type { TourSummary } from '@open-house/contract/tours/tour';
import { rateLimit } from '../../access/rate-limit';
import {
  consumer,
  consumerOrVerifiedAgent,
  verifiedAgent,
  type SignedIn,
} from '../../access/roles';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically, type Context } from '../../services';
import { accountDeleted } from '../accounts/domain-events';
import { agentRejected, agentRetired } from '../agents/domain-events';
import { agentLinksEnded } from '../buyers/domain-events';
import { openHousesChanged } from '../events/domain-events';
import { listingsEnded, listingsWithheld } from '../listings/domain-events';
import { showingsChanged } from '../showings/domain-events';
import { tourAgent, tourPlanner, tourViewer } from './access';
import { tourEntries } from './calendar';
import { cancelTour, dropAgent, forgetPerson } from './cancel-tour';
import { addAddress, addListing, agreeTime, removeStop, setOrigin } from './change-stops';
import { changeTour, TOUR_CHANGES } from './change-tour';
import { followHomes, followRequests, replanTour } from './follow-changes';
import { selectTours, summaryFor, type StoredTour } from './load-tour';
import { locate } from './locate';
import { planOpenHouses } from './plan-open-houses';
import { readTour } from './read-tour';
import { runLate } from './run-late';
import { draftTour, moveTour, sendTour } from './schedule-tour';
import { react, saveNote } from './thoughts';
import { toursSeenBy } from './viewers';

async function startTour<Given>(
  request: Context & SignedIn & { input: Given },
  start: (context: Context & SignedIn, input: Given) => Promise<StoredTour>,
): Promise<TourSummary> {
  const { caller, input } = request;
  await rateLimit(request, TOUR_CHANGES, caller.id);
  return summaryFor(caller, await atomically(request, (context) => start(context, input)));
}

export const tours = defineFeature(toursApi, {
  access: { consumer, consumerOrVerifiedAgent, verifiedAgent, tourViewer, tourPlanner, tourAgent },
  handlers: {
    async list(context) {
      const { now, caller, input } = context;
      const isPast = input.when === 'past';
      const page = await readPage(
        selectTours(context)
          .where(toursSeenBy(caller.id, input.buyerId))
          .where('until', isPast ? '<=' : '>', now),
        {
          by: 'tours.start',
          id: 'tours.id',
          direction: isPast ? 'desc' : 'asc',
          cursor: input.cursor,
        },
      );
      return mapPage(page, (tour) => summaryFor(caller, tour));
    },
    get: readTour,

    create: (request) => startTour(request, draftTour),
    planOpenHouses: (request) => startTour(request, planOpenHouses),

    addListing: (request) =>
      changeTour(request, (context) => addListing(context, request.params.listingId)),
    async addAddress(request) {
      const place = await locate(request, request.input);
      await changeTour(request, (context) => addAddress(context, place));
    },
    agreeTime: ({ params, input, ...request }) =>
      changeTour(request, (context) => agreeTime(context, params.stopId, input.start)),
    removeStop: ({ params: { stopId }, ...request }) =>
      changeTour(request, (context) => removeStop(context, stopId), [stopId]),
    async setOrigin(request) {
      const origin = await locate(request, request.input);
      await changeTour(request, (context) => setOrigin(context, origin));
    },
    clearOrigin: (request) => changeTour(request, (context) => setOrigin(context, null)),

    send: (request) => changeTour(request, sendTour),
    move: (request) => changeTour(request, (context) => moveTour(context, request.input.start)),
    sayLate: (request) => changeTour(request, (context) => runLate(context, request.input), []),
    cancel: (request) => changeTour(request, (context) => cancelTour(context, context.tour)),

    react: (context) => react(context, context.input),
    saveNote: (context) => saveNote(context, context.input),
  },
  jobs: [replanTour],
  subscriptions: [
    tourEntries,
    on(showingsChanged, (context, { requests }) => followRequests(context, requests)),
    on(openHousesChanged, (context, { listingIds }) =>
      followHomes(context, 'open_houses', listingIds),
    ),
    on(listingsWithheld, (context, { listingIds }) =>
      followHomes(context, 'open_houses', listingIds),
    ),
    on(listingsEnded, (context, { listingIds }) => followHomes(context, 'showings', listingIds)),
    on(agentLinksEnded, (context, { agentId, buyerIds }) => dropAgent(context, agentId, buyerIds)),
    on(agentRejected, (context, { agent }) => dropAgent(context, agent.id)),
    on(agentRetired, (context, { agent }) => dropAgent(context, agent.id)),
    on(accountDeleted, (context, { user }) => forgetPerson(context, user.id)),
  ],
});
