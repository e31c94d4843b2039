import type { Instant } from '@open-house/contract/core/time';
import type { NotificationKind } from '@open-house/contract/notifications/kinds';
import type { Notification } from '@open-house/contract/notifications/notification';
import type { WebPushKeys } from '@open-house/contract/notifications/web-push';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

/** `accepted` once any device has. `failed` from the first attempt on, until a retry succeeds. */
type PushStatus = 'silenced' | 'no_device' | 'pending' | 'accepted' | 'failed';

declare module '../../db/database' {
  interface Tables {
    notifications: Omit<Notification, 'id'> & {
      id: Generated<string>;
      userId: string;
      aboutUserId: string | null;
      pushStatus: Generated<PushStatus>;
      pushedTo: Generated<string[]>;
      isWithdrawn: Generated<boolean>;
      /** Set while an urgent push is with the sender. */
      sendingUntil: Instant | null;
    };
    pushTokens: {
      token: string;
      sessionId: string;
      userId: string;
      registrationId: Generated<string>;
      /** Set for a browser, whose token is its push service's address. */
      webKeys: WebPushKeys | null;
    };
    heldNotices: {
      notificationId: string;
      position: GeneratedAlways<number>;
      limitKey: string;
      releaseAt: Instant;
    };
    pushPauses: { causeId: string; userId: string; until: Instant };
    silencedKinds: { userId: string; kind: NotificationKind };
  }
}

export type NotificationRow = Selectable<Tables['notifications']>;
