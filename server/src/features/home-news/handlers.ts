import { on } from '../../domain-events';
import { defineFeatureWithoutApi } from '../../http/feature';
import { openHousesChanged } from '../events/domain-events';
import { listingsChanged } from '../listings/domain-events';
import { newsDelivery, newsFanOut } from './fan-out';
import { noteOpenHouses, notePriceCuts } from './note-news';

/** Tells those who saved or visited a home of a price cut or a new open house. */
export const homeNews = defineFeatureWithoutApi({
  jobs: [newsFanOut, newsDelivery],
  subscriptions: [
    on(listingsChanged, (context, { listingIds }) => notePriceCuts(context, listingIds)),
    on(openHousesChanged, (context, { listingIds }) => noteOpenHouses(context, listingIds)),
  ],
});
