import { HOUR } from '@open-house/contract/core/time';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import sharp from 'sharp';
import { verifiedAgent } from '../../access/roles';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { definePages } from '../../pages/define-pages';
import { atomically } from '../../services';
import { holdPhotos } from '../photos/prune';
import { cardViewer } from './access';
import { cardPage } from './card-page';
import { readPortrait } from './portrait';
import { writeVcard } from './write-vcard';

const DRAWINGS: RateLimit = { name: 'ecard-picture', tries: 600, per: HOUR };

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
      await rateLimit(context, DRAWINGS, context.ip);
      const svg = await context.offThread('drawCard', card, await readPortrait(context, card));
      // As a PNG, which every messaging app shows in place.
      return {
        name: `${card.name} eCard.png`,
        bytes: await sharp(Buffer.from(svg)).png().toBuffer(),
      };
    },

    vcard: async ({ card, ...context }) => ({
      name: `${card.name}.vcf`,
      bytes: writeVcard(card, await readPortrait(context, card)),
    }),
  },
  pages: definePages(cardPage),
});
