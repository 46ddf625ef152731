// One import path for each weight: a package's root bundles all of its fonts.
import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: Figtree_400Regular,
  [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
  [FONT_FAMILIES.bold]: Figtree_700Bold,
  [FONT_FAMILIES.display]: BarlowCondensed_600SemiBold,
};
