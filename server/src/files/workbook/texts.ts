import { refuseUnreadable, type Part } from './archive';
import type { XmlElement } from './xml';

// How a workbook spells a character that XML cannot hold, such as _x000D_ for a return.
const ESCAPE = /_x([\da-fA-F]{4})_/g;

export const unescapeText = (text: string): string =>
  text.replace(ESCAPE, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Joins the runs of a styled text, and leaves out its phonetic hints. */
export function plainText({ name, text, children }: XmlElement): string {
  if (name === 't') return unescapeText(text);
  return name === 'rPh' ? '' : children.map(plainText).join('');
}

/** The texts that cells name by number. As UTF-8 they take less memory than as strings. */
export async function readSharedTexts(part?: Part): Promise<(index: number) => string> {
  const bytes = Buffer.alloc(part?.size ?? 0);
  const bounds = [0];
  for await (const item of part?.elements('si') ?? []) {
    const start = bounds.at(-1) ?? 0;
    bounds.push(start + bytes.write(plainText(item), start));
  }
  return (index) =>
    index in bounds && index + 1 in bounds
      ? bytes.toString('utf8', bounds[index], bounds[index + 1])
      : refuseUnreadable();
}
