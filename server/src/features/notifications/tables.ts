import type { Notification } from '@open-house/contract/notifications/notification';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    notifications: Omit<Notification, 'id'> & { id: Generated<string>; userId: string };
  }
}
