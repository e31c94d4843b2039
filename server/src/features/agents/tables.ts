import type { AgentStatus } from '@open-house/contract/agents/agent-profile';
import type { Instant } from '@open-house/contract/core/time';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    settings: { name: 'agent_regions'; value: JSONColumnType<string[]> };
    agentProfiles: {
      userId: string;
      licenseNo: string;
      memberId: string;
      state: string;
      brokerage: string;
      phone: string;
      photoId: string | null;
      status: Generated<AgentStatus>;
      rejectionReason: string | null;
      agentCode: string;
      appliedAt: Instant;
    };
  }
}
