import type { FileContent } from '@open-house/contract/core/endpoint';
import { formatMoney } from '@open-house/contract/core/money';
import { formatDate, formatTime } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import { formatAddress } from '@open-house/contract/listings/listing';
import {
  cautionsOf,
  formatCost,
  LINES,
  NET_TO_SELLER,
  SMALL_PRINT,
  type SheetLine,
} from '@open-house/contract/net-sheets/net-sheet';
import {
  compareOffers,
  groupOffers,
  highestNet,
  type ComparisonRow,
} from '@open-house/contract/offer-comparisons/comparison';
import { nameOf, type Offer } from '@open-house/contract/offers/offer';
import { isInPlay, OFFER_STATUSES } from '@open-house/contract/offers/status';
import { batchesOf } from '../../jobs/batches';
import { renderPdf, type Pdf } from '../../pdf/pdf';
import { writeTable, type Paragraph, type TableColumn } from '../../pdf/table';
import type { Context } from '../../services';
import { findBrandedAgent } from '../brands/branded-agent';
import type { ListingRow } from '../listings/tables';
import { readOffers } from '../offers/read-offers';

const OFFERS_ACROSS = 4;
const NOTE = { size: 8, color: 'muted' } as const;
const CAUTION = { size: 8, color: 'warning' } as const;
const HEADLINE: ComparisonRow = { label: NET_TO_SELLER, cells: [], differs: false };

const SHEET_COLUMNS: TableColumn<SheetLine>[] = [
  { title: 'Cost', share: 3, cell: ({ name }) => LINES[name] },
  {
    title: 'Working',
    share: 7,
    cell: ({ working, source, caution }) => [
      { text: working },
      { text: source ?? '', ...NOTE },
      { text: caution ?? '', ...CAUTION },
    ],
  },
  { title: 'Amount', share: 2, align: 'right', cell: ({ amount }) => formatCost(amount) },
];

function writeHeading(pdf: Pdf, text: string): void {
  pdf.addSpace(18);
  pdf.makeRoom(260);
  pdf.write(text, { face: 'heading', size: 14 });
}

function writeSideBySide(pdf: Pdf, title: string, offers: Offer[]): void {
  const best = highestNet(offers);
  const rows = [HEADLINE, ...compareOffers(offers)];
  const labels: TableColumn<ComparisonRow> = {
    title: '',
    share: 1,
    cell: ({ label, differs }) => [
      { text: label, face: 'bold' },
      { text: differs ? 'Differs' : '', ...CAUTION },
    ],
  };
  const headlineOf = (offer: Offer): Paragraph[] => [
    { text: formatMoney(offer.netToSeller), face: 'heading', size: 13, color: 'action' },
    { text: dotted(OFFER_STATUSES[offer.status], offer === best && 'Highest net'), ...NOTE },
  ];
  const columnOf = (offer: Offer): TableColumn<ComparisonRow> => ({
    title: nameOf(offer),
    share: 1,
    cell: (row) =>
      row === HEADLINE
        ? headlineOf(offer)
        : [{ text: row.cells[offers.indexOf(offer)] ?? '', color: row.differs ? 'text' : 'muted' }],
  });
  for (const batch of batchesOf(offers, OFFERS_ACROSS)) {
    writeHeading(pdf, title);
    writeTable(pdf, [labels, ...batch.map(columnOf)], rows);
  }
}

export async function printComparison(
  context: Context & { listing: ListingRow },
): Promise<FileContent> {
  const { now, listing } = context;
  const offers = await readOffers(context, listing);
  const agent = await findBrandedAgent(context, listing.agentId);
  const title = `Offers on ${listing.address}`;
  const footer = dotted('For the seller only', formatAddress(listing));
  const asOf = `${formatDate(now, listing.timeZone)} at ${formatTime(now, listing.timeZone)}`;

  const bytes = await renderPdf({ title, footer, color: agent?.color }, (pdf) => {
    pdf.write(title, { face: 'heading', size: 21 });
    pdf.write(dotted(`${countOf(offers.length, 'offer')} as of ${asOf}`, agent?.name), {
      color: 'muted',
    });
    for (const caution of cautionsOf(offers)) pdf.write(caution, CAUTION);
    for (const group of groupOffers(offers)) writeSideBySide(pdf, group.title, group.offers);
    for (const offer of offers.filter(isInPlay)) {
      writeHeading(
        pdf,
        `${nameOf(offer)}: ${formatMoney(offer.price)} leaves ${formatMoney(offer.netToSeller)}`,
      );
      writeTable(pdf, SHEET_COLUMNS, offer.lines);
    }
    pdf.addSpace(12);
    pdf.write(SMALL_PRINT, NOTE);
  });
  return { name: `${title}.pdf`, bytes };
}
