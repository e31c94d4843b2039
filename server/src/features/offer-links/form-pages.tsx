import { links } from '@open-house/contract/core/links';
import { revision } from '@open-house/contract/offers/endpoints';
import { validate } from '../../http/read-request';
import { Form } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { HomeHeading, Notice } from '../../pages/parts';
import { changeOffer } from '../offers/access';
import { OFFER_LINK } from '../offers/sender-link';
import { reviseOffer } from '../offers/take-offer';
import { linkPage } from '../private-links/link-page';
import { asSender, OFFER_FORM_LINK } from './access';
import { showOfferForm, submitOfferForm } from './offer-form';
import { fromForm, TermFields, toForm } from './term-fields';

export const newOfferPage = linkPage(OFFER_FORM_LINK, {
  show(context) {
    const { subjectId, recipient } = context.link;
    return showOfferForm(context, subjectId, { agentName: recipient ?? undefined });
  },

  submit: (context, form) => submitOfferForm(context, context.link.subjectId, form),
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
