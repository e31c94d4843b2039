import type { Day } from '@open-house/contract/core/days';
import type { Instant } from '@open-house/contract/core/time';
import type { ListedBy, ListingStatus, PropertyType } from '@open-house/contract/listings/listing';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

export type ReasonToHide =
  'agent_rejected' | 'agent_suspended' | 'moderated' | 'twin' | 'not_for_display';

declare module '../../db/database' {
  interface Tables {
    listings: {
      id: Generated<string>;
      /** The lead agent. */
      agentId: string | null;
      teamId: string | null;
      listedBy: ListedBy | null;
      /** For a home that follows the feed, claimed or not. Its phone may be blank. */
      feedCredit: ListedBy | null;
      address: string;
      city: string;
      state: string;
      zip: string | null;
      lat: number | null;
      lng: number | null;
      timeZone: string;
      price: string;
      beds: number | null;
      baths: number | null;
      type: PropertyType;
      photos: Generated<string[]>;
      coverPhotoId: GeneratedAlways<string | null>;
      description: Generated<string>;
      status: ListingStatus;
      hiddenFor: Generated<ReasonToHide[]>;
      /** Another agent's listing of the same home, which search shows instead. */
      twinOf: string | null;
      /** The one test of search and saved searches: active, its agent's own, and not hidden. */
      inSearch: GeneratedAlways<boolean>;
      /** Anyone can open its page: it is or has been published, and neither an admin nor the feed hides it. */
      isPublic: GeneratedAlways<boolean>;
      mlsNumber: string | null;
      squareFeet: number | null;
      yearBuilt: number | null;
      hasHoa: boolean | null;
      hasSeptic: boolean | null;
      hasWell: boolean | null;
      isWaterfront: boolean | null;
      neighborhood: string | null;
      monthlyFees: string | null;
      yearlyTaxes: string | null;
      lotSquareFeet: number | null;
      parkingSpaces: number | null;
      /** A trigger keeps these two, from each write's price and `updatedAt`. */
      formerPrice: GeneratedAlways<string | null>;
      /** Where it is given, it decides `listedAt`. */
      listedOn: Day | null;
      relistedAt: Instant | null;
      listedAt: GeneratedAlways<Instant>;
      createdAt: Instant;
      updatedAt: Instant;
    };
  }
}

export type ListingRow = Selectable<Tables['listings']>;
