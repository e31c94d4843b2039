import { defineEndpoints } from '../core/endpoint';

export const searchApi = defineEndpoints({});
