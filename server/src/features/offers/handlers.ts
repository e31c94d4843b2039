import { onePage } from '@open-house/contract/core/reply';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { verifiedAgent } from '../../access/roles';
import { idsOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { acceptOffer } from './accept-offer';
import {
  changeOffer,
  loadOfferFile,
  offerAnswerer,
  offerAuthor,
  offerFileKeeper,
  offerReader,
  offersAnswerer,
  offerSellingSide,
  offersReader,
  offerWriter,
  whoSeesOffers,
} from './access';
import { answerOffer, askBestAndFinal, counterOffer, withdrawOffer } from './answers';
import { attachFile, detachFile } from './files';
import { readOffers, readSentOffer, readSentOffers } from './read-offers';
import { senderMessage } from './sender-link';
import { subscriptions } from './subscriptions';
import { reviseOffer, sendOffer } from './take-offer';

export const offers = defineFeature(offersApi, {
  access: {
    verifiedAgent,
    offerWriter,
    offersReader,
    offersAnswerer,
    offerAuthor,
    offerReader,
    offerFileKeeper,
    offerSellingSide,
    offerAnswerer,
  },
  handlers: {
    send: async (context) => readSentOffer(context, await sendOffer(context)),

    list: async (context) => onePage(await readOffers(context, context.listing)),

    async mine(context) {
      const { db, caller, input } = context;
      const { items, nextCursor } = await readPage(
        db.selectFrom('offers').select('id').where('senderId', '=', caller.id),
        { by: 'receivedAt', id: 'id', direction: 'desc', cursor: input.cursor },
      );
      return { items: await readSentOffers(context, idsOf(items)), nextCursor };
    },

    get: (context) => readSentOffer(context, context.offer.id),
    revise: (request) => changeOffer(request, reviseOffer),
    withdraw: (request) => changeOffer(request, withdrawOffer),

    attach: (request) => attachFile(request, request.file),
    download: (context) => loadOfferFile(context, context.params.offerFileId),
    detach: (request) => detachFile(request, request.params.offerFileId),

    overwrite: (request) =>
      changeOffer(request, async (context) => {
        const { db, offer, listing, input } = context;
        const overwrites = { ...offer.overwrites, ...input };
        await db.updateTable('offers').set({ overwrites }).where('id', '=', offer.id).execute();
        await announce(context, 'offers', await whoSeesOffers(context, listing), listing.id);
      }),

    answer: (request) => changeOffer(request, answerOffer),
    counter: (request) => changeOffer(request, counterOffer),
    askBestAndFinal: (request) => atomically(request, askBestAndFinal),
    accept: (request) => changeOffer(request, acceptOffer),
  },
  jobs: [senderMessage],
  subscriptions,
});
