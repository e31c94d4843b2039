import { defineEndpoints } from '../core/endpoint';

export const safetyApi = defineEndpoints({});
