import type { Role, Side } from '@open-house/contract/closings/roles';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    closingParticipants: {
      id: Generated<string>;
      closingId: string;
      role: Role;
      name: string;
      sendTo: string | null;
      invitedBy: Side;
    };
  }
}

export type ParticipantRow = Selectable<Tables['closingParticipants']>;
