import { CormorantGaramond_700Bold } from '@expo-google-fonts/cormorant-garamond/700Bold';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

export const FONT_ASSETS = {
  CormorantGaramond_700Bold,
  Sora_400Regular,
  Sora_600SemiBold,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_700Bold,
};
