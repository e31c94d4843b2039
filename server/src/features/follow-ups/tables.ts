import type { Instant } from '@open-house/contract/core/time';
import type { SavedTemplate } from '@open-house/contract/follow-ups/endpoints';

export interface TemplateRow extends Omit<SavedTemplate, 'isOn'> {
  agentId: string;
  onSince: Instant | null;
}

declare module '../../db/database' {
  interface Tables {
    followUpTemplates: TemplateRow;
    unsubscribeLinks: {
      id: string;
      agentId: string | null;
      visitId: string | null;
      addressHash: string;
    };
  }
}
