import { notificationsApi } from '@open-house/contract/notifications/endpoints';

export async function scene({ buyersAgent }) {
  const { items } = await buyersAgent.call(notificationsApi.list);
  return {
    allowed: { recipient: ['buyersAgent'] },
    params: { notificationId: items[0].id },
    inputs: { registerPushToken: { token: 'a-device' } },
  };
}
