import { HOUR } from '@open-house/contract/core/time';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import sharp from 'sharp';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { setAgentPhoto } from '../agents/profiles';
import { cardViewer } from './access';
import { cardPage } from './card-page';
import { readPortrait } from './portrait';
import { writeVcard } from './write-vcard';

const DRAWINGS: RateLimit = { name: 'ecard-picture', tries: 600, per: HOUR };

export const ecards = defineFeature(ecardsApi, {
  access: { verifiedAgent, cardViewer },
  handlers: {
    setPhoto: (context) => setAgentPhoto(context, context.caller.id, context.input.photoId ?? null),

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
