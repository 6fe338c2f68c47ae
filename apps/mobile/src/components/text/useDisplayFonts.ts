import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { useFonts } from 'expo-font';
import { displayFonts } from '../theme';

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useDisplayFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [displayFonts.bold]: BricolageGrotesque_700Bold,
    [displayFonts.extraBold]: BricolageGrotesque_800ExtraBold,
  });
  return isLoaded || error !== null;
}
