import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { HEADING_FONT } from '@/ui/theme';

document.fonts.add(
  new FontFace(HEADING_FONT, `url("${Fraunces_600SemiBold}")`, { display: 'swap' }),
);

/** A browser swaps the font in when it arrives. */
export const useHeadingFont = (): boolean => true;
