import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { defineFeature } from '../../http/feature';

export const offerAlerts = defineFeature(offerAlertsApi, { access: {}, handlers: {} });
