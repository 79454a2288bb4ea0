import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

export const FONT_SOURCES = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_700Bold,
  JetBrainsMono_500Medium,
  ...MaterialCommunityIcons.font,
};

export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  bold: 'Outfit_700Bold',
  monospace: 'JetBrainsMono_500Medium',
} as const;
