// Typefaces and the text scale.
import { Platform } from 'react-native';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const TEXT_VARIANTS = {
  pageTitle: { fontFamily: FONTS.bold, fontSize: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 24 },
  header: { fontFamily: FONTS.semiBold, fontSize: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 17 },
  body: { fontFamily: FONTS.regular, fontSize: 16 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16 },
  note: { fontFamily: FONTS.regular, fontSize: 14 },
  noteStrong: { fontFamily: FONTS.semiBold, fontSize: 14 },
  caption: { fontFamily: FONTS.regular, fontSize: 13 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12 },
  mono: { fontFamily: FONTS.mono, fontSize: 13 },
};
