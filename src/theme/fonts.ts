import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { NotoSerifBengali_500Medium } from '@expo-google-fonts/noto-serif-bengali/500Medium';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILIES.serif]: SourceSerif4_400Regular,
  [FONT_FAMILIES.serifBold]: SourceSerif4_700Bold,
  [FONT_FAMILIES.sans]: SourceSans3_400Regular,
  [FONT_FAMILIES.sansBold]: SourceSans3_700Bold,
  [FONT_FAMILIES.mono]: JetBrainsMono_700Bold,
  [FONT_FAMILIES.bengali]: NotoSerifBengali_500Medium,
};
