import { agentsApi } from '@open-house/contract/agents/endpoints';
import { DEFAULT_AGENT_REGIONS } from '@open-house/contract/agents/regions';
import { useRead } from '@/api/queries';

/** The states that agents may join from. The built-in list stands in until the server answers. */
export function useAgentRegions(): string[] {
  return useRead(agentsApi.regions, {}).data?.states ?? DEFAULT_AGENT_REGIONS;
}
