import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { showingTimeClaimed } from '../events/domain-events';
import { changeSchedule } from '../events/schedule';
import {
  listingAgent,
  listingCoordinator,
  listingPreparer,
  ownHomesOnly,
  signedInViewer,
} from '../listings/access';
import { listingsEnded } from '../listings/domain-events';
import { addApprover } from './approvers';
import { eraseEntryCodes } from './entry-code';
import { readFreeTimes, requireBookable } from './free-times';
import { readRules } from './read-rules';
import { saveRules, saveWeeklyBlocks } from './save-rules';

export const showingRules = defineFeature(showingRulesApi, {
  access: {
    listingAgent: ownHomesOnly(listingAgent),
    listingPreparer: ownHomesOnly(listingPreparer),
    listingCoordinator,
    signedInViewer,
  },
  handlers: {
    get: (context) => readRules(context, context.listing.id),
    save: (request) =>
      changeSchedule(request, request.listing.id, (context) => saveRules(context, context.input)),
    saveWeeklyBlocks: (request) =>
      changeSchedule(request, request.listing.id, (context) =>
        saveWeeklyBlocks(context, context.input.weeklyBlocks),
      ),
    freeTimes: (context) => readFreeTimes(context, context.listing, context.input),
    shareApprovalLink: addApprover,
  },
  subscriptions: [
    on(showingTimeClaimed, (context, { listing, span, eventId }) =>
      requireBookable(context, listing, span, { field: 'start', exceptEventId: eventId }),
    ),
    on(listingsEnded, (context, { listingIds }) => eraseEntryCodes(context, listingIds)),
  ],
});
