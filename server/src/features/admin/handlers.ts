import { adminApi } from '@open-house/contract/admin/endpoints';
import { defineFeature } from '../../http/feature';

export const admin = defineFeature(adminApi, { access: {}, handlers: {} });
