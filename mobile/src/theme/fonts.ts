import { Geologica_400Regular } from '@expo-google-fonts/geologica/400Regular';
import { Geologica_500Medium } from '@expo-google-fonts/geologica/500Medium';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = {
  Geologica_400Regular,
  Geologica_500Medium,
  Geologica_600SemiBold,
  ...Ionicons.font,
};

// One family a weight: Android does not select a weight within a loaded family.
export const FONTS = {
  regular: 'Geologica_400Regular',
  medium: 'Geologica_500Medium',
  semiBold: 'Geologica_600SemiBold',
} as const;
