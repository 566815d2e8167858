import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'SourceSerif4_400Regular',
  serifBold: 'SourceSerif4_700Bold',
  sans: 'SourceSans3_400Regular',
  sansBold: 'SourceSans3_700Bold',
  mono: 'JetBrainsMono_700Bold',
  bengali: 'NotoSerifBengali_500Medium',
};

const uppercaseMono = { fontFamily: FONT_FAMILIES.mono, textTransform: 'uppercase' } as const;

// The mono font lacks ṭ ḍ ṛ, so `label` and `button` never show romanization.
export const TEXT_STYLES = {
  display: {
    fontFamily: FONT_FAMILIES.serifBold,
    fontSize: 31,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  title: { fontFamily: FONT_FAMILIES.serifBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILIES.serifBold, fontSize: 17, lineHeight: 23 },
  prompt: { fontFamily: FONT_FAMILIES.serif, fontSize: 21, lineHeight: 29 },
  romanization: { fontFamily: FONT_FAMILIES.serif, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 23 },
  emphasis: { fontFamily: FONT_FAMILIES.sansBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 14, lineHeight: 19 },
  label: { ...uppercaseMono, fontSize: 11, lineHeight: 16, letterSpacing: 1.4 },
  button: { ...uppercaseMono, fontSize: 14, lineHeight: 20, letterSpacing: 1.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Vowel signs need the tall line, and letter spacing would split conjuncts. */
function createBengaliStyle(fontSize: number): TextStyle {
  return { fontFamily: FONT_FAMILIES.bengali, fontSize, lineHeight: Math.round(fontSize * 1.55) };
}

export const BENGALI_STYLES = {
  regular: createBengaliStyle(22),
  large: createBengaliStyle(32),
  display: createBengaliStyle(48),
};

export type BengaliSize = keyof typeof BENGALI_STYLES;
