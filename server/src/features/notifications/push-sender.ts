import type { Notification } from '@open-house/contract/notifications/notification';

export interface Push {
  deviceToken: string;
  notification: Notification;
}

/** `accepted` is the push service's word; nothing proves delivery. `unregistered` drops the token. */
export type PushOutcome = 'accepted' | 'failed' | 'unregistered';

export interface PushAnswer {
  outcome: PushOutcome;
  /** The service's error code, for the log. */
  reason?: string;
  /** For a push that was accepted, and may yet fail further on. */
  receiptId?: string;
}

export interface PushSender {
  /** Takes at most 100 pushes, and gives an answer for each, in order. */
  send(pushes: Push[]): Promise<(PushOutcome | PushAnswer)[]>;
  /** The last word on earlier pushes, by receipt id. Those not yet known are left out. */
  readReceipts?(receiptIds: string[]): Promise<Record<string, PushAnswer>>;
}
