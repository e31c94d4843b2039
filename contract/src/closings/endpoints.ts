import { defineEndpoints } from '../core/endpoint';

export const closingsApi = defineEndpoints({});
