// Which agents attend a showing. The entry code, the safety timer and the panic button follow it.
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import { NOT_BOOKED } from '@open-house/contract/showings/request-rules';
import { storeHostAttends } from '../events/change-event';
import { requireWaiting } from './answers';
import { waitingFor } from './approval';
import { bookedEventOf, refuseIfStarted, unbook } from './book';
import { defineStep, updateRequest } from './change-request';

export const setHostAttends = defineStep<Input<typeof showingsApi.setHostAttends>>(
  async (context, request, { hostAttends }) => {
    if (!hostAttends) refuseIfStarted(context, request);
    await storeHostAttends(context, bookedEventOf(request) ?? refuse(NOT_BOOKED), hostAttends);
    return 'host_changed';
  },
);

export const setAgentAttends = defineStep<Input<typeof showingsApi.setAgentAttends>>(
  async (context, request, { agentAttends }) => {
    const booked = bookedEventOf(request);
    const agentId = agentAttends ? request.buyerAgentId : null;
    if (agentId === request.agentId) return null;
    if (!booked) requireWaiting(request);
    refuseIfStarted(context, request);
    if (agentId !== null || !booked || request.hostAttends) {
      await updateRequest(context, request, { agentId });
      return 'agent_changed';
    }
    // The approval was for that agent, and not for a buyer alone.
    const unbooked = { status: 'requested', eventId: null, agentId, lateMinutes: null } as const;
    const waiting = await waitingFor(context, { ...request, ...unbooked }, [booked.start]);
    await unbook(context, request, { ...unbooked, ...waiting });
    return 'unbooked';
  },
);
