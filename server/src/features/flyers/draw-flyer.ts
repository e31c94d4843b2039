import type { FileContent } from '@open-house/contract/core/endpoint';
import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted, listOf } from '@open-house/contract/core/words';
import type { Span } from '@open-house/contract/events/span';
import {
  creditTo,
  formatFacts,
  formatPlace,
  LISTING_STATUSES,
  type ListedBy,
} from '@open-house/contract/listings/listing';
import { CONTENT_WIDTH, MARGIN, PAGE, renderPdf, type Box, type Pdf } from '../../pdf/pdf';
import { drawQrCode } from '../../pdf/qr-code';
import type { BrandedAgent } from '../brands/branded-agent';
import { drawLogo, drawSignature, type Letterhead } from '../brands/letterhead';
import type { ListingRow } from '../listings/tables';

export const FLYER_PHOTOS = 4;
const MOST_OPEN_HOUSES = 2;
const COVER_HEIGHT = 320;
const STRIP_HEIGHT = 104;
const BAND_HEIGHT = 84;
const GAP = 8;
const FOOT = 664;
const QR_CODE: Box = { x: PAGE.width - MARGIN - 68, y: FOOT + 14, width: 68, height: 68 };

interface Flyer {
  listing: ListingRow;
  agent: BrandedAgent | null;
  /** Set when the one who hands it out is not the listing's own agent. */
  listedBy: ListedBy | null;
  letterhead: Letterhead;
  photos: Uint8Array[];
  openHouses: Span[];
  url: string;
}

function drawTop(pdf: Pdf, { listing, photos, letterhead }: Flyer): void {
  const [cover, ...others] = photos;
  const hasStrip = others.length > 1;
  const top = cover ? COVER_HEIGHT + (hasStrip ? 0 : STRIP_HEIGHT) : BAND_HEIGHT;
  const page = { x: 0, y: 0, width: PAGE.width };
  pdf.fill({ ...page, height: top + BAND_HEIGHT }, 'action');
  if (cover) pdf.photo(cover, { ...page, height: top });
  drawLogo(pdf, letterhead, MARGIN, 28);

  const big = { face: 'heading', size: 26, color: 'onAction', y: top + 16, lines: 1 } as const;
  const small = { size: 11.5, color: 'onAction', y: top + 52, lines: 1 } as const;
  const left = { width: CONTENT_WIDTH * 0.62 };
  const right = { x: MARGIN + left.width, align: 'right' } as const;
  const isLong = listing.address.length > 22;
  pdf.write(listing.address, { ...big, ...left, ...(isLong && { size: 14, lines: 2 }) });
  pdf.write(formatPlace(listing), { ...small, ...left });
  pdf.write(formatMoney(listing.price), { ...big, ...right });
  pdf.write(formatFacts(listing), { ...small, ...right });

  const y = top + BAND_HEIGHT + 2 * GAP;
  pdf.doc.y = y;
  if (!hasStrip) return;
  const width = (CONTENT_WIDTH + GAP) / others.length - GAP;
  for (const [index, photo] of others.entries())
    pdf.photo(photo, { x: MARGIN + index * (width + GAP), y, width, height: STRIP_HEIGHT }, 6);
  pdf.doc.y = y + STRIP_HEIGHT + 2 * GAP;
}

function drawWords(pdf: Pdf, { listing, openHouses }: Flyer): void {
  const times = openHouses
    .slice(0, MOST_OPEN_HOUSES)
    .map((span) => formatSpan(span, listing.timeZone));
  const news = dotted(
    listing.status === 'under_offer' && LISTING_STATUSES.under_offer,
    times.length > 0 && `Open ${listOf(times)}`,
  );
  if (news) {
    pdf.write(news, { face: 'heading', size: 15, color: 'action', lines: 2 });
    pdf.addSpace(GAP / 2);
  }
  const style = { size: 11 };
  const lines = Math.floor((FOOT - GAP - pdf.doc.y) / pdf.heightOf('A', style));
  pdf.write(listing.description.replace(/\s+/g, ' '), { ...style, lines });
}

function drawFoot(pdf: Pdf, { agent, listedBy, listing, letterhead, url }: Flyer): void {
  pdf.doc.y = FOOT;
  pdf.rule();
  const width = CONTENT_WIDTH - QR_CODE.width - 96;
  if (agent) drawSignature(pdf, letterhead, { role: 'Presented by', agent, y: QR_CODE.y, width });
  const smallPrint = dotted(
    listedBy && creditTo(listedBy),
    listing.mlsNumber && `MLS ${listing.mlsNumber}`,
    'Equal Housing Opportunity',
  );
  pdf.write(smallPrint, { size: 9, color: 'muted', y: QR_CODE.y + 56, width, lines: 2 });
  drawQrCode(pdf, url, QR_CODE);
  const caption = { x: QR_CODE.x - 92, y: QR_CODE.y + 20, width: 80, align: 'right' } as const;
  pdf.write('Scan for photos and showings', { ...caption, color: 'muted', lines: 2 });
}

/** One US Letter page, however much there is to say. */
export async function drawFlyer(flyer: Flyer): Promise<FileContent> {
  const title = `Flyer for ${flyer.listing.address}`;
  const bytes = await renderPdf({ title, color: flyer.letterhead.color }, (pdf) => {
    drawTop(pdf, flyer);
    drawWords(pdf, flyer);
    drawFoot(pdf, flyer);
  });
  return { name: `${title}.pdf`, bytes };
}
