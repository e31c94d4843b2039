import { refuse } from '@open-house/contract/core/errors';
import { eventStatusAt, isOpen } from '@open-house/contract/events/event';
import { EVENT_IS_OVER, hostingApi } from '@open-house/contract/hosting/endpoints';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { findAgent, loadAgentByCode } from '../agents/find-agent';
import { eventAgent, eventHost } from '../events/access';
import { changeHost } from '../events/change-host';
import { summarize } from '../reports/summarize';
import { viewerOf } from '../visits/attendees';
import { removeGuest } from './remove-guest';
import { attendeeExport } from './tasks';

export const hosting = defineFeature(hostingApi, {
  access: { eventHost, eventAgent },
  handlers: {
    async overview(context) {
      const { hostId, agentId } = context.event;
      const [figures, standIn = null] = await Promise.all([
        summarize(context, { eventId: context.event.id }),
        hostId === agentId ? undefined : findAgent(context, hostId),
      ]);
      return { figures, standIn };
    },

    exportAttendees: (context) =>
      runTask(context, attendeeExport, { event: context.event, viewer: viewerOf(context) }),

    removeGuest: (context) => removeGuest(context, context.event, context.params.visitId),

    async handOver(context) {
      const { event, input, now } = context;
      if (!isOpen({ status: eventStatusAt(event, now) })) refuse(EVENT_IS_OVER);
      await changeHost(context, (await loadAgentByCode(context, input.agentCode)).id);
    },

    takeBack: (context) => changeHost(context, context.caller.id),
  },
  tasks: [attendeeExport],
});
