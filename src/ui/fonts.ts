import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** One family for each weight: Android does not select a weight among fonts loaded at run time. */
export const fontFamilies = {
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

export const fontAssets = {
  [fontFamilies.medium]: AtkinsonHyperlegibleNext_500Medium,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  [fontFamilies.extraBold]: AtkinsonHyperlegibleNext_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
