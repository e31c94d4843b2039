import type { Output } from '@open-house/contract/core/endpoint';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { isAgentOrAssistant } from '@/features/agents/agent-status';

interface WaitingRequests {
  requests: Output<typeof showingsApi.inbox>['items'];
  proposals: Output<typeof proposalsApi.inbox>['items'];
  isLoaded: boolean;
}

/** The first page of what an agent or an assistant has to answer. */
export function useWaitingRequests(): WaitingRequests {
  const input = isAgentOrAssistant(useUser()) ? {} : null;
  const requests = useRead(showingsApi.inbox, input).data?.items;
  const proposals = useRead(proposalsApi.inbox, input).data?.items;
  return {
    requests: requests?.filter(({ sellersUntil }) => !sellersUntil) ?? [],
    proposals: proposals ?? [],
    isLoaded: Boolean(requests && proposals),
  };
}
