import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { pricePerSquareFoot, PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import type { PageContext } from '../../pages/define-pages';
import { Section } from '../../pages/parts';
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

const details: ListingSection = ({ home }) => {
  const perFoot = pricePerSquareFoot(home);
  const features = Object.entries({
    Type: PROPERTY_TYPES[home.type],
    Built: home.yearBuilt,
    'Price per sq ft': perFoot && formatMoney(perFoot),
    Waterfront: home.isWaterfront && 'Yes',
    'Homeowners association': home.hasHoa && 'Yes',
    'MLS number': home.mlsNumber,
  }).filter(([, value]) => value);
  return (
    <Section title="Details">
      <dl class="features">
        {features.map(([label, value]) => (
          <div class="row">
            <dt class="muted">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );
};

/** What a home's public page shows under its heading, in order. */
export const LISTING_SECTIONS: ListingSection[] = [callNotice, openHouses, about, details];
