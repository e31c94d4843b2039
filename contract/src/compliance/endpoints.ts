import { defineEndpoints } from '../core/endpoint';

export const complianceApi = defineEndpoints({});
