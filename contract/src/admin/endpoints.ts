import { defineEndpoints } from '../core/endpoint';

export const adminApi = defineEndpoints({});
