import { photosApi } from '@open-house/contract/photos/endpoints';
import { defineFeature } from '../../http/feature';

export const photos = defineFeature(photosApi, { access: {}, handlers: {} });
