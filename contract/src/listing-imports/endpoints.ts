import { defineEndpoints } from '../core/endpoint';

export const listingImportsApi = defineEndpoints({});
