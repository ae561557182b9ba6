import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

export type ColorScheme = 'dark' | 'light';

/** A semantic colour. `info` marks the scoring tools and `team` the team tools. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'team';

const darkColors = {
  background: '#0b0b0d',
  card: '#18181b',
  control: '#26262b',
  border: '#34343a',
  divider: '#26262b',
  text: '#fafafa',
  textSecondary: '#a1a1aa',
  accentFill: '#ff7a52',
  onAccentFill: '#1c0902',
  backdrop: '#000000b3',
  switchThumb: '#ffffff',
  switchTrack: '#45454d',
  neutral: '#a1a1aa',
  accent: '#ff8f6b',
  success: '#4ade80',
  warning: '#fbbf24',
  danger: '#fb7185',
  info: '#7dd3fc',
  team: '#c4b5fd',
  star: '#fbbf24',
  // A bib colour is also the colour of its team's name, so each keeps a contrast ratio of 4.5.
  redBib: '#fb7185',
  blueBib: '#7dd3fc',
  greenBib: '#4ade80',
  yellowBib: '#facc15',
  orangeBib: '#fb923c',
  purpleBib: '#c4b5fd',
  pinkBib: '#f9a8d4',
  greyBib: '#d4d4d8',
  // Readable text in these two hues is brown on white, so their shapes take a brighter colour.
  yellowBibFill: '#facc15',
  orangeBibFill: '#fb923c',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  ...darkColors,
  background: '#f4f4f5',
  card: '#ffffff',
  control: '#e9e9ec',
  border: '#d4d4d8',
  divider: '#e9e9ec',
  text: '#111113',
  textSecondary: '#52525b',
  backdrop: '#11111380',
  switchTrack: '#b4b4bb',
  neutral: '#52525b',
  accent: '#b0350e',
  success: '#146c36',
  warning: '#8a4b08',
  danger: '#be123c',
  info: '#03659b',
  team: '#6d28d9',
  star: '#d97706',
  redBib: '#c81e1e',
  blueBib: '#1d4ed8',
  greenBib: '#146c36',
  yellowBib: '#7d6500',
  orangeBib: '#b04400',
  purpleBib: '#6d28d9',
  pinkBib: '#be1879',
  greyBib: '#52525b',
  yellowBibFill: '#eab308',
  orangeBibFill: '#f97316',
};

/** Colours of the logo and the illustrations, equal in both schemes. */
export const illustrationColors = { track: '#ff7a52', field: '#2f9e6e', line: '#ffffff' };

/** Colours of the impact marker's court, equal in both schemes. */
export const courtColors = {
  surface: '#14463c',
  middleZone: '#175347',
  line: '#c6f0e0',
  impact: '#4ade80',
  impactOutline: '#06231c',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const sizes = {
  target: 44,
  clockTarget: 48,
  button: 52,
  contentMaxWidth: 720,
  sheetMaxWidth: 560,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const tabularNumerals: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: {
    ...tabularNumerals,
    fontFamily: fonts.bold,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1.5,
  },
  figure: {
    ...tabularNumerals,
    fontFamily: fonts.semibold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.3,
  },
  value: { ...tabularNumerals, fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  largeTitle: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Appends `opacity` (0 to 1) to a six-digit hexadecimal `color`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

// The light scheme's text colours are too dark to tint with: amber would turn beige.
const brightColorByLightColor = new Map(
  (['accent', 'success', 'warning', 'danger', 'info', 'team'] as const).map((tone) => [
    lightColors[tone],
    darkColors[tone],
  ]),
);

/** A translucent surface on which text of `color` keeps a contrast ratio of 4.5. */
export function getTint(
  theme: Theme,
  color: string,
): { backgroundColor: string; borderColor: string } {
  const brightColor = brightColorByLightColor.get(color);
  const opacity = theme.scheme === 'dark' ? 0.14 : 0.1;
  return {
    backgroundColor: brightColor ? applyOpacity(brightColor, 0.2) : applyOpacity(color, opacity),
    borderColor: applyOpacity(color, 0.35),
  };
}

/** Builds a style sheet for each colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(darkColors)),
    light: StyleSheet.create(buildStyles(lightColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
