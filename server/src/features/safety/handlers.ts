import { safetyApi } from '@open-house/contract/safety/endpoints';
import { defineFeature } from '../../http/feature';

export const safety = defineFeature(safetyApi, { access: {}, handlers: {} });
