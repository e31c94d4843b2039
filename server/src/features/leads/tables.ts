declare module '../../db/database' {
  interface Tables {
    leads: LeadRow;
  }
}

export interface LeadRow {
  visitId: string;
  agentId: string;
  teamId: string | null;
}
