import { createHash } from 'node:crypto';
import { REQUIRED, text } from '@open-house/contract/core/fields';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { formatPlace } from '@open-house/contract/listings/listing';
import { outsideAgentFields, revision } from '@open-house/contract/offers/endpoints';
import { RECORD_ONLY } from '@open-house/contract/offers/term-fields';
import { randomToken } from '../../access/codes';
import { rateLimit } from '../../access/rate-limit';
import { validate } from '../../http/read-request';
import { CoverPage } from '../../pages/cover-page';
import { Form, HiddenField, TextField } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { HomeHeading, Notice } from '../../pages/parts';
import { findBrandedAgent } from '../brands/branded-agent';
import { loadListing } from '../listings/load-listing';
import { callNotice } from '../offer-calls/call-notice';
import { changeOffer } from '../offers/access';
import { issueOfferLink, OFFER_LINK } from '../offers/sender-link';
import { OFFERS_SENT, requireTakingOffers, reviseOffer, takeOffer } from '../offers/take-offer';
import { linkPage } from '../private-links/link-page';
import { asSender, OFFER_FORM_LINK } from './access';
import { fromForm, TermFields, toForm } from './term-fields';

const offerByLink = revision.shape({
  agentName: outsideAgentFields.agentName.required(REQUIRED),
  agentFirm: outsideAgentFields.agentFirm,
  sendTo: outsideAgentFields.sendTo.required(REQUIRED),
  ticket: text(50).required(REQUIRED),
});

/** The same form sent twice makes one offer. Its ticket keeps anyone else from sending it again. */
const idOf = (sent: object): string =>
  createHash('sha256').update(JSON.stringify(sent)).digest('hex').slice(0, 32);

export const newOfferPage = linkPage(OFFER_FORM_LINK, {
  async show(context) {
    const listing = await loadListing(context, context.link.subjectId);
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
        <Form submitLabel="Send the offer" defaults={{ ticket: randomToken() }}>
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
  },

  async submit(context, form) {
    const listing = await loadListing(context, context.link.subjectId);
    const sent = validate(offerByLink, fromForm(form, listing));
    const { agentName, agentFirm, sendTo } = sent;
    await rateLimit(context, OFFERS_SENT, context.link.id);
    const offerId = await takeOffer(
      context,
      {
        id: idOf(sent),
        listingId: listing.id,
        road: 'link',
        isInHouse: false,
        agentName,
        agentFirm,
        sendTo,
      },
      sent,
    );
    return issueOfferLink(context, offerId);
  },
});

export const revisionPage = linkPage(OFFER_LINK, {
  subpath: '/revise',

  async show(context) {
    const { offer, listing } = await asSender(context);
    const defaults = {
      ...toForm(offer.counter ?? offer.terms, listing),
      buyerName: offer.buyerName,
    };
    return (
      <Layout title={`Revise your offer on ${listing.address}`}>
        <h1>Revise your offer</h1>
        <HomeHeading home={listing} />
        {offer.counter && <Notice>This starts from the seller's counter.</Notice>}
        <Form submitLabel="Send the revision" defaults={defaults}>
          <TermFields listing={listing} />
        </Form>
      </Layout>
    );
  },

  async submit(context, form) {
    const sender = await asSender(context);
    await changeOffer(
      { ...sender, input: validate(revision, fromForm(form, sender.listing)) },
      reviseOffer,
    );
    return links.offer(context.link.token);
  },
});
