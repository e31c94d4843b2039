import { refuse } from '@open-house/contract/core/errors';
import { dayOf } from '@open-house/contract/core/time';
import { eventStatusAt, isOpen } from '@open-house/contract/events/event';
import { EVENT_IS_OVER, hostingApi } from '@open-house/contract/hosting/endpoints';
import { writeCsv } from '../../files/write-csv';
import { defineFeature } from '../../http/feature';
import { findAgent, loadAgentByCode } from '../agents/find-agent';
import { eventAgent, eventHost } from '../events/access';
import { summarize } from '../reports/summarize';
import { attendeesInBatches, viewerOf } from '../visits/attendees';
import { attendeeColumns } from './attendee-columns';
import { changeHost } from './change-host';
import { removeGuest } from './remove-guest';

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

    async exportAttendees(context) {
      const { event } = context;
      const scope = { eventId: context.event.id };
      const attendees = await attendeesInBatches(context, scope, viewerOf(context), (some) => some);
      return {
        name: `${event.address} attendees ${dayOf(event.start, event.timeZone)}.csv`,
        bytes: writeCsv(attendeeColumns(event), attendees),
      };
    },

    removeGuest: (context) => removeGuest(context, context.event, context.params.visitId),

    async handOver(context) {
      const { event, input, now } = context;
      if (!isOpen({ status: eventStatusAt(event, now) })) refuse(EVENT_IS_OVER);
      await changeHost(context, (await loadAgentByCode(context, input.agentCode)).id);
    },

    takeBack: (context) => changeHost(context, context.caller.id),
  },
});
