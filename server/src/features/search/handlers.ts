import { searchApi } from '@open-house/contract/search/endpoints';
import { anyone } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { listingsSaved } from '../listings/domain-events';
import { findListings } from './find-listings';
import { learnPlaces, suggestPlaces } from './known-places';
import { loadGazetteer } from './tasks';

export const search = defineFeature(searchApi, {
  access: { anyone },
  handlers: {
    listings: (context) => findListings(context, context.input, context.input.cursor),
    cities: async (context) => ({
      items: await suggestPlaces(context, context.input.startingWith),
      nextCursor: null,
    }),
  },
  tasks: [loadGazetteer],
  subscriptions: [on(listingsSaved, (context, { listingIds }) => learnPlaces(context, listingIds))],
});
