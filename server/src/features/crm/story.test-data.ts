import { crmApi } from '@open-house/contract/crm/endpoints';

export const setUp = ({ agent }) =>
  agent.call(crmApi.connect, { kind: 'email', address: agent.email });
