import type { Instant } from '@open-house/contract/core/time';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    guestLinks: {
      id: string;
      eventId: string;
      visitId: string | null;
      checkedInAt: Instant;
      browserHash: string | null;
      /** Not the browser's first for its event, so its token comes from its own id. */
      isExtra: boolean;
    };
  }
}

export type GuestLink = Tables['guestLinks'];
