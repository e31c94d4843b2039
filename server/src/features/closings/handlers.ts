import { closingsApi } from '@open-house/contract/closings/endpoints';
import { defineFeature } from '../../http/feature';

export const closings = defineFeature(closingsApi, { access: {}, handlers: {} });
