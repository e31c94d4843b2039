import { clientsApi } from '@open-house/contract/clients/endpoints';
import { defineFeature } from '../../http/feature';

export const clients = defineFeature(clientsApi, { access: {}, handlers: {} });
