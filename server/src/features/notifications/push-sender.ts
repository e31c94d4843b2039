import type { Notification } from '@open-house/contract/notifications/notification';

export interface Push {
  deviceToken: string;
  notification: Notification;
}

/** `accepted` is the push service's word; nothing proves delivery. `unregistered` drops the token. */
export type PushOutcome = 'accepted' | 'failed' | 'unregistered';

export interface PushSender {
  /** Takes at most 100 pushes, and gives an outcome for each, in order. */
  send(pushes: Push[]): Promise<PushOutcome[]>;
}
