import { defineEndpoints } from '../core/endpoint';

export const contactsApi = defineEndpoints({});
