import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import { OFFER_FORM_DAYS, OFFER_FORM_PURPOSE } from '@open-house/contract/offer-links/endpoints';
import type { AccessRequest } from '../../access/rule';
import type { Context } from '../../services';
import { loadOffer, type OfferGrant } from '../offers/access';
import { OFFER_LINK } from '../offers/sender-link';
import { linkHolder, type PrivateLink } from '../private-links/open-link';
import type { SharedLinkPurpose } from '../private-links/purpose';

/** It opens only an empty form, so it is safe to pass on. Each offer then gets a link of its own. */
export const OFFER_FORM_LINK: SharedLinkPurpose = {
  name: OFFER_FORM_PURPOSE,
  title: 'Offer form',
  path: links.offerForm,
  lasts: OFFER_FORM_DAYS * DAY,
  issuerRight: 'manage',
};

export async function asSender<Request extends Context & { link: PrivateLink }>(
  request: Request,
): Promise<Request & OfferGrant> {
  return {
    ...request,
    ...(await loadOffer(request, request.link.subjectId)),
    actor: 'sender',
  };
}

export async function offerLinkHolder(request: AccessRequest): Promise<OfferGrant> {
  const { offer, listing, actor } = await asSender({
    ...request,
    ...(await linkHolder(OFFER_LINK)(request)),
  });
  return { offer, listing, actor };
}
