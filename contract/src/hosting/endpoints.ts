import { defineEndpoints } from '../core/endpoint';

export const hostingApi = defineEndpoints({});
