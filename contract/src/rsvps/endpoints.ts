import { defineEndpoints } from '../core/endpoint';

export const rsvpsApi = defineEndpoints({});
