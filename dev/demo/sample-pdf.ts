import { formatAddress, type ListingBrief } from '@open-house/contract/listings/listing';
import { renderPdf } from '../../server/src/pdf/pdf';

export async function samplePdf(title: string, listing: ListingBrief): Promise<File> {
  const bytes = await renderPdf({ title }, (pdf) => {
    pdf.write(title, { face: 'heading', size: 21 });
    pdf.write(formatAddress(listing), { color: 'muted' });
    pdf.addSpace(16);
    pdf.write('A sample for the demo. An agent would attach the real form here.');
  });
  return new File([new Uint8Array(bytes)], `${title}.pdf`);
}
