import { eventsApi } from '@open-house/contract/events/endpoints';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { listingAgent } from '../listings/access';
import { eventViewer } from './access';
import { createEvent } from './create-event';
import { readEvent } from './read-events';

export const events = defineFeature(eventsApi, {
  access: { listingAgent, eventViewer },
  handlers: {
    create: (request) =>
      atomically(request, async (context) => {
        const { id } = await createEvent(context, context.listing, context.input);
        return readEvent(context, id, context.caller);
      }),

    get: (context) => readEvent(context, context.event.id, context.caller),
  },
});
