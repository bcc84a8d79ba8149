import type { TextStyle } from 'react-native';

/** Android picks a custom font's weight only by its family name. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  semiBold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  amountLarge: {
    fontSize: 44,
    lineHeight: 50,
    fontFamily: fontFamilies.extraBold,
    ...tabularDigits,
  },
  pageTitle: { fontSize: 32, lineHeight: 40, fontFamily: fontFamilies.extraBold },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold },
  amount: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.extraBold, ...tabularDigits },
  heading: { fontSize: 19, lineHeight: 25, fontFamily: fontFamilies.bold },
  rowTitle: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  rowAmount: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold, ...tabularDigits },
  body: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.regular },
  button: { fontSize: 16, lineHeight: 20, fontFamily: fontFamilies.semiBold },
  secondary: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.medium },
  badge: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.bold },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
