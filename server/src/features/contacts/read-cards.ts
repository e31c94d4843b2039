import { MAX_IMPORTED_CONTACTS } from '@open-house/contract/contacts/contact';
import VCard from 'vcf';
import { limitRows } from '../../files/read-table';
import { readTextInParts } from '../../files/read-text';
import type { Entry, TakeEntry, Unusable } from './entry';

const CARD_START = /^[\uFEFF \t]{0,8}BEGIN:VCARD/im;
const CARD_END = /^[ \t]{0,8}END:VCARD/im;
const WANTED_LINE = /^(\w+\.)?(FN|N|NICKNAME|ORG|TEL|EMAIL|CATEGORIES|NOTE)[;:]/i;
const QUOTED_PRINTABLE = /^[^:]{0,200}QUOTED-PRINTABLE/i;
const MAX_CARD_CHARACTERS = 200_000;

export const isCardFile = (bytes: Uint8Array): boolean =>
  CARD_START.test(Buffer.from(bytes.subarray(0, 500)).toString());

/** Undoes both ways to fold a line. The library knows only one, and Android uses the other. */
function unfold(card: string): string[] {
  const lines: string[][] = [];
  let isBroken = false;
  for (const part of card.split(/\n+/)) {
    const line = lines.at(-1);
    const isFolded = /^[ \t]/.test(part);
    const pieces: string[] = line && (isBroken || isFolded) ? line : [];
    if (pieces !== line) lines.push(pieces);
    const piece: string = isFolded && !isBroken ? part.slice(1) : part;
    isBroken = piece.trimEnd().endsWith('=') && QUOTED_PRINTABLE.test(pieces[0] ?? piece);
    pieces.push(isBroken ? piece.trimEnd().slice(0, -1) : piece);
  }
  return lines.filter(([start = '']) => WANTED_LINE.test(start)).map((pieces) => pieces.join(''));
}

function decode(property: VCard.Property): string {
  const [, { encoding, charset = 'utf-8' }] = property.toJSON();
  const value = property.valueOf();
  if (!/quoted-printable/i.test(String(encoding)) && !property.is('quoted-printable')) return value;
  const bytes = Buffer.from(value)
    .toString('latin1')
    .replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return new TextDecoder(String(charset)).decode(Buffer.from(bytes, 'latin1'));
}

const unescape = (value: string): string =>
  value
    .replace(/\\([n\\,;:"])/gi, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped))
    .replace(/\r\n?/g, '\n')
    .trim();

function readCard(lines: string): Omit<Entry, 'place'> {
  const { data } = new VCard().parse(`BEGIN:VCARD\r\nVERSION:3.0\r\n${lines}\r\nEND:VCARD`);
  const all = (name: string): VCard.Property[] =>
    [data[name] ?? []].flat().filter((property) => property.valueOf());
  const texts = (properties: VCard.Property[]): string[] => properties.map(decode).map(unescape);
  const parts = (name: string): string[] =>
    (all(name).map(decode)[0] ?? '').split(/(?<!\\);/).map(unescape);

  const [last, first, middle] = parts('n');
  const voice = all('tel').filter((number) => !number.is('fax') && !number.is('pager'));
  const names = [
    texts(all('fn'))[0],
    [first, middle, last].join(' ').trim(),
    texts(all('nickname'))[0],
  ];
  return {
    name: names.find(Boolean) ?? '',
    company: parts('org')[0] ?? '',
    phones: texts([...voice.filter((number) => number.is('cell')), ...voice]),
    emails: texts([...all('email').filter((address) => address.is('pref')), ...all('email')]),
    groups: texts(all('categories')),
    notes: texts(all('note')),
  };
}

function readOrExplain(card: string): Omit<Entry, 'place'> | Omit<Unusable, 'place'> {
  const end = card.search(CARD_END);
  if (end < 0) return { reason: 'The card is cut off before its end.' };
  // A soft break before an empty line ends the value. Long blanks slow the library quadratically.
  const lines = unfold(card.slice(0, end).replace(/=[ \t]{0,8}\n[ \t]{0,8}(?=\n)/g, ''))
    .join('\r\n')
    .replace(/[^\S\r\n]{20,}/g, ' ');
  if (lines.length > MAX_CARD_CHARACTERS) return { reason: 'The card holds too much text.' };
  try {
    return readCard(lines);
  } catch {
    return { reason: "The card's encoding could not be read." };
  }
}

function* cardsOf(bytes: Uint8Array): Generator<string> {
  let unfinished: string | undefined;
  for (const part of readTextInParts(bytes)) {
    const [rest, ...cards] = part
      .replace(/(END:VCARD)(?=\uFEFF?BEGIN)/gi, '$1\n')
      .split(CARD_START);
    if (unfinished !== undefined) cards.unshift(unfinished + rest);
    unfinished = cards.pop();
    yield* cards;
  }
  if (unfinished !== undefined) yield unfinished;
}

/** vCard 2.1, 3.0 and 4.0. A card that cannot be read spoils no other. */
export function readCards(bytes: Uint8Array, take: TakeEntry): void {
  let number = 0;
  for (const card of cardsOf(bytes)) {
    limitRows((number += 1), MAX_IMPORTED_CONTACTS);
    take({ place: `Card ${number}`, ...readOrExplain(card) });
  }
}
