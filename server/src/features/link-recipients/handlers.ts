import { linkRecipientsApi } from '@open-house/contract/link-recipients/endpoints';
import { defineFeature } from '../../http/feature';
import { closingSideAgent } from '../closings/access';
import { listingPreparer } from '../listings/access';
import { readBuyersAgents, readColleagues, readSellers } from './read-recipients';

/** Whom an agent can pick for a private link, in place of typing a name and an address again. */
export const linkRecipients = defineFeature(linkRecipientsApi, {
  access: { listingPreparer, closingSideAgent },
  handlers: {
    async forHome(context) {
      const read = context.input.audience === 'sellers' ? readSellers : readBuyersAgents;
      return { recipients: await read(context) };
    },

    forClosing: async (context) => ({
      recipients: await readColleagues(context, context.input.role),
    }),
  },
});
