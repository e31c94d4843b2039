import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { accountDeleted } from '../accounts/domain-events';
import { announceDeparture, recordTeammates } from './listing-parties';

export const parties = defineFeature(
  {},
  {
    access: {},
    handlers: {},
    subscriptions: [
      on(accountDeleted, (context, { user }) => announceDeparture(context, user.id)),
      on(accountDeleted, (context, { user }) => recordTeammates(context, user.id)),
    ],
  },
);
