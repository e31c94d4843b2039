import { defineEndpoints } from '../core/endpoint';

export const clientsApi = defineEndpoints({});
