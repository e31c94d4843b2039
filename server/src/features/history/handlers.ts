import { historyApi } from '@open-house/contract/history/endpoints';
import { consumer } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { OWN_VIEW } from '../visits/activity-view';
import { readHistory } from './read-history';

export const history = defineFeature(historyApi, {
  access: { consumer },
  handlers: {
    mine: (context) => readHistory(context, [context.caller.id], OWN_VIEW, context.input),
  },
});
