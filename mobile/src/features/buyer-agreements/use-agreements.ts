import type { BuyerAgreement } from '@open-house/contract/buyer-agreements/agreement';
import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '@/api/queries';

/** An agent's with this client, or with none named, the buyer's own. */
export function useAgreements(buyerId?: string): UseQueryResult<{ agreements: BuyerAgreement[] }> {
  const ofClient = useRead(buyerAgreementsApi.ofClient, buyerId ? { buyerId } : null);
  const own = useRead(buyerAgreementsApi.mine, buyerId ? null : {});
  return buyerId ? ofClient : own;
}
