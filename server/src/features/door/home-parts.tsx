import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import {
  creditTo,
  formatFacts,
  formatPlace,
  type ListingBrief,
} from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import type { LinkPreview } from '../../pages/layout';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';

const UNITS: Record<string, string> = { bd: 'bed', ba: 'bath' };

export const ROOMS_STYLES = `
.rooms{display:flex;padding:12px 0;border:solid var(--line);border-width:1px 0;text-align:center}
.rooms>*{flex:1}
.rooms>*+*{border-left:1px solid var(--line)}
.rooms b{display:block}
`;

/** "3 bd · 2 ba · 1,850 sq ft", with each number set large. */
export function Rooms({ home }: { home: Parameters<typeof formatFacts>[0] }): VNode {
  return (
    <div class="rooms">
      {formatFacts(home)
        .split(' · ')
        .map((fact) => {
          const [, figure = fact, unit = ''] = /^([\d,.]+)\s(.*)/.exec(fact) ?? [];
          return (
            <p>
              <b class="title">{figure}</b> <span class="small muted">{UNITS[unit] ?? unit}</span>
            </p>
          );
        })}
    </div>
  );
}

/** A home on a `CoverPage`. */
export function coverOf(home: ListingBrief): {
  photoId: string | null;
  heading: string;
  detail: string;
} {
  return {
    photoId: home.coverPhotoId,
    heading: home.address,
    detail: dotted(formatPlace(home), formatMoney(home.price)),
  };
}

export function Credit({
  listing,
}: {
  listing: Pick<ListingRow, 'listedBy' | 'feedCredit'>;
}): VNode | null {
  const agent = listing.listedBy ?? listing.feedCredit;
  return agent && <p class="small muted">{creditTo(agent)}</p>;
}

/** The preview of a page about a home: its photo, then any lead-in, its price and its rooms. */
export function previewOf(
  { publicUrl }: Context,
  path: string,
  listing: ListingRow,
  leadIn: string | false,
): LinkPreview {
  return {
    url: publicUrl + path,
    description: dotted(leadIn, formatMoney(listing.price), formatFacts(listing)),
    imageUrl: listing.coverPhotoId && publicUrl + links.photo(listing.coverPhotoId, 'large'),
  };
}
