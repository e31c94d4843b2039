import { flyersApi } from '@open-house/contract/flyers/endpoints';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { listingParty } from '../listings/access';
import { actingPartOf } from '../parties/parties';
import { flyer } from './tasks';

export const flyers = defineFeature(flyersApi, {
  access: { listingParty },
  handlers: {
    print(context) {
      const { listing, caller } = context;
      // Whoever may host hands it out under their own name.
      const agentId = actingPartOf(listing, caller, 'host') ? caller.id : listing.agentId;
      return runTask(context, flyer, { listing, agentId });
    },
  },
  tasks: [flyer],
});
