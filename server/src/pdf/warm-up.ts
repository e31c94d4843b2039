import { FACES } from './fonts';
import { renderPdf } from './pdf';

const SAMPLE = 'The quick brown fox jumps over the lazy dog at the office: $1,234,567,890.';

/** A thread's first PDF reads the fonts, which nobody should have to wait for. */
export async function warmUpPdf(): Promise<void> {
  await renderPdf({ title: 'Sample' }, (pdf) => {
    for (const face of FACES) pdf.write(SAMPLE, { face });
  });
}
