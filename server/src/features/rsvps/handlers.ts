import { refuse } from '@open-house/contract/core/errors';
import type { Event } from '@open-house/contract/events/event';
import { closedRefusal } from '@open-house/contract/events/event-rules';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { BY_REQUEST_ONLY, rsvpRefusal } from '@open-house/contract/rsvps/rsvp-rules';
import { sql } from 'kysely';
import { consumer } from '../../access/roles';
import type { AccessRequest } from '../../access/rule';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { accountDeleted } from '../accounts/domain-events';
import { eventViewer, type EventGrant } from '../events/access';
import { lockEvent } from '../events/change-event';
import { openHousesChanged } from '../events/domain-events';
import { hasRsvpFrom, isComing, pageOfEvents } from '../events/read-events';
import { agentToTell } from '../parties/selling-side';
import { announceRsvp } from './announce-rsvp';
import { forgetRsvps, freePlace, freePlacesLater } from './forget-rsvps';
import { storeRsvp } from './store-rsvp';

async function eventGuest(request: AccessRequest): Promise<EventGrant> {
  const { caller } = consumer(request);
  return { ...(await eventViewer(request)), caller };
}

async function answer(
  context: Context & EventGrant,
  places: Pick<Event, 'capacity' | 'rsvpCount'>,
  isGoing: boolean,
): Promise<void> {
  const { event, caller } = context;
  await storeRsvp(context, { eventId: event.id, buyerId: caller.id, cancelled: !isGoing });
  await announceRsvp(context, event, { places, isGoing, alsoTo: [caller.id] });
  await announce(context, 'clients', [await agentToTell(context, caller.id, event.listingId)]);
}

export const rsvps = defineFeature(rsvpsApi, {
  access: { consumer, eventGuest },
  handlers: {
    mine: (context) =>
      pageOfEvents(context, context.caller, {
        where: sql`${hasRsvpFrom(context.caller.id)} and ${isComing(context.now)}`,
        cursor: context.input.cursor,
      }),

    save: (request) =>
      atomically(request, async (context) => {
        const event = await lockEvent(context);
        if (event.hasRsvp && !event.cancelledAt) return;
        const problem = rsvpRefusal(event, context.now);
        if (problem) refuse(problem);
        await answer(context, event, true);
      }),

    cancel: (request) =>
      atomically(request, async (context) => {
        const event = await lockEvent(context);
        if (!event.hasRsvp) return;
        if (event.type === 'private') refuse(BY_REQUEST_ONLY);
        const closed = closedRefusal(event, context.now);
        if (closed) refuse(closed);
        await answer(context, event, false);
      }),
  },
  jobs: [freePlace],
  subscriptions: [
    on(accountDeleted, (context, { user }) => forgetRsvps(context, user.id)),
    on(openHousesChanged, (context, { listingIds }) => freePlacesLater(context, listingIds)),
  ],
});
