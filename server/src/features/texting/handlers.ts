import { textingApi } from '@open-house/contract/texting/endpoints';
import { defineFeature } from '../../http/feature';

export const texting = defineFeature(textingApi, { access: {}, handlers: {} });
