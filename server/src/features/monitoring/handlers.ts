import { monitoringApi } from '@open-house/contract/monitoring/endpoints';
import { defineFeature } from '../../http/feature';

export const monitoring = defineFeature(monitoringApi, { access: {}, handlers: {} });
