import type { CrmConnection } from '@open-house/contract/crm/connection';

export interface ConnectionRow extends CrmConnection {
  agentId: string;
  encryptedTarget: string;
}

declare module '../../db/database' {
  interface Tables {
    crmConnections: ConnectionRow;
  }
}
