import { NO_BRAND } from '@open-house/contract/brands/brand';
import { HOUR } from '@open-house/contract/core/time';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { runTask } from '../../tasks/run-task';
import { setAgentPhoto } from '../agents/profiles';
import { findBrandedAgent } from '../brands/branded-agent';
import { cardViewer } from './access';
import { cardPage } from './card-page';
import { meetingsByEcard } from './meetings';
import { optInPage } from './opt-in-page';
import { cardPicture, cardVcard } from './tasks';

const DRAWINGS: RateLimit = { name: 'ecard-picture', tries: 600, per: HOUR };

export const ecards = defineFeature(ecardsApi, {
  access: { verifiedAgent, cardViewer },
  handlers: {
    setPhoto: (context) => setAgentPhoto(context, context.caller.id, context.input.photoId ?? null),

    async picture({ card, ...context }) {
      await rateLimit(context, DRAWINGS, context.ip);
      const { color, photoId } = (await findBrandedAgent(context, card.id)) ?? NO_BRAND;
      return runTask(context, cardPicture, { card: { ...card, color, photoId } });
    },

    vcard: ({ card, ...context }) => runTask(context, cardVcard, { card }),
  },
  tasks: [cardPicture, cardVcard],
  pages: definePages(cardPage, optInPage),
  subscriptions: [meetingsByEcard],
});
