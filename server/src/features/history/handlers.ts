import { historyApi } from '@open-house/contract/history/endpoints';
import { defineFeature } from '../../http/feature';

export const history = defineFeature(historyApi, { access: {}, handlers: {} });
