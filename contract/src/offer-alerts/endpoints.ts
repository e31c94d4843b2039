import { defineEndpoints } from '../core/endpoint';

export const offerAlertsApi = defineEndpoints({});
