import { eventConsoleApi } from '@open-house/contract/event-console/endpoints';
import { defineFeature } from '../../http/feature';
import { eventHost } from '../events/access';
import { markVisit, noteSubscriptions } from './notes';
import { pageOfPeople } from './read-people';

export const eventConsole = defineFeature(eventConsoleApi, {
  access: { eventHost },
  handlers: {
    people: (context) => pageOfPeople(context, context.input),
    mark: (context) => markVisit(context, context.params.visitId, context.input),
  },
  subscriptions: noteSubscriptions,
});
