import { buffer } from 'node:stream/consumers';
import { brandPalette } from '@open-house/contract/brands/palette';
import { light, type Palette } from '@open-house/contract/core/theme';
import PDFDocument from 'pdfkit';
import { mainFont, type Face } from './fonts';
import { printable, runsOf, wrap, type Run } from './typeset';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792 };
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;
const BOTTOM_MARGIN = 60;
const DEFAULT_SIZE = 10;
const SHARE_LEFT_OF_TEXT = { left: 0, center: 0.5, right: 1 };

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

interface Layout {
  lines: string[];
  face: Face;
  width: number;
  lineHeight: number;
  ascent: number;
}

interface PdfOptions {
  title: string;
  /** Printed at the foot of every page, with the page's number. */
  footer?: string;
  /** A brand's. */
  color?: string | null;
}

/** A document in the app's look. Text goes through `write`; `doc` draws all else. */
export class Pdf {
  readonly doc: PDFKit.PDFDocument;
  private readonly palette: Palette;

  constructor({ title, footer, color }: PdfOptions) {
    this.palette = brandPalette(light, color);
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
    const { size = DEFAULT_SIZE, color = 'text', align = 'left', x = MARGIN } = style;
    const { lines, face, width, lineHeight, ascent } = this.layOut(text, style);
    this.doc.y = style.y ?? this.doc.y;
    for (const line of lines) {
      if (!style.lines) this.makeRoom(lineHeight);
      const [top, runs] = [this.doc.y, runsOf(line, face)];
      let left = x + SHARE_LEFT_OF_TEXT[align] * (width - this.widthOf(runs, size));
      for (const run of runs) {
        this.inFontOf(run, size)
          .fillColor(this.palette[color])
          .text(run.text, left, top + ascent, { lineBreak: false, baseline: 'alphabetic' });
        left += this.widthOf([run], size);
      }
      this.doc.y = top + lineHeight;
    }
  }

  heightOf(text: string, style: TextStyle = {}): number {
    const { lines, lineHeight } = this.layOut(text, style);
    return lines.length * lineHeight;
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
    this.doc.fill(this.palette[color]);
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

  private inFontOf({ font }: Run, size: number): PDFKit.PDFDocument {
    // pdfkit takes an open font, which its types do not know yet.
    return this.doc.font(font as unknown as Buffer, size);
  }

  private widthOf(runs: Run[], size: number): number {
    return runs.reduce((sum, run) => sum + this.inFontOf(run, size).widthOfString(run.text), 0);
  }

  private layOut(given: string, style: TextStyle): Layout {
    const { size = DEFAULT_SIZE, x = MARGIN, width = PAGE.width - MARGIN - x } = style;
    const { text, face } = printable(given, style.face ?? 'regular');
    const widthOf = (words: string): number => this.widthOf(runsOf(words, face), size);
    const { ascent, descent, lineGap, unitsPerEm } = mainFont(face);
    return {
      lines: wrap(text, { width, widthOf }, style.lines),
      face,
      width,
      lineHeight: ((ascent - descent + lineGap) * size) / unitsPerEm,
      ascent: (ascent * size) / unitsPerEm,
    };
  }

  private writeFooter(footer: string, pageNumber: number): void {
    const { y } = this.doc;
    const style = { y: PAGE.height - 40, size: 8, color: 'muted', lines: 1 } as const;
    this.write(footer, { ...style, width: CONTENT_WIDTH - 60 });
    this.write(`Page ${pageNumber}`, { ...style, align: 'right' });
    this.doc.y = y;
  }
}

export function renderPdf(options: PdfOptions, draw: (pdf: Pdf) => void): Promise<Uint8Array> {
  const pdf = new Pdf(options);
  const bytes = buffer(pdf.doc);
  draw(pdf);
  pdf.doc.end();
  return bytes;
}
