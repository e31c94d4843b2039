import { defineEndpoints } from '../core/endpoint';

export const doorApi = defineEndpoints({});
