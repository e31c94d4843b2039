import { MAX_DOCUMENT_MEGABYTES } from '@open-house/contract/compliance/document';
import { endpointPath } from '@open-house/contract/core/client';
import { id, yesNo } from '@open-house/contract/core/fields';
import { links } from '@open-house/contract/core/links';
import { offerLinksApi } from '@open-house/contract/offer-links/endpoints';
import { describeHistory, statedTerms, waitingRequest } from '@open-house/contract/offers/describe';
import type { SentOffer } from '@open-house/contract/offers/offer';
import { isOpen, mayRevise, OFFER_STATUSES, toneOf } from '@open-house/contract/offers/status';
import { NO_LETTERS } from '@open-house/contract/offers/term-fields';
import type { VNode } from 'preact';
import { object } from 'yup';
import { validate } from '../../http/read-request';
import { withUpload } from '../../http/read-upload';
import { ActionButton, ActionRefusal, Folded } from '../../pages/action-button';
import { AgentCard } from '../../pages/brand';
import { Layout } from '../../pages/layout';
import { Badge, HomeHeading, LinkButton, Notice, Section } from '../../pages/parts';
import { PdfForm } from '../../pages/pdf-form';
import { findBrandedAgent } from '../brands/branded-agent';
import { callNotice } from '../offer-calls/call-notice';
import { changeOffer } from '../offers/access';
import { withdrawOffer } from '../offers/answers';
import { attachFile, detachFile } from '../offers/files';
import { readSentOffer } from '../offers/read-offers';
import { OFFER_LINK } from '../offers/sender-link';
import { linkPage } from '../private-links/link-page';
import { asSender, offerLinkHolder } from './access';

const STYLES = `
.apart{justify-content:space-between}
.apart a{padding:10px 0}
.apart form{flex:none}
dl.card{grid-template-columns:1fr 1fr}
dd{text-align:right}
`;

const buttons = object({ detach: id, withdraw: yesNo });

function Files({ offer, linkToken }: { offer: SentOffer; linkToken: string }): VNode {
  return (
    <Section title="Signed PDFs">
      {offer.files.map(({ id: offerFileId, name }) => (
        <div class="row apart">
          <a href={endpointPath(offerLinksApi.download, { linkToken, offerFileId })}>{name}</a>
          <ActionButton label="Remove" fields={{ detach: offerFileId }} />
        </div>
      ))}
      <PdfForm kind={offer.files.length > 0 ? 'secondary' : 'primary'}>
        <p class="small muted">{NO_LETTERS}</p>
      </PdfForm>
    </Section>
  );
}

function TermsAndHistory({ offer }: { offer: SentOffer }): VNode {
  return (
    <>
      <Section title="Terms">
        <dl class="card small">
          {statedTerms(offer).map(([label, words]) => (
            <>
              <dt class="muted">{label}</dt>
              <dd>{words}</dd>
            </>
          ))}
        </dl>
      </Section>
      <Section title="History">
        {describeHistory(offer).map(({ title, when, lines }) => (
          <div>
            <b>{title}</b>
            <p class="small muted prose">{[when, ...lines].join('\n')}</p>
          </div>
        ))}
      </Section>
    </>
  );
}

export const offerPage = linkPage(OFFER_LINK, {
  takesFile: true,

  async show(request) {
    const context = await asSender(request);
    const { link, listing } = context;
    const offer = await readSentOffer(context, link.subjectId);
    const agent = await findBrandedAgent(context, listing.agentId);
    const waiting = waitingRequest(offer);
    return (
      <Layout title={`Your offer on ${listing.address}`} color={agent?.color} styles={STYLES}>
        <div class="row apart">
          <h1>Your offer</h1>
          <Badge label={OFFER_STATUSES[offer.status]} tone={toneOf(offer.status)} />
        </div>
        <HomeHeading home={listing} />
        <p class="small muted">
          Keep this page's address to yourself. Whoever has it can change the offer.
        </p>
        <ActionRefusal />
        {offer.status === 'accepted' && (
          <Notice tone="positive" title="What comes next">
            The listing agent can send you a private link to the closing's dates, and an invitation
            for your buyer.
          </Notice>
        )}
        {waiting && (
          <Notice tone="warning" title={waiting.title}>
            {waiting.lines.join('\n')}
          </Notice>
        )}
        {await callNotice(context)}
        <Files offer={offer} linkToken={link.token} />
        <TermsAndHistory offer={offer} />
        {mayRevise(offer) && (
          <LinkButton
            kind="secondary"
            href={`${links.offer(link.token)}/revise`}
            label="Revise the offer"
          />
        )}
        {isOpen(offer) && (
          <Folded label="Withdraw the offer">
            <ActionButton label="Withdraw it" fields={{ withdraw: 'true' }} />
          </Folded>
        )}
        {agent && <AgentCard agent={agent} role="Listing agent" />}
      </Layout>
    );
  },

  async submit(page, form) {
    const context = await asSender(page);
    const { request } = context.response;
    const { detach, withdraw } = validate(buttons, form);
    if (request.isMultipart())
      // An upload can be slow, so the link and the offer are read again after it.
      await withUpload(context, request, MAX_DOCUMENT_MEGABYTES, async (_, file) =>
        attachFile({ ...context, ...(await offerLinkHolder(context)) }, file),
      );
    if (detach) await detachFile(context, detach);
    if (withdraw) await changeOffer(context, withdrawOffer);
    return links.offer(context.link.token);
  },
});
