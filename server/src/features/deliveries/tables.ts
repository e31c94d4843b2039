import type { Instant } from '@open-house/contract/core/time';
import type { DeliveryKind, DeliveryState } from '@open-house/contract/deliveries/endpoints';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    deliveries: {
      id: Generated<string>;
      kind: DeliveryKind;
      agentId: string;
      visitId: string | null;
      entryId: string | null;
      dedupeKey: string;
      state: Generated<DeliveryState>;
      reason: string | null;
      attempts: Generated<number>;
      at: Instant;
    };
  }
}

export type DeliveryRow = Selectable<Tables['deliveries']>;
