import { StyleSheet, type TextStyle, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  /** White on this fill is 3.4:1, which suits only icons and bold text of 19 px or more. */
  brandFill: '#F2591F',
  brandArt: '#FF6B35',
  slateFill: '#1B2836',
  errorFill: '#B3301F',
  onFill: '#FFFFFF',
  header: '#F2591F',
  ink: '#1B2836',
  muted: '#5D6875',
  line: '#ECEFF2',
  outline: '#C5CDD6',
  page: '#F5F5F5',
  card: '#FFFFFF',
  scrim: '#0B121A99',
  brand: '#BF3D0A',
  brandTint: '#FFF3EE',
  good: '#1B7F47',
  goodTint: '#EDF7F1',
  fair: '#9A6200',
  fairTint: '#FCF5E6',
  error: '#B3301F',
  errorTint: '#FCEEEC',
  water: '#1F6FB2',
  waterTint: '#EAF3FB',
  protein: '#7B3FA0',
  proteinTint: '#F3ECF8',
  mutedTint: '#ECEFF2',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
/** A text color that has a matching `…Tint` background. */
export type Tone = 'brand' | 'good' | 'fair' | 'error' | 'water' | 'protein' | 'muted';

const DARK_COLORS: Colors = {
  brandFill: '#E8531A',
  brandArt: '#FF6B35',
  slateFill: '#3A4C60',
  errorFill: '#B3301F',
  onFill: '#FFFFFF',
  header: '#B8400F',
  ink: '#EEF2F6',
  muted: '#A3AFBD',
  line: '#2B3948',
  outline: '#4C5D70',
  page: '#0F1720',
  card: '#1A2531',
  scrim: '#000000B3',
  brand: '#FF9466',
  brandTint: '#3A2720',
  good: '#5FD08F',
  goodTint: '#18352A',
  fair: '#EDB54F',
  fairTint: '#382F1C',
  error: '#FF8F80',
  errorTint: '#3D2223',
  water: '#74B9F5',
  waterTint: '#1A3349',
  protein: '#C9A0E8',
  proteinTint: '#312846',
  mutedTint: '#2B3948',
};

export const FONTS = {
  display: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/**
 * Uses the font's own line height. With an explicit one, iOS can shrink `adjustsFontSizeToFit` text to 4 pt,
 * and Android scales the line height beyond `maxFontSizeMultiplier`.
 */
const DISPLAY_FONT = { fontFamily: FONTS.display, includeFontPadding: false };

export const TEXT_VARIANTS = {
  display: { ...DISPLAY_FONT, fontSize: 44 },
  title: { ...DISPLAY_FONT, fontSize: 28 },
  button: { ...DISPLAY_FONT, fontSize: 24 },
  heading: { ...DISPLAY_FONT, fontSize: 22 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const RADIUS = { hero: 16, card: 12, input: 8 } as const;
export const SPACING = { gap: 8, gutter: 12, inset: 16 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const CARD_SHADOW = '0 1px 3px rgba(15, 23, 32, 0.08)';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each color scheme and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
