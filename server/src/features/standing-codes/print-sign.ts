import type { FileContent } from '@open-house/contract/core/endpoint';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { PAGE, renderPdf, type Box } from '../../pdf/pdf';
import { drawQrCode } from '../../pdf/qr-code';
import type { Context } from '../../services';
import { findAgentProfile } from '../agents/profiles';
import { findBrandedAgent } from '../brands/branded-agent';
import { drawLogo, drawSignature, LOGO_PLATE, readLetterhead } from '../brands/letterhead';

const TITLE = 'Open house sign';
const BAND: Box = { x: 0, y: 0, width: PAGE.width, height: 232 };
const QR_CODE: Box = { x: (PAGE.width - 264) / 2, y: 278, width: 264, height: 264 };

/** One US Letter page that names no home and no day. */
export async function printStandingSign(
  context: Context & { agentId: string; url: string },
): Promise<FileContent> {
  const agent = await findBrandedAgent(context, context.agentId);
  const profile = await findAgentProfile(context, context.agentId);
  const letterhead = await readLetterhead(context, agent);
  const bytes = await renderPdf({ title: TITLE, color: letterhead.color }, (pdf) => {
    const centered = { align: 'center', lines: 1 } as const;
    pdf.fill(BAND, 'action');
    drawLogo(pdf, letterhead, (PAGE.width - LOGO_PLATE.width) / 2, 36);
    pdf.write('Welcome', {
      ...centered,
      face: 'heading',
      size: 72,
      color: 'onAction',
      y: letterhead.logo ? 92 : 60,
    });
    pdf.write('Please scan to sign in', { ...centered, size: 18, color: 'onAction' });
    drawQrCode(pdf, context.url, QR_CODE);
    pdf.write("Point your phone's camera at the code. You need no app and no account.", {
      ...centered,
      size: 13,
      y: 582,
    });
    pdf.write('You can stay anonymous.', {
      ...centered,
      face: 'bold',
      size: 13,
      color: 'action',
      y: 604,
    });
    pdf.doc.y = 646;
    pdf.rule();
    if (agent) drawSignature(pdf, letterhead, { role: 'Hosted by', agent, y: 662 });
    pdf.write(agencyNotice(profile?.state ?? ''), { size: 9.5, color: 'muted', y: 716, lines: 3 });
  });
  return { name: `${TITLE}.pdf`, bytes };
}
