import { refuseField } from '@open-house/contract/core/errors';
import { onePage } from '@open-house/contract/core/reply';
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { SECOND_DAY_TOO_SOON } from '@open-house/contract/events/event-rules';
import { sql } from 'kysely';
import { agent } from '../../access/roles';
import { findCreated } from '../../db/find-created';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { agentRejected, agentRetired } from '../agents/domain-events';
import { listingPreparer, listingParty } from '../listings/access';
import { listingsEnded, listingsUnattended } from '../listings/domain-events';
import { partiesChanged } from '../parties/domain-events';
import { eventPreparer, eventHost, eventViewer } from './access';
import { cancelComingFor, cancelEvents } from './cancel-events';
import { changeEvent, endEvent, startEvent, updateEvent } from './change-event';
import { changeHost } from './change-host';
import { createEvent } from './create-event';
import { eventCalendar } from './event-calendar';
import { tellOfChange } from './followers';
import { moveOpenHousesOnMerge } from './follow-merge';
import { invitationUrlOf } from './invitation-link';
import { possibleHosts, requirePossibleHost } from './possible-hosts';
import { isComing, pageOfEvents, readEvent } from './read-events';
import { changeSchedule, overlapping } from './schedule';
import { dismissHosts, handBackEvents, setHost } from './set-host';
import { eventTimer } from './timer';

export const events = defineFeature(eventsApi, {
  access: { agent, listingPreparer, listingParty, eventViewer, eventHost, eventPreparer },
  handlers: {
    create: (request) =>
      changeSchedule(request, request.listing.id, async (context) => {
        const { caller, listing, input } = context;
        const earlier = await findCreated(context, 'events', input.id, { listingId: listing.id });
        if (earlier) return readEvent(context, earlier.id, caller);
        if (input.secondDay && input.secondDay.start < input.end)
          refuseField('secondDay.start', SECOND_DAY_TOO_SOON);
        const event = await createEvent(context, input, input.id);
        const planned = [event];
        if (input.secondDay)
          planned.push(await createEvent(context, { ...input, ...input.secondDay }));
        if (input.hostId && input.hostId !== listing.agentId) {
          await requirePossibleHost(context, input.hostId);
          for (const { id } of planned)
            await setHost(context, { id, listingId: listing.id }, input.hostId);
        }
        await tellOfChange(context, planned, 'scheduled');
        return readEvent(context, event.id, caller);
      }),

    get: (context) => readEvent(context, context.event.id, context.caller),
    calendar: (context) => eventCalendar(context, context.event.id),
    invitationLink: async (context) => ({ url: await invitationUrlOf(context, context.event) }),

    ofListing(context) {
      const { caller, listing, now, input } = context;
      const wantsComing = input.when !== 'past';
      const isWanted = wantsComing ? isComing(now) : sql`not ${isComing(now)}`;
      return pageOfEvents(context, caller, {
        where: sql`events.listing_id = ${listing.id} and ${isWanted}`,
        cursor: input.cursor,
        ...(!wantsComing && { direction: 'desc', size: 3 }),
      });
    },

    hosting(context) {
      const { caller, now, input } = context;
      const week = { start: later(now, -12 * HOUR), end: later(now, 7 * DAY) };
      return pageOfEvents(context, caller, {
        where: sql`events.host_id = ${caller.id} and host_attends and ${overlapping(week)}`,
        cursor: input.cursor,
        size: 200,
      });
    },

    update: (request) =>
      changeEvent(request, (context, event) => updateEvent(context, event, request.input)),
    possibleHosts: async (context) => onePage(await possibleHosts(context)),
    pickHost: (request) =>
      changeEvent(request, async (context) => {
        await requirePossibleHost(context, request.input.hostId);
        await changeHost({ ...request, db: context.db }, request.input.hostId);
      }),
    start: (request) => changeEvent(request, startEvent),
    end: (request) => changeEvent(request, endEvent),
    cancel: (request) => changeEvent(request, (context, event) => cancelEvents(context, [event])),
  },
  jobs: [eventTimer],
  subscriptions: [
    moveOpenHousesOnMerge,
    on(listingsEnded, (context, { listingIds }) => cancelComingFor(context, listingIds)),
    // One that is live runs on, since people are in the house.
    on(listingsUnattended, (context, { listingIds }) =>
      cancelComingFor(context, listingIds, { sparesLive: true }),
    ),
    on(agentRejected, (context, { agent }) => handBackEvents(context, [agent.id])),
    on(agentRetired, (context, { agent }) => handBackEvents(context, [agent.id])),
    on(partiesChanged, (context, { left, listingId }) =>
      dismissHosts(context, left, { listingIds: [listingId] }),
    ),
  ],
});
