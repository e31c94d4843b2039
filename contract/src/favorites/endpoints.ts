import { defineEndpoints } from '../core/endpoint';

export const favoritesApi = defineEndpoints({});
