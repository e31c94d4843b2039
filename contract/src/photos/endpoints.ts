import { defineEndpoints } from '../core/endpoint';

export const photosApi = defineEndpoints({});
