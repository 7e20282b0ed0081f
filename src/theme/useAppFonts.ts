import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from './fonts';

/** Loads the bundled fonts. Returns true once text can be drawn, in the system font on failure. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: BricolageGrotesque_400Regular,
    [FONT_FAMILIES.semibold]: BricolageGrotesque_600SemiBold,
    [FONT_FAMILIES.bold]: BricolageGrotesque_700Bold,
  });
  return isLoaded || error !== null;
}
