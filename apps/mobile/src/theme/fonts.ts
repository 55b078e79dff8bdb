import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export const fontFiles = {
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  Poppins_400Regular,
  Poppins_500Medium,
  ...Ionicons.font,
};

export const fonts = {
  bold: 'PlusJakartaSans_700Bold',
  semibold: 'PlusJakartaSans_600SemiBold',
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
};

const style = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textStyles = {
  display: style(fonts.bold, 36, 46),
  title: style(fonts.bold, 24, 31),
  heading: style(fonts.bold, 20, 26),
  subheading: style(fonts.bold, 18, 24),
  strong: style(fonts.bold, 15, 20),
  label: style(fonts.semibold, 14, 19),
  body: style(fonts.regular, 14, 21),
  bodyMedium: style(fonts.medium, 14, 21),
  caption: style(fonts.regular, 12, 18),
  captionMedium: style(fonts.medium, 12, 18),
  tiny: style(fonts.medium, 11, 15),
};
export type TextVariant = keyof typeof textStyles;
