import { doorApi } from '@open-house/contract/door/endpoints';
import { defineFeature } from '../../http/feature';

export const door = defineFeature(doorApi, { access: {}, handlers: {} });
