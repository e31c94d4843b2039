import type { Instant } from '@open-house/contract/core/time';
import type { TemplateKind } from '@open-house/contract/texting/message';
import type { TurnState } from '@open-house/contract/texting/run';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    textTemplates: { agentId: string; kind: TemplateKind; message: string };
    textRuns: {
      id: Generated<string>;
      agentId: string;
      listingId: string;
      subjectId: string;
      kind: TemplateKind;
      message: string;
      createdAt: Instant;
    };
    textTurns: {
      runId: string;
      position: number;
      visitId: string | null;
      contactId: string | null;
      recipientId: GeneratedAlways<string>;
      state: Generated<TurnState>;
    };
  }
}

export type RunRow = Selectable<Tables['textRuns']>;
