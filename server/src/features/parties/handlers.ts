import { on } from '../../domain-events';
import { defineFeatureWithoutApi } from '../../http/feature';
import { accountDeleted } from '../accounts/domain-events';
import { announceDeparture, recordTeammates } from './listing-parties';

export const parties = defineFeatureWithoutApi({
  subscriptions: [
    on(accountDeleted, (context, { user }) => announceDeparture(context, user.id)),
    on(accountDeleted, (context, { user }) => recordTeammates(context, user.id)),
  ],
});
