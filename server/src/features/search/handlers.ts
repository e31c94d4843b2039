import { searchApi } from '@open-house/contract/search/endpoints';
import { anyone } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { findListings } from './find-listings';
import { suggestCities } from './suggest-cities';

export const search = defineFeature(searchApi, {
  access: { anyone },
  handlers: {
    listings: (context) => findListings(context, context.input, context.input.cursor),
    cities: async (context) => ({
      items: await suggestCities(context, context.input.startingWith),
      nextCursor: null,
    }),
  },
});
