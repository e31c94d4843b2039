import { defineEndpoints } from '../core/endpoint';

export const textingApi = defineEndpoints({});
