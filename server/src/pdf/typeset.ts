// pdfkit sets a text in one font, from left to right. People's names need several, and both ways.
import createBidi from 'bidi-js';
import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';
import { fontWith, mainFont, type Face } from './fonts';

const PLACEHOLDER = '\uFFFD';
const INVISIBLE = /(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Component}]/u;
const NOT_ASCII = /[^\n -~]/gu;
const ARABIC_WORD = /(?:(?=\p{scx=Arabic})[\p{L}\p{M}])+/gu;
const ARABIC_WORD_OR_CHARACTER = new RegExp(`${ARABIC_WORD.source}|.`, 'gu');

const bidi = createBidi();

export interface Run {
  font: Font;
  text: string;
}

/** Leaves out emoji, and puts a placeholder for any other character that no font has. */
export function printable(given: string, face: Face): { text: string; face: Face } {
  const text = given
    .normalize()
    .replaceAll('\t', ' ')
    .replace(INVISIBLE, '')
    .replace(NOT_ASCII, (character) => {
      const isInMainFont = mainFont(face).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
      if (!isInMainFont && EMOJI.test(character)) return '';
      return fontWith(character, face) ? character : PLACEHOLDER;
    });
  // The heading face has only Latin letters.
  return face === 'heading' && text.includes(PLACEHOLDER)
    ? printable(given, 'bold')
    : { text, face };
}

/** An Arabic word stays whole, since its font joins its letters and turns it around. */
function piecesFromLeft(line: string): string[] {
  const arabicLetters = line.match(ARABIC_WORD)?.join('').length ?? 0;
  if (arabicLetters === 0) return [...line];
  const isMostlyArabic = 2 * arabicLetters > line.replace(/\P{L}/gu, '').length;
  const embedding = bidi.getEmbeddingLevels(line, isMostlyArabic ? 'rtl' : 'ltr');
  const mirrored = bidi.getMirroredCharactersMap(line, embedding.levels);
  const pieces = new Map(
    [...line.matchAll(ARABIC_WORD_OR_CHARACTER)].map((piece) => [piece.index, piece[0]]),
  );
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => mirrored.get(index) ?? pieces.get(index) ?? []);
}

/** One line of `printable` text, as stretches of one font each, from left to right. */
export function runsOf(line: string, face: Face): Run[] {
  if (line.search(NOT_ASCII) < 0) return [{ font: mainFont(face), text: line }];
  const runs: Run[] = [];
  for (const text of piecesFromLeft(line)) {
    const [font, last] = [fontWith(text, face) ?? mainFont(face), runs.at(-1)];
    // Joined, Arabic digits would be turned around as its words are.
    if (last?.font === font && !/\p{scx=Arabic}/u.test(text)) last.text += text;
    else runs.push({ font, text });
  }
  return runs;
}

interface Measure {
  width: number;
  widthOf: (text: string) => number;
}

/** Cut wherever a line may end, and anywhere in a word that is wider than a line. */
function* unbreakables(paragraph: string, { width, widthOf }: Measure): Generator<string> {
  const breaker = new LineBreaker(paragraph);
  for (let start = 0, next; (next = breaker.nextBreak()); start = next.position) {
    const word = paragraph.slice(start, next.position);
    yield* widthOf(word.trimEnd()) > width ? word : [word];
  }
}

function wrapParagraph(paragraph: string, measure: Measure): string[] {
  const lines: string[] = [];
  let [line, used] = ['', 0];
  for (const word of unbreakables(paragraph, measure)) {
    if (line && used + measure.widthOf(word.trimEnd()) > measure.width) {
      lines.push(line.trimEnd());
      [line, used] = ['', 0];
    }
    line += word;
    used += measure.widthOf(word);
  }
  return [...lines, line.trimEnd()];
}

/** The last of `maxLines` ends in an ellipsis if there was more. */
export function wrap(text: string, measure: Measure, maxLines = Infinity): string[] {
  const lines = text ? text.split('\n').flatMap((each) => wrapParagraph(each, measure)) : [];
  if (lines.length <= maxLines) return lines;
  const last = [...(lines[maxLines - 1] ?? '')];
  while (last.length > 0 && measure.widthOf(`${last.join('')}…`) > measure.width) last.pop();
  return [...lines.slice(0, maxLines - 1), `${last.join('').trimEnd()}…`];
}
