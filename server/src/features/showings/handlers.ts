import { showingsApi } from '@open-house/contract/showings/endpoints';
import { defineFeature } from '../../http/feature';

export const showings = defineFeature(showingsApi, { access: {}, handlers: {} });
