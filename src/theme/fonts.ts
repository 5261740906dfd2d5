// Importing each weight by path keeps the other weights out of the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

const fontSources = {
  ...Ionicons.font,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.mono]: JetBrainsMono_500Medium,
};

/** True once loading has ended. After a load error the app still starts, in the system font. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(fontSources);
  return isLoaded || error !== null;
}
