import { reportsApi } from '@open-house/contract/reports/endpoints';
import { defineFeature } from '../../http/feature';
import { listingSide } from '../listings/access';
import { summarise } from './summarise';

export const reports = defineFeature(reportsApi, {
  access: { listingSide },
  handlers: {
    summary: (context) => summarise(context, { listingId: context.listing.id }),
  },
});
