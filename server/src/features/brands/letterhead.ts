// A brand in a PDF.
import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import { CONTENT_WIDTH, MARGIN, type Pdf } from '../../pdf/pdf';
import type { Context } from '../../services';
import { readPhoto } from '../photos/read-photo';
import type { BrandedAgent } from './branded-agent';

const PORTRAIT = 44;
export const LOGO_PLATE = { width: 132, height: 48 };
const PLATE_PADDING = 6;

export interface Letterhead {
  color?: string | null;
  logo?: Uint8Array;
  portrait?: Uint8Array;
}

/** A stand-in's own portrait goes with the lead agent's brand. */
export async function readLetterhead(
  context: Context,
  brand: Pick<BrandedAgent, 'color' | 'logoId' | 'photoId'> | null,
  person = brand,
): Promise<Letterhead> {
  return {
    color: brand?.color,
    logo: await readPhoto(context, brand?.logoId ?? null, 'small'),
    portrait: await readPhoto(context, person?.photoId ?? null, 'small'),
  };
}

/** On a white plate, so that it reads over a photo or a color. */
export function drawLogo(pdf: Pdf, { logo }: Letterhead, x: number, y: number): void {
  if (!logo) return;
  pdf.fill({ x, y, ...LOGO_PLATE }, 'surface', 8);
  pdf.doc.image(Buffer.from(logo), x + PLATE_PADDING, y + PLATE_PADDING, {
    fit: [LOGO_PLATE.width - 2 * PLATE_PADDING, LOGO_PLATE.height - 2 * PLATE_PADDING],
    align: 'center',
    valign: 'center',
  });
}

interface Signature {
  /** Such as "Hosted by". */
  role: string;
  agent: BrandedAgent;
  y: number;
  width?: number;
}

export function drawSignature(
  pdf: Pdf,
  { portrait }: Letterhead,
  { role, agent, y, width = CONTENT_WIDTH }: Signature,
): void {
  if (portrait)
    pdf.photo(portrait, { x: MARGIN, y, width: PORTRAIT, height: PORTRAIT }, PORTRAIT / 2);
  const indent = portrait ? PORTRAIT + 12 : 0;
  const line = { x: MARGIN + indent, width: width - indent, lines: 1 };
  pdf.write(`${role} ${agent.name}`, { ...line, face: 'bold', size: 14, y: y + 3 });
  pdf.write(dotted(formatPhone(agent.phone), agent.brokerage), {
    ...line,
    size: 12,
    color: 'muted',
  });
}
