import { defineEndpoints } from '../core/endpoint';

export const monitoringApi = defineEndpoints({});
