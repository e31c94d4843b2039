import { defineEndpoints } from '../core/endpoint';

export const showingsApi = defineEndpoints({});
