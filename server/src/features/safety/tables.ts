import type { Instant } from '@open-house/contract/core/time';
import type { AlertKind } from '@open-house/contract/safety/alert';
import type { Point } from '@open-house/contract/safety/whereabouts';
import type { Generated } from 'kysely';
import type { MessageOutcome } from '../../senders/send-message';

interface Contact {
  slot: number;
  name: string;
  phone: string;
}

declare module '../../db/database' {
  interface Tables {
    emergencyContacts: Contact & { id: Generated<string>; agentId: string };
    safetyTimers: { agentId: string; since: Instant };
    timerChecks: {
      agentId: string;
      engagementId: string;
      remindedAt: Instant | null;
      settledAt: Instant | null;
    };
    relievedHosts: { agentId: string; eventId: string; relievedAt: Instant };
    alerts: {
      id: string;
      agentId: string;
      eventId: string | null;
      stopId: string | null;
      kind: AlertKind;
      token: string;
      firedAt: Instant;
      arrivalOrder: Generated<number>;
      expiresAt: Instant;
      clearedAt: Instant | null;
    };
    alertRecipients: Contact & {
      alertId: string;
      userId: string | null;
      notificationId: string | null;
      allClearId: string | null;
      token: string | null;
    };
    alertTexts: {
      id: Generated<string>;
      alertId: string;
      phone: string;
      isAllClear: boolean;
      body: string;
      /** Of the last try. */
      outcome: MessageOutcome | null;
      isWithdrawn: Generated<boolean>;
      sendingUntil: Instant | null;
    };
    agentPoints: Point & { agentId: string };
  }
}
