import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { defineFeature } from '../../http/feature';

export const hosting = defineFeature(hostingApi, { access: {}, handlers: {} });
