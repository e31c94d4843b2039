import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { defineFeature } from '../../http/feature';

export const ecards = defineFeature(ecardsApi, { access: {}, handlers: {} });
