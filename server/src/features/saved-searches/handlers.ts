import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { defineFeature } from '../../http/feature';

export const savedSearches = defineFeature(savedSearchesApi, { access: {}, handlers: {} });
