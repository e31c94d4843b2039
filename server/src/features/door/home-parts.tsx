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
import { Photo } from '../../pages/parts';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';

export const GALLERY_STYLES = `
.gallery{display:flex;gap:8px;margin:0 -16px;padding:0 16px;overflow-x:auto;scroll-snap-type:x mandatory;scroll-padding:16px;scrollbar-width:thin}
.gallery .photo{flex:1 0 92%;width:92%;scroll-snap-align:start}
@media (min-width:768px){
main:has(.gallery){max-width:1160px;grid-template-columns:3fr 2fr;gap:32px;align-items:start;padding:32px}
.gallery{display:grid;grid-template-columns:1fr 1fr;margin:0;padding:0}
.gallery .photo{width:100%}
.gallery :first-child,.gallery :last-child:nth-child(even){grid-column:span 2}
.gallery+.stack{position:sticky;top:32px}
}
`;

export function Gallery({ photos }: { photos: string[] }): VNode | null {
  if (photos.length === 0) return null;
  return (
    <div class="gallery" role="group" aria-label="Photos" tabindex={0}>
      {photos.map((photoId, index) => (
        <Photo photoId={photoId} label={`Photo ${index + 1} of ${photos.length}`} />
      ))}
    </div>
  );
}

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

export function Credit({ listedBy }: Pick<ListingRow, 'listedBy'>): VNode | null {
  return listedBy && <p class="small muted">{creditTo(listedBy)}</p>;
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
