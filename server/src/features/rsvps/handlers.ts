import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { defineFeature } from '../../http/feature';

export const rsvps = defineFeature(rsvpsApi, { access: {}, handlers: {} });
