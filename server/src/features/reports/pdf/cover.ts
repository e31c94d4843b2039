import { formatMoney } from '@open-house/contract/core/money';
import { formatPhone } from '@open-house/contract/core/phone';
import { countOf, dotted } from '@open-house/contract/core/words';
import { creditTo, formatPlace } from '@open-house/contract/listings/listing';
import {
  describeLeftOut,
  describeOthers,
  describePreapproved,
  describeRatings,
  formatCount,
} from '@open-house/contract/reports/describe';
import { formatPeriod, type ReportContent } from '@open-house/contract/reports/report';
import { CONTENT_WIDTH, MARGIN, PAGE, type Pdf } from '../../../pdf/pdf';
import { drawLogo, type Letterhead } from '../../brands/letterhead';
import { drawFacts } from './parts';

const PHOTO_HEIGHT = 340;
const PORTRAIT = 44;
const BAND_PADDING = 22;
const LONG_ADDRESS = 40;

export interface CoverPhotos extends Letterhead {
  home?: Uint8Array;
}

function drawTitle(pdf: Pdf, report: ReportContent, photo?: Uint8Array): void {
  const { listing } = report;
  const address = {
    face: 'heading',
    size: listing.address.length > LONG_ADDRESS ? 21 : 27,
    color: 'onAction',
    lines: 3,
  } as const;
  const y = photo ? PHOTO_HEIGHT + BAND_PADDING : 72;
  const bottom = y + pdf.heightOf(listing.address, address) + 33 + BAND_PADDING;
  const page = { x: 0, y: 0, width: PAGE.width };
  pdf.fill({ ...page, height: bottom }, 'action');
  if (photo) pdf.photo(photo, { ...page, height: PHOTO_HEIGHT });

  const quiet = { color: 'actionSoft', lines: 1 } as const;
  pdf.write(dotted('Seller report', formatPeriod(report)), { ...quiet, y, face: 'bold' });
  pdf.addSpace(3);
  pdf.write(listing.address, address);
  const price = `Listed at ${formatMoney(listing.price)}`;
  pdf.write(dotted(formatPlace(listing), price), { ...quiet, size: 11 });
  pdf.doc.y = bottom;
}

function drawAgent(pdf: Pdf, { agent }: ReportContent, portrait?: Uint8Array): void {
  if (!agent) return;
  const y = pdf.doc.y + 24;
  const indent = portrait ? PORTRAIT + 12 : 0;
  if (portrait)
    pdf.photo(portrait, { x: MARGIN, y, width: PORTRAIT, height: PORTRAIT }, PORTRAIT / 2);

  const left = { x: MARGIN + indent, width: CONTENT_WIDTH * 0.66 - indent, lines: 3 };
  pdf.write('Prepared by', { ...left, y, size: 8, color: 'muted' });
  pdf.write(agent.name, { ...left, face: 'heading', size: 15 });
  pdf.write(agent.brokerage ?? '', { ...left, face: 'bold', color: 'action' });
  const underName = pdf.doc.y;

  const right = { x: left.x + left.width + 8, align: 'right', color: 'muted', lines: 2 } as const;
  pdf.write(agent.phone ? formatPhone(agent.phone) : '', { ...right, y: y + 15 });
  pdf.write(agent.email ?? '', right);
  pdf.doc.y = Math.max(y + PORTRAIT, underName, pdf.doc.y) + 14;
  pdf.rule();
}

export function drawCover(pdf: Pdf, report: ReportContent, photos: CoverPhotos): void {
  const { summary, note, listedBy } = report;
  drawTitle(pdf, report, photos.home);
  drawLogo(pdf, photos, MARGIN, photos.home ? 28 : 16);
  if (listedBy) {
    pdf.addSpace(12);
    pdf.write(creditTo(listedBy), { color: 'muted', lines: 2 });
  }
  pdf.addSpace(24);
  const reach = dotted(
    describeLeftOut(summary),
    countOf(summary.rsvps, 'RSVP'),
    countOf(summary.favorites, 'favorite'),
  );
  drawFacts(pdf, [
    { label: 'Visits', value: formatCount(summary.visits), detail: reach },
    ...describeRatings(summary),
    describePreapproved(summary),
  ]);
  const others = describeOthers(summary);
  if (others) pdf.write(others, { color: 'muted', y: pdf.doc.y + 8 });
  drawAgent(pdf, report, photos.portrait);
  if (!note) return;
  pdf.addSpace(12);
  pdf.write(note, { size: 10.5 });
}
