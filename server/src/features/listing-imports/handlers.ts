import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { defineFeature } from '../../http/feature';

export const listingImports = defineFeature(listingImportsApi, { access: {}, handlers: {} });
