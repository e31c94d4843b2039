import { defineEndpoints } from '../core/endpoint';

export const proposalsApi = defineEndpoints({});
