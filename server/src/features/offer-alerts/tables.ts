import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    offerAlerts: {
      id: Generated<string>;
      listingId: string;
      senderId: string | null;
      message: string;
      sellerApproved: boolean;
      sentAt: Instant;
      isEmailed: Generated<boolean>;
    };
    offerAlertRecipients: { offerAlertId: string; userId: string };
  }
}
