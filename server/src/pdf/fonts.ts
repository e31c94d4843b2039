import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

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

function open(file: string): Font {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`);
  const font = create(readFileSync(path)) as Font;
  if (file.includes('arabic')) return font;
  const layout = font.layout.bind(font);
  // `ccmp` draws "ị" as "i" and a dot, after which every "i" would copy and search as "ị".
  // Arabic letters cannot join without it.
  font.layout = (text: string) => layout(text, { ccmp: false });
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
