import { searchApi } from '@open-house/contract/search/endpoints';
import { defineFeature } from '../../http/feature';

export const search = defineFeature(searchApi, { access: {}, handlers: {} });
