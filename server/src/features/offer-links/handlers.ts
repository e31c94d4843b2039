import { offerLinksApi } from '@open-house/contract/offer-links/endpoints';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { listingAgent, ownHomesOnly } from '../listings/access';
import { loadOfferFile } from '../offers/access';
import { requireTakingOffers } from '../offers/take-offer';
import { shareLink } from '../private-links/issue-link';
import { OFFER_FORM_LINK, offerLinkHolder } from './access';
import { newOfferPage, revisionPage } from './form-pages';
import { offerPage } from './offer-page';

/** Offers from agents who have no account. */
export const offerLinks = defineFeature(offerLinksApi, {
  access: { listingAgent: ownHomesOnly(listingAgent), offerLinkHolder },
  handlers: {
    share(context) {
      const { id, address } = context.listing;
      requireTakingOffers(context.listing);
      const introduction = `Send your buyer's offer on ${address} here:`;
      return shareLink(context, OFFER_FORM_LINK, { subjectId: id, listingId: id, introduction });
    },

    download: (context) => loadOfferFile(context, context.params.offerFileId),
  },
  pages: definePages(newOfferPage, offerPage, revisionPage),
});
