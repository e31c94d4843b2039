import { links } from '@open-house/contract/core/links';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { homeFactsOf } from '@open-house/contract/listings/home-facts';
import { COUNTY_APPRAISER, hidesPastTaxes } from '@open-house/contract/listings/past-taxes';
import { priceLinesOf } from '@open-house/contract/price-history/price-history';
import type { VNode } from 'preact';
import type { PageContext } from '../../pages/define-pages';
import { LinkButton, Section } from '../../pages/parts';
import type { GuardedListing } from '../listings/load-listing';
import { callNotice } from '../offer-calls/call-notice';
import { EventTile } from './event-tile';

/** `home` is the listing as a stranger reads it. */
export type ListingContext = PageContext & { listing: GuardedListing; home: ListingDetail };

type ListingSection = (context: ListingContext) => VNode | null | Promise<VNode | null>;

const openHouses: ListingSection = ({ home: { events } }) =>
  events.length === 0 ? null : (
    <Section title="Open houses">
      {events.map((event) => (
        <a class="card" href={links.invitation(event.id)}>
          <EventTile event={event} />
        </a>
      ))}
    </Section>
  );

const about: ListingSection = ({ home: { description } }) =>
  description ? (
    <Section title="About this home">
      <p class="prose">{description}</p>
    </Section>
  ) : null;

const details: ListingSection = ({ home, now }) => (
  <Section title="Details">
    <dl class="features">
      {homeFactsOf(home, now).map(({ label, value }) => (
        <div class="row">
          <dt class="muted">{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  </Section>
);

const appraiser: ListingSection = ({ home }) =>
  hidesPastTaxes(home) ? (
    <Section title={COUNTY_APPRAISER.title}>
      <p class="muted">{COUNTY_APPRAISER.explanation}</p>
      {home.appraisers.map(({ label, url }) => (
        <LinkButton kind="secondary" href={url} label={label} />
      ))}
    </Section>
  ) : null;

const priceHistory: ListingSection = ({ home }) =>
  home.priceHistory.length === 0 ? null : (
    <Section title="Price history">
      <dl class="features prices">
        {priceLinesOf(home).map(({ date, what, price }) => (
          <div class="row">
            <dt>
              {what} <span class="small muted">{date}</span>
            </dt>
            <dd>{price}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );

const source: ListingSection = ({ home: { feedSource } }) =>
  feedSource && (
    <div class="tight">
      <p>{feedSource.credit}</p>
      <p class="small muted">{feedSource.notice}</p>
    </div>
  );

/** What a home's public page shows under its heading, in order. */
export const LISTING_SECTIONS: ListingSection[] = [
  callNotice,
  openHouses,
  about,
  details,
  appraiser,
  priceHistory,
  source,
];
