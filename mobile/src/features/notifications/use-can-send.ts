import { notificationsApi, type Channel } from '@open-house/contract/notifications/endpoints';
import { useRead } from '@/api/queries';

/** Whether this server can reach people that way. Undefined until it has said. */
export function useCanSend(channel: Channel): boolean | undefined {
  return useRead(notificationsApi.channels, {}).data?.channels.includes(channel);
}
