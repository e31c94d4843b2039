import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { defineFeature } from '../../http/feature';

export const notifications = defineFeature(notificationsApi, { access: {}, handlers: {} });
