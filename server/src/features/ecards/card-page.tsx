import { endpointPath } from '@open-house/contract/core/client';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatPhone } from '@open-house/contract/core/phone';
import { pageInput, type Page } from '@open-house/contract/core/reply';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { leadConsentWording, leadInput } from '@open-house/contract/ecards/lead';
import {
  formatAddress,
  formatFacts,
  LISTING_STATUSES,
  type ListingCard,
} from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import { readPage } from '../../db/paging';
import { validate } from '../../http/read-request';
import { BrandLogo } from '../../pages/brand';
import type { PageRoute } from '../../pages/define-pages';
import { CheckboxField, Form, TextField } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { Avatar, Badge, LinkButton, Notice, Photo } from '../../pages/parts';
import { findBrandedAgent, type BrandedAgent } from '../brands/branded-agent';
import { selectCards } from '../listings/card';
import { cardViewer, type Ecard } from './access';
import { takeLead } from './take-lead';

const STYLES = `
header.card{justify-items:center;padding-top:32px;text-align:center;background:linear-gradient(var(--brand) 96px,var(--surface) 0)}
header .avatar{box-shadow:0 0 0 4px var(--surface)}
header .row{width:100%}
a.card.home{display:grid;place-content:start normal;gap:4px;padding:12px}
a.card.home::after{display:none}
section{margin-top:12px}
a.home .photo{margin-bottom:4px;aspect-ratio:2}
.homes{grid-template-columns:repeat(auto-fill,minmax(min(100%,250px),1fr))}
.pinned{position:static}
@media (min-width:900px){
main{max-width:1080px;grid-template-columns:340px 1fr;align-items:start;gap:32px;padding-top:32px}
section:first-child{margin-top:0}
}
@media (min-width:900px) and (min-height:700px){.agent{position:sticky;top:32px}}
`;

const LONG_NAME = 28;

function Face({ card, brand }: { card: Ecard; brand: BrandedAgent | null }): VNode {
  const { name, brokerage, phone, agentCode } = card;
  return (
    <header class="card">
      <Avatar name={name} photoId={brand?.photoId} size={128} />
      <div class="tight">
        <h1 class={name.length > LONG_NAME ? 'title' : undefined}>{name}</h1>
        <p class="muted">{brokerage}</p>
        <b>{formatPhone(phone)}</b>
      </div>
      {brand && <BrandLogo {...brand} />}
      <LinkButton href={endpointPath(ecardsApi.vcard, { agentCode })} label="Save contact" />
      <div class="row">
        <LinkButton kind="secondary" href={`tel:${phone}`} label="Call" />
        <LinkButton kind="secondary" href="#write" label="Message" />
      </div>
    </header>
  );
}

function Homes({ items, nextCursor }: Page<ListingCard>): VNode | null {
  if (items.length === 0) return null;
  return (
    <section id="listings" class="stack">
      <h2>My listings</h2>
      <div class="stack homes">
        {items.map((home) => (
          <a class="card home" href={links.sharedListing(home.id)}>
            <Photo photoId={home.coverPhotoId} shape="banner" />
            <div class="row">
              <span class="title">{formatMoney(home.price)}</span>
              {home.status !== 'active' && (
                <Badge tone="warning" label={LISTING_STATUSES[home.status]} />
              )}
            </div>
            <b class="small">{formatFacts(home)}</b>
            <p class="small muted">{formatAddress(home)}</p>
            {home.nextOpenHouse && (
              <p>
                <Badge
                  tone="positive"
                  label={`Open ${formatSpan(home.nextOpenHouse, home.timeZone)}`}
                />
              </p>
            )}
          </a>
        ))}
      </div>
      {nextCursor && (
        <LinkButton
          kind="secondary"
          href={`?cursor=${nextCursor}#listings`}
          label="More listings"
        />
      )}
    </section>
  );
}

function LeadForm({ agentName }: { agentName: string }): VNode {
  return (
    <section id="write" class="stack">
      <h2>Get in touch</h2>
      <Form submitLabel="Send">
        <TextField name="name" kind="name" label="Your name" />
        <TextField name="phone" kind="phone" label="Phone" />
        <TextField name="email" kind="email" label="Email" hint="A phone or an email is enough." />
        <TextField name="message" kind="paragraph" label="Message (optional)" />
        <div class="small">
          <CheckboxField name="textConsent" label={leadConsentWording(agentName)} />
        </div>
      </Form>
    </section>
  );
}

export const cardPage: PageRoute = {
  path: links.ecard(':agentCode'),

  async show(context) {
    const { publicUrl, query, form } = context;
    const { card } = await cardViewer(context);
    const { name, brokerage, phone, photoId, agentCode, url } = card;
    const homes = await readPage(
      selectCards(context)
        .where('agentId', '=', card.id)
        .where('listedBy', 'is', null)
        .where('isPublic', '=', true)
        .where('status', 'in', ['active', 'under_offer']),
      {
        by: 'createdAt',
        id: 'id',
        direction: 'desc',
        size: 6,
        cursor: validate(pageInput, { cursor: query.cursor }).cursor,
      },
    );
    const brand = await findBrandedAgent(context, card.id);
    const preview = {
      url,
      description: dotted(brokerage, formatPhone(phone)),
      imageUrl: photoId && publicUrl + links.photo(photoId, 'small'),
    };
    return (
      <Layout title={name} preview={preview} styles={STYLES} color={brand?.color}>
        <div class="stack agent">
          {'sent' in query && !form && (
            <Notice tone="positive" title="Thank you">
              {name} has your details and will be in touch.
            </Notice>
          )}
          <Face card={card} brand={brand} />
          <a class="card" href={`/link-agent?code=${agentCode}`}>
            <div>
              <b>Link me as your agent</b>
              <p class="small muted">My agent code is {agentCode}</p>
            </div>
          </a>
        </div>
        <div class="stack">
          <Homes {...homes} />
          <LeadForm agentName={name} />
          <LinkButton kind="quiet" href={links.optIn(agentCode)} label="Undo an opt-out" />
        </div>
      </Layout>
    );
  },

  async submit(context, form) {
    const { card } = await cardViewer(context);
    await takeLead(context, card, validate(leadInput, form));
    // With no fragment of its own, the browser would keep #write and scroll past the thanks.
    return `${links.ecard(card.agentCode)}?sent#top`;
  },
};
