import { hostingApi } from '@open-house/contract/hosting/endpoints';

export const setUp = ({ agent, coverHost, event }) =>
  agent.call(hostingApi.handOver, { eventId: event.id, agentCode: coverHost.agentCode });

export const afterVisit = ({ agent, event }) =>
  agent.call(hostingApi.takeBack, { eventId: event.id });
