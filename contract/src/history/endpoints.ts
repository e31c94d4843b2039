import { defineEndpoints } from '../core/endpoint';

export const historyApi = defineEndpoints({});
