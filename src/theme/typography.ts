import type { TextStyle } from 'react-native';

import type { FONT_ASSETS } from './fonts';

export const FONT_FAMILIES = {
  title: 'CormorantGaramond_700Bold',
  text: 'Sora_400Regular',
  textStrong: 'Sora_600SemiBold',
  number: 'SpaceGrotesk_500Medium',
  numberStrong: 'SpaceGrotesk_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const titleFont: TextStyle = { fontFamily: FONT_FAMILIES.title, fontVariant: ['lining-nums'] };
const numberFont: TextStyle = { fontFamily: FONT_FAMILIES.number, fontVariant: ['tabular-nums'] };
const strongNumberFont: TextStyle = { ...numberFont, fontFamily: FONT_FAMILIES.numberStrong };

export const TEXT_STYLES = {
  title: { ...titleFont, fontSize: 30, lineHeight: 36 },
  heading: { ...titleFont, fontSize: 24, lineHeight: 29 },
  body: { fontFamily: FONT_FAMILIES.text, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.textStrong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.text, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.textStrong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.text, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.textStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  clock: { ...strongNumberFont, fontSize: 44, lineHeight: 50 },
  numberLarge: { ...strongNumberFont, fontSize: 26, lineHeight: 32 },
  number: { ...strongNumberFont, fontSize: 19, lineHeight: 24 },
  numberSmall: { ...strongNumberFont, fontSize: 14, lineHeight: 18 },
  numberCaption: { ...numberFont, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** System text size is followed up to this factor. Screens with fixed layouts pass a lower one. */
export const MAX_FONT_SCALE = 1.6;
