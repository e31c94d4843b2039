import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { valuesOf } from '@open-house/contract/core/words';
import { create, type Font } from 'fontkit';

const FILES = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  heading: '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
};
export type Face = keyof typeof FILES;
export const FACES = valuesOf(FILES);

const PLACEHOLDER = '\uFFFD';
const INVISIBLE = /(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

// Documents share them, since reading a font's layout tables takes longer than writing ten pages.
const opened: Partial<Record<Face, Font>> = {};

function open(face: Face): Font {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(FILES[face]))) as Font;
  const layout = font.layout.bind(font);
  // `ccmp` draws "ị" as "i" and a dot, after which every "i" would copy and search as "ị".
  font.layout = (text: string) => layout(text, { ccmp: false });
  return font;
}

/** The font for a text, and the text with a placeholder for each character that the font lacks. */
export function typeset(text: string, face: Face): { font: Font; text: string } {
  const font = (opened[face] ??= open(face));
  const wanted = text.normalize().replaceAll('\t', ' ').replace(INVISIBLE, '');
  const printable = wanted.replace(/[^\n -~]/gu, (character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : PLACEHOLDER,
  );
  // The heading face has no Greek or Cyrillic.
  if (printable !== wanted && face === 'heading') return typeset(text, 'bold');
  return { font, text: printable };
}
