import { defineEndpoints } from '../core/endpoint';

export const ecardsApi = defineEndpoints({});
