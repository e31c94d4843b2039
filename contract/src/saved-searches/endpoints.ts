import { defineEndpoints } from '../core/endpoint';

export const savedSearchesApi = defineEndpoints({});
