import { defineEndpoints } from '../core/endpoint';

export const notificationsApi = defineEndpoints({});
