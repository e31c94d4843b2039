import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

const notoSans = (weight: string): string[] => [
  `noto-sans/${weight}/NotoSans_${weight}.ttf`,
  `noto-sans-arabic/${weight}/NotoSansArabic_${weight}.ttf`,
  `noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`,
  `noto-sans-kr/${weight}/NotoSansKR_${weight}.ttf`,
];

/** A character is set in the first of its face's fonts that has it. */
const FILES = {
  regular: notoSans('400Regular'),
  bold: notoSans('600SemiBold'),
  heading: ['fraunces/600SemiBold/Fraunces_600SemiBold.ttf'],
};
export type Face = keyof typeof FILES;

// Documents share them, since reading a font's layout tables takes longer than writing ten pages.
const opened: Record<string, Font> = {};

const WORDS_KEPT_A_FONT = 2_000;

/** pdfkit scales a run's positions in place. */
function withOwnPositions(run: GlyphRun): GlyphRun {
  const value = run.positions.map((position) => ({ ...position }));
  return Object.create(run, { positions: { value } }) as GlyphRun;
}

function open(file: string): Font {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`);
  const font = create(readFileSync(path)) as Font;
  const layout = font.layout.bind(font);
  // `ccmp` draws "ị" as "i" and a dot, after which every "i" would copy and search as "ị".
  // Arabic letters cannot join without it.
  const features = (): Record<string, boolean> => (file.includes('arabic') ? {} : { ccmp: false });
  // Shaping is half the work of a document, and most of its words were in the last one too.
  const shaped = new LRUCache<string, GlyphRun>({
    max: WORDS_KEPT_A_FONT,
    memoMethod: (word) => layout(word, features()),
  });
  font.layout = (word: string) => withOwnPositions(shaped.memo(word));
  return font;
}

const fontIn = (file: string): Font => (opened[file] ??= open(file));

/** It has the Latin letters, and sets the height of a line. */
export const mainFont = (face: Face): Font => fontIn(FILES[face][0] as string);

export function fontWith(character: string, face: Face): Font | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  const file = FILES[face].find((each) => fontIn(each).hasGlyphForCodePoint(codePoint));
  return file ? fontIn(file) : undefined;
}
