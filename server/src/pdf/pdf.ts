import { buffer } from 'node:stream/consumers';
import { light, type Palette } from '@open-house/contract/core/theme';
import PDFDocument from 'pdfkit';
import { typeset, type Face } from './fonts';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792 };
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;
const BOTTOM_MARGIN = 60;

export type Color = keyof Palette;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextStyle {
  face?: Face;
  size?: number;
  color?: Color;
  align?: 'left' | 'center' | 'right';
  /** Without a place, text spans the margins, under what was last written. */
  x?: number;
  y?: number;
  width?: number;
  /** Ends in an ellipsis after this many. */
  lines?: number;
}

interface PdfOptions {
  title: string;
  /** Printed at the foot of every page, with the page's number. */
  footer?: string;
}

/** A document in the app's look. Text goes through `write`; `doc` draws all else. */
export class Pdf {
  readonly doc: PDFKit.PDFDocument;
  private restoreStyle = (): void => {};

  constructor({ title, footer }: PdfOptions) {
    this.doc = new PDFDocument({
      size: [PAGE.width, PAGE.height],
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
      autoFirstPage: false,
      lang: 'en-US',
      displayTitle: true,
      info: { Title: title, Creator: 'Open House' },
    });
    let pageNumber = 0;
    if (footer) this.doc.on('pageAdded', () => this.writeFooter(footer, (pageNumber += 1)));
    this.doc.addPage();
  }

  /** Leaves `doc.y` under the text. */
  write(text: string, style: TextStyle = {}): void {
    const [printable, options] = this.prepare(text, style);
    this.doc.fillColor(light[style.color ?? 'text']);
    this.restoreStyle = () => {
      this.prepare(text, style);
      this.doc.fillColor(light[style.color ?? 'text']);
    };
    this.doc.text(printable, style.x ?? MARGIN, style.y ?? this.doc.y, options);
  }

  heightOf(text: string, style: TextStyle = {}): number {
    const [printable, options] = this.prepare(text, style);
    const tallest = (style.lines ?? Infinity) * this.doc.currentLineHeight(true);
    return Math.min(tallest, this.doc.heightOfString(printable, options));
  }

  addSpace(height: number): void {
    this.doc.y += height;
  }

  /** Starts a new page unless this much fits, and says whether it did. */
  makeRoom(height: number): boolean {
    const isFull = this.doc.y + height > PAGE.height - BOTTOM_MARGIN && this.doc.y > MARGIN;
    if (isFull) this.doc.addPage();
    return isFull;
  }

  fill({ x, y, width, height }: Box, color: Color, radius = 0): void {
    this.doc.roundedRect(x, y, width, height, Math.min(radius, width / 2, height / 2));
    this.doc.fill(light[color]);
  }

  /** A hairline across the margins, under what was last written. */
  rule(): void {
    this.fill({ x: MARGIN, y: this.doc.y, width: CONTENT_WIDTH, height: 0.6 }, 'line');
  }

  /** Crops a JPEG to cover the box. */
  photo(jpeg: Uint8Array, { x, y, width, height }: Box, radius = 0): void {
    this.doc.save().roundedRect(x, y, width, height, radius).clip();
    this.doc.image(Buffer.from(jpeg), x, y, {
      cover: [width, height],
      align: 'center',
      valign: 'center',
    });
    this.doc.restore();
  }

  private prepare(text: string, style: TextStyle): [string, PDFKit.Mixins.TextOptions] {
    const { face = 'regular', size = 10, align, x = MARGIN, lines } = style;
    const { width = PAGE.width - MARGIN - x } = style;
    const set = typeset(text, face);
    // pdfkit takes an open font, which its types do not know yet.
    const lineHeight = this.doc.font(set.font as unknown as Buffer, size).currentLineHeight(true);
    // Half a line more, so that rounding never drops the last one.
    const clamp = lines && { height: (lines + 0.5) * lineHeight, ellipsis: true };
    return [set.text, { width, align, ...clamp }];
  }

  /** A page can begin in the middle of a paragraph, which must then go on as it was. */
  private writeFooter(footer: string, pageNumber: number): void {
    const { restoreStyle } = this;
    const { x, y } = this.doc;
    const style = { y: PAGE.height - 40, size: 8, color: 'muted', lines: 1 } as const;
    this.write(footer, { ...style, width: CONTENT_WIDTH - 60 });
    this.write(`Page ${pageNumber}`, { ...style, align: 'right' });
    Object.assign(this.doc, { x, y });
    this.restoreStyle = restoreStyle;
    restoreStyle();
  }
}

export function renderPdf(options: PdfOptions, draw: (pdf: Pdf) => void): Promise<Uint8Array> {
  const pdf = new Pdf(options);
  const bytes = buffer(pdf.doc);
  draw(pdf);
  pdf.doc.end();
  return bytes;
}
