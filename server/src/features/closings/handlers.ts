import { closingsApi } from '@open-house/contract/closings/endpoints';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { pageOfDueSteps } from './due-steps';

export const closings = defineFeature(closingsApi, {
  access: { verifiedAgent },
  handlers: {
    dueSteps: (context) => pageOfDueSteps(context, context.caller.id, context.input.cursor),
  },
});
