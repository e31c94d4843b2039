import type { CloseWindow } from '@open-house/contract/buyers/buyer-profile';

declare module '../../db/database' {
  interface Tables {
    anonCodes: { code: string };
    agentsEverLinked: { buyerId: string; agentId: string };
    buyerProfiles: {
      userId: string;
      firstTime: boolean | null;
      preapproved: boolean | null;
      downPayment: string | null;
      monthsSearching: number | null;
      closeWindow: CloseWindow | null;
      agentId: string | null;
      outsideAgentName: string | null;
      outsideAgentPhone: string | null;
      anonCode: string;
    };
  }
}
