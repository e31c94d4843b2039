import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { defineFeature } from '../../http/feature';

export const favorites = defineFeature(favoritesApi, { access: {}, handlers: {} });
