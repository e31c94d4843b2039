// Unicode does not take these apart into a letter and an accent.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd', ð: 'd', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th', ς: 'σ',
};

/** "O’Brien-Nguyễn (617) 555-0123" gives "obrien nguyen 6175550123". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ʻʼ]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/(?<=\d) (?=\d)/g, '')
    .trim();
}

/** Short enough for an index entry and a page's cursor, in any script. */
export const sortNameOf = (name: string): string =>
  [...(foldText(name) || name)].slice(0, 100).join('');
