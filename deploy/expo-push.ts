import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';
import pThrottle from 'p-throttle';
import type {
  Push,
  PushOutcome,
  PushSender,
} from '../server/src/features/notifications/push-sender';

/** Expo takes 600 pushes a second, and a request holds up to 100. */
const REQUESTS_A_SECOND = 6;

// A dozing phone would get an ordinary "Are you safe?" after the timer had alerted the contacts.
const isUrgent = ({ notification }: Push): boolean =>
  ['panic', 'safety_reminder'].includes(notification.type);
const isUnregistered = (answer?: ExpoPushReceipt): boolean =>
  answer?.status === 'error' && answer.details?.error === 'DeviceNotRegistered';

function toMessage(push: Push): ExpoPushMessage {
  const { id, type, title, body, route, data } = push.notification;
  return {
    to: push.deviceToken,
    title,
    body,
    data: { ...data, id, type, route },
    sound: 'default',
    channelId: 'default',
    ...(isUrgent(push) && {
      channelId: 'panic',
      priority: 'high',
      interruptionLevel: 'time-sensitive',
    }),
  };
}

export function expoPushSender(accessToken: string, receiptDelayMs = 15 * 60_000): PushSender {
  const expo = new Expo({ accessToken });
  const sendNow = (pushes: Push[]) => expo.sendPushNotificationsAsync(pushes.map(toMessage));
  const sendInTurn = pThrottle({ limit: REQUESTS_A_SECOND, interval: 1000 })(sendNow);
  // A receipt can name a dead token long after its push. It is reported at the token's next one.
  const deadTokens = new Set<string>();

  async function readReceipts(tokenByTicket: Map<string, string>): Promise<void> {
    const receipts = await expo.getPushNotificationReceiptsAsync([...tokenByTicket.keys()]);
    for (const [ticketId, token] of tokenByTicket)
      if (isUnregistered(receipts[ticketId])) deadTokens.add(token);
  }

  return {
    async send(pushes) {
      const tickets = await (pushes.some(isUrgent) ? sendNow : sendInTurn)(pushes);
      const tokenByTicket = new Map<string, string>();
      const outcomes = pushes.map(({ deviceToken }, index): PushOutcome => {
        const ticket = tickets[index];
        if (deadTokens.delete(deviceToken) || isUnregistered(ticket)) return 'unregistered';
        if (ticket?.status !== 'ok') return 'failed';
        tokenByTicket.set(ticket.id, deviceToken);
        return 'accepted';
      });
      // Receipts that cannot be read cost nothing: the next push brings new ones.
      if (tokenByTicket.size > 0)
        setTimeout(() => void readReceipts(tokenByTicket).catch(() => {}), receiptDelayMs).unref();
      return outcomes;
    },
  };
}
