import { createHash } from 'node:crypto';
import { REQUIRED, text } from '@open-house/contract/core/fields';
import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { formatPlace } from '@open-house/contract/listings/listing';
import { outsideAgentFields, revision } from '@open-house/contract/offers/endpoints';
import { RECORD_ONLY } from '@open-house/contract/offers/term-fields';
import type { VNode } from 'preact';
import { randomToken } from '../../access/codes';
import { rateLimit } from '../../access/rate-limit';
import { validate } from '../../http/read-request';
import { CoverPage } from '../../pages/cover-page';
import { Form, HiddenField, TextField, type FormValues } from '../../pages/form';
import { findBrandedAgent } from '../brands/branded-agent';
import { loadListing } from '../listings/load-listing';
import { callNotice } from '../offer-calls/call-notice';
import { issueOfferLink } from '../offers/sender-link';
import { OFFERS_SENT, requireTakingOffers, takeOffer } from '../offers/take-offer';
import type { LinkPageContext } from '../private-links/link-page';
import { fromForm, TermFields } from './term-fields';

const offerByLink = revision.shape({
  agentName: outsideAgentFields.agentName.required(REQUIRED),
  agentFirm: outsideAgentFields.agentFirm,
  sendTo: outsideAgentFields.sendTo.required(REQUIRED),
  ticket: text(50).required(REQUIRED),
});

/** The same form sent twice makes one offer. Its ticket keeps anyone else from sending it again. */
const idOf = (sent: object): string =>
  createHash('sha256').update(JSON.stringify(sent)).digest('hex').slice(0, 32);

/** `known` fills in what the link already says of its holder. */
export async function showOfferForm(
  context: LinkPageContext,
  listingId: string,
  known: FormValues,
): Promise<VNode> {
  const listing = await loadListing(context, listingId);
  requireTakingOffers(listing);
  return (
    <CoverPage
      title={`Offer on ${listing.address}`}
      eyebrow="Send an offer"
      heading={listing.address}
      detail={dotted(formatPlace(listing), formatMoney(listing.price))}
      photoId={listing.coverPhotoId}
      brand={await findBrandedAgent(context, listing.agentId)}
    >
      {await callNotice({ ...context, listing })}
      <p class="muted">{RECORD_ONLY} You attach them on the next page.</p>
      <Form submitLabel="Send the offer" defaults={{ ...known, ticket: randomToken() }}>
        <HiddenField name="ticket" />
        <TextField name="agentName" kind="name" label="Your name" />
        <TextField name="agentFirm" kind="words" label="Your firm" />
        <TextField
          name="sendTo"
          kind="email"
          label="Your email or mobile number"
          hint="News of this offer and your private link to it go here."
        />
        <TermFields listing={listing} />
      </Form>
    </CoverPage>
  );
}

/** Gives the address of the offer's own page. */
export async function submitOfferForm(
  context: LinkPageContext,
  listingId: string,
  form: FormValues,
): Promise<string> {
  const sent = validate(offerByLink, fromForm(form, await loadListing(context, listingId)));
  const { agentName, agentFirm, sendTo } = sent;
  await rateLimit(context, OFFERS_SENT, context.link.id);
  const offerId = await takeOffer(
    context,
    { id: idOf(sent), listingId, road: 'link', isInHouse: false, agentName, agentFirm, sendTo },
    sent,
  );
  return issueOfferLink(context, offerId);
}
