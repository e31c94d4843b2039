import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { HEADING_FONT } from '@/ui/theme';

/** Loads the font, and says when text may be drawn: a phone would keep the wrong one. */
export function useHeadingFont(): boolean {
  const [isLoaded, error] = useFonts({ [HEADING_FONT]: Fraunces_600SemiBold });
  return isLoaded || error !== null;
}
