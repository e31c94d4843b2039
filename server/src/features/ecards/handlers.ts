import { HOUR } from '@open-house/contract/core/time';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { verifiedAgent } from '../../access/roles';
import { spendTry, type TryLimit } from '../../access/tries';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { definePages } from '../../pages/define-pages';
import { atomically } from '../../services';
import { holdPhotos } from '../photos/prune';
import { cardViewer } from './access';
import { cardPage } from './card-page';
import { drawCard } from './draw-card';
import { readPortrait } from './portrait';
import { writeVcard } from './write-vcard';

const DRAWINGS: TryLimit = { name: 'ecard-picture', tries: 600, per: HOUR };

export const ecards = defineFeature(ecardsApi, {
  access: { verifiedAgent, cardViewer },
  handlers: {
    setPhoto: (request) =>
      atomically(request, async (context) => {
        const { db, caller, input } = context;
        if (input.photoId) await holdPhotos(context, 'photoId', [input.photoId]);
        await db.updateTable('agentProfiles').set(input).where('userId', '=', caller.id).execute();
        await announce(context, 'accounts', [caller.id]);
      }),

    async picture({ card, ...context }) {
      await spendTry(context, DRAWINGS, context.ip);
      return {
        name: `${card.name} eCard.png`,
        bytes: await drawCard(card, await readPortrait(context, card)),
      };
    },

    vcard: async ({ card, ...context }) => ({
      name: `${card.name}.vcf`,
      bytes: writeVcard(card, await readPortrait(context, card)),
    }),
  },
  pages: definePages(cardPage),
});
