import type { FileContent } from '@open-house/contract/core/endpoint';
import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { EVENT_TYPES, type Event } from '@open-house/contract/events/event';
import { creditTo, formatPlace, type ListedBy } from '@open-house/contract/listings/listing';
import { CONTENT_WIDTH, MARGIN, renderPdf, type Box, type Pdf } from '../../pdf/pdf';
import { drawQrCode } from '../../pdf/qr-code';
import type { BrandedAgent } from '../brands/branded-agent';
import { drawLogo, drawSignature, type Letterhead } from '../brands/letterhead';

const PHOTO: Box = { x: MARGIN, y: MARGIN, width: CONTENT_WIDTH, height: 216 };
const QR_CODE: Box = { x: MARGIN, y: 394, width: 226, height: 226 };
const HOST_TOP = 662;

interface Sign {
  event: Event;
  host: BrandedAgent | null;
  listedBy: ListedBy | null;
  photo: Uint8Array | undefined;
  letterhead: Letterhead;
  checkInUrl: string;
  checkInCode: string;
  codePageAddress: string;
}

function drawHome(pdf: Pdf, { event, photo, listedBy }: Sign): void {
  const { listing } = event;
  pdf.fill(PHOTO, 'actionSoft', 14);
  if (photo) pdf.photo(photo, PHOTO, 14);
  else
    pdf.write('Welcome', { face: 'heading', size: 72, color: 'action', align: 'center', y: 108 });

  const when = dotted(EVENT_TYPES[event.type], formatSpan(event, listing.timeZone));
  pdf.write(when, { face: 'bold', size: 13, color: 'action', y: listedBy ? 272 : 282, lines: 1 });
  const size = listing.address.length > 26 ? 21 : 34;
  pdf.write(listing.address, { face: 'heading', size, lines: size > 21 || listedBy ? 1 : 2 });
  const where = dotted(formatPlace(listing), formatMoney(listing.price));
  pdf.write(where, { size: listedBy ? 11 : 14, color: 'muted', lines: 1 });
  if (listedBy) pdf.write(creditTo(listedBy), { size: 11, color: 'muted', lines: 1 });
}

function drawWaysIn(pdf: Pdf, { checkInCode, codePageAddress }: Sign): void {
  const x = QR_CODE.x + QR_CODE.width + 32;
  pdf.write('Scan to sign in', { face: 'heading', size: 30, x, y: QR_CODE.y - 6 });
  pdf.addSpace(6);
  pdf.write("Point your phone's camera at the code. You need no app and no account.", {
    size: 13,
    x,
  });
  pdf.addSpace(6);
  pdf.write('You can stay anonymous.', { face: 'bold', size: 13, color: 'action', x });

  const box = {
    x,
    y: QR_CODE.y + QR_CODE.height - 60,
    width: MARGIN + CONTENT_WIDTH - x,
    height: 60,
  };
  const hint = `Or type this code in the Open House app, or at ${codePageAddress}`;
  pdf.write(hint, { size: 10.5, color: 'muted', x, y: box.y - 38, lines: 2 });
  pdf.fill(box, 'actionSoft', 10);
  const code = { face: 'bold', size: 32, color: 'action', align: 'center' } as const;
  pdf.write(checkInCode, { ...code, x, y: box.y + 8 });
}

/** One US Letter page for the door or the kitchen counter. */
export async function drawSign(sign: Sign): Promise<FileContent> {
  const { event, host, letterhead } = sign;
  const title = `Sign for ${event.listing.address}`;
  const bytes = await renderPdf({ title, color: letterhead.color }, (pdf) => {
    drawHome(pdf, sign);
    drawLogo(pdf, letterhead, PHOTO.x + 12, PHOTO.y + 12);
    drawQrCode(pdf, sign.checkInUrl, QR_CODE);
    drawWaysIn(pdf, sign);
    pdf.doc.y = HOST_TOP - 16;
    pdf.rule();
    if (host) drawSignature(pdf, letterhead, { role: 'Hosted by', agent: host, y: HOST_TOP });
    pdf.write(agencyNotice(event.listing.state), { size: 9.5, color: 'muted', y: 716, lines: 3 });
  });
  return { name: `${title}.pdf`, bytes };
}
