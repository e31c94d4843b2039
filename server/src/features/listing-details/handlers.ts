import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { defineFeature } from '../../http/feature';
import { listingViewer } from '../listings/access';
import { readListingDetail } from './read-listing-detail';

/** A home's page. It stands high, so that it can show what any feature knows of the home. */
export const listingDetails = defineFeature(listingDetailsApi, {
  access: { listingViewer },
  handlers: { get: (context) => readListingDetail(context, context.listing, context.caller) },
});
