import { FACES } from './fonts';
import { renderPdf } from './pdf';

const SAMPLE = 'The quick brown fox jumps over the lazy dog at the office: $1,234,567,890.';

/** A process's first PDF reads the fonts, which would stall every request. Call it before listening. */
export async function warmUpPdf(): Promise<void> {
  await renderPdf({ title: 'Sample' }, (pdf) => {
    for (const face of FACES) pdf.write(SAMPLE, { face });
  });
}
