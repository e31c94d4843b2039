import type { FileContent } from '@open-house/contract/core/endpoint';
import { formatMoney } from '@open-house/contract/core/money';
import { formatPhone } from '@open-house/contract/core/phone';
import { light } from '@open-house/contract/core/theme';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { EVENT_TYPES, type Event } from '@open-house/contract/events/event';
import { creditTo, formatPlace, type ListedBy } from '@open-house/contract/listings/listing';
import QRCode from 'qrcode';
import { CONTENT_WIDTH, MARGIN, renderPdf, type Box, type Pdf } from '../../pdf/pdf';
import type { FoundAgent } from '../agents/find-agent';

const PHOTO: Box = { x: MARGIN, y: MARGIN, width: CONTENT_WIDTH, height: 216 };
/** Its quiet zone of 4 modules needs 25 blank points on each side. */
const QR_CODE: Box = { x: MARGIN, y: 394, width: 226, height: 226 };
const PORTRAIT: Box = { x: MARGIN, y: 662, width: 44, height: 44 };

interface Sign {
  event: Event;
  host: FoundAgent | null;
  listedBy: ListedBy | null;
  photo: Uint8Array | undefined;
  portrait: Uint8Array | undefined;
  checkInUrl: string;
  checkInCode: string;
  codePageAddress: string;
}

function drawQrCode({ doc }: Pdf, url: string): void {
  const { size, data } = QRCode.create(url).modules;
  doc
    .save()
    .translate(QR_CODE.x, QR_CODE.y)
    .scale(QR_CODE.width / size);
  for (const [index, isDark] of data.entries()) {
    if (isDark) doc.rect(index % size, Math.floor(index / size), 1, 1);
  }
  doc.fill(light.text).restore();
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

function drawHost(pdf: Pdf, host: FoundAgent, portrait: Uint8Array | undefined): void {
  if (portrait) pdf.photo(portrait, PORTRAIT, PORTRAIT.width / 2);
  const x = portrait ? MARGIN + PORTRAIT.width + 12 : MARGIN;
  pdf.write(`Hosted by ${host.name}`, { face: 'bold', size: 14, x, y: PORTRAIT.y + 3, lines: 1 });
  const details = dotted(formatPhone(host.phone), host.brokerage);
  pdf.write(details, { size: 12, color: 'muted', x, lines: 1 });
}

/** One US Letter page for the door or the kitchen counter. */
export async function drawSign(sign: Sign): Promise<FileContent> {
  const { event, host } = sign;
  const title = `Sign for ${event.listing.address}`;
  const bytes = await renderPdf({ title }, (pdf) => {
    drawHome(pdf, sign);
    drawQrCode(pdf, sign.checkInUrl);
    drawWaysIn(pdf, sign);
    pdf.doc.y = PORTRAIT.y - 16;
    pdf.rule();
    if (host) drawHost(pdf, host, sign.portrait);
    pdf.write(agencyNotice(event.listing.state), { size: 9.5, color: 'muted', y: 716, lines: 3 });
  });
  return { name: `${title}.pdf`, bytes };
}
