import { splitName } from '@open-house/contract/contacts/contact';
import type { Ecard } from './access';

const escape = (text: string): string =>
  text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** Within 75 bytes a line. `vcf` folds by UTF-16 units, which can cut a character in two. */
const fold = (line: string): string =>
  line.match(/[ -~]{74}|[ -~]{1,74}$|.{1,18}/gsu)?.join('\r\n ') ?? '';

/** Version 3.0, which both iPhones and Android phones open. */
export function writeVcard({ name, brokerage, phone, url }: Ecard, portrait?: Buffer): Buffer {
  const [first = '', last = ''] = splitName(name).map(escape);
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${last};${first};;;`,
    `FN:${escape(name)}`,
    `ORG:${escape(brokerage)}`,
    `TEL;TYPE=CELL:${phone}`,
    `URL:${url}`,
    ...(portrait ? [`PHOTO;ENCODING=b;TYPE=JPEG:${portrait.toString('base64')}`] : []),
    'END:VCARD',
  ];
  return Buffer.from(lines.map((line) => `${fold(line)}\r\n`).join(''));
}
