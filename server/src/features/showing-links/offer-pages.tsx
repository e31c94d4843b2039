// From a showing to an offer, for an agent with no account.
import { formatEmailOrPhone } from '@open-house/contract/core/email-or-phone';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import { LinkButton } from '../../pages/parts';
import { loadListing } from '../listings/load-listing';
import { callNotice } from '../offer-calls/call-notice';
import { showOfferForm, submitOfferForm } from '../offer-links/offer-form';
import { linkPage, type LinkPageContext } from '../private-links/link-page';
import { SHOWING_LINK } from '../showings/agent-link';
import { loadRequest, type GuardedRequest } from '../showings/read-requests';

const SUBPATH = '/offer';

/** Anyone can ask for a showing, so only one that the selling side confirmed opens the form. */
const leadsToOffer = ({ kind, status, listing, isWithheld }: GuardedRequest): boolean =>
  kind === 'showing' && status === 'confirmed' && isOnMarket(listing.status) && !isWithheld;

export async function wayToOffer(
  context: LinkPageContext,
  request: GuardedRequest,
): Promise<VNode | null> {
  if (!leadsToOffer(request)) return null;
  const listing = await loadListing(context, request.listingId);
  return (
    <>
      {await callNotice({ ...context, listing })}
      <LinkButton
        kind="secondary"
        href={links.showing(context.link.token) + SUBPATH}
        label="Send an offer"
      />
    </>
  );
}

async function loadShowing(context: LinkPageContext): Promise<GuardedRequest> {
  const request = await loadRequest(context, context.link.subjectId);
  return leadsToOffer(request) ? request : refuse(NOT_FOUND);
}

export const offerFormPage = linkPage(SHOWING_LINK, {
  subpath: SUBPATH,

  async show(context) {
    const { listingId, agent, sendTo } = await loadShowing(context);
    return showOfferForm(context, listingId, {
      agentName: agent?.name ?? undefined,
      agentFirm: agent?.brokerage ?? undefined,
      sendTo: sendTo ? formatEmailOrPhone(sendTo) : undefined,
    });
  },

  submit: async (context, form) =>
    submitOfferForm(context, (await loadShowing(context)).listingId, form),
});
