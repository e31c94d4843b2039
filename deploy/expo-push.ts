import { APPROVE_SHOWING } from '@open-house/contract/notifications/notification';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';
import pThrottle from 'p-throttle';
import { Agent } from 'undici';
import type {
  Push,
  PushAnswer,
  PushSender,
} from '../server/src/features/notifications/push-sender';
import { REQUEST_TIMEOUT_MS } from './timeout';

/** Expo takes 600 pushes a second, and a request holds up to 100. */
const REQUESTS_A_SECOND = 6;

const isAlarm = ({ notification }: Push): boolean =>
  ['panic', 'safety_reminder'].includes(notification.type);
const isUrgent = (push: Push): boolean =>
  isAlarm(push) || push.notification.type === 'panic_cleared';

function toMessage(push: Push): ExpoPushMessage {
  const { id, type, title, body, route, data } = push.notification;
  return {
    to: push.deviceToken,
    title,
    body,
    data: { ...data, id, type, route },
    sound: 'default',
    // Each of ours is shown to a person, and a dozing phone holds back any lower priority.
    priority: 'high',
    channelId: 'default',
    ...(data.slot && { categoryId: APPROVE_SHOWING }),
    ...(isAlarm(push) && { channelId: 'panic', interruptionLevel: 'time-sensitive' }),
  };
}

function toAnswer(receipt: ExpoPushReceipt): PushAnswer {
  if (receipt.status === 'ok') return { outcome: 'accepted' };
  const reason = receipt.details?.error;
  return { outcome: reason === 'DeviceNotRegistered' ? 'unregistered' : 'failed', reason };
}

export function expoPushSender(accessToken: string, timeout = REQUEST_TIMEOUT_MS): PushSender {
  const httpAgent = new Agent({
    connectTimeout: timeout,
    headersTimeout: timeout,
    bodyTimeout: timeout,
  });
  // A client has only so many requests open, and a panic must not wait for one of them.
  const urgent = new Expo({ accessToken, httpAgent, maxConcurrentRequests: Infinity });
  const ordinary = new Expo({ accessToken, httpAgent });
  const sendInTurn = pThrottle({ limit: REQUESTS_A_SECOND, interval: 1000 })(
    (messages: ExpoPushMessage[]) => ordinary.sendPushNotificationsAsync(messages),
  );

  return {
    async send(pushes) {
      const messages = pushes.map(toMessage);
      const tickets = await (pushes.some(isUrgent)
        ? urgent.sendPushNotificationsAsync(messages)
        : sendInTurn(messages));
      return tickets.map((ticket) => ({
        ...toAnswer(ticket),
        ...(ticket.status === 'ok' && { receiptId: ticket.id }),
      }));
    },

    async readReceipts(receiptIds) {
      const answers: Record<string, PushAnswer> = {};
      for (const chunk of ordinary.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await ordinary.getPushNotificationReceiptsAsync(chunk);
        for (const [id, receipt] of Object.entries(receipts)) answers[id] = toAnswer(receipt);
      }
      return answers;
    },
  };
}
