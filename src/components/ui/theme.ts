import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

/** Text on `codeSurface`, which is dark in both colour schemes. */
export const CODE_COLORS = {
  text: '#EEF3F0',
  function: '#7EE2B8',
  string: '#FFD58A',
  number: '#FFB4A1',
  punctuation: '#9DB3A9',
  highlight: '#22443A',
};

const SHARED_COLORS = {
  codeText: CODE_COLORS.text,
  codeFunction: CODE_COLORS.function,
  codeHighlight: CODE_COLORS.highlight,
  dangerFill: '#C0312B',
  onDangerFill: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F6F7F4',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEEE8',
  surfaceRaised: '#FFFFFF',
  border: '#DFE3DC',
  text: '#121A16',
  textSecondary: '#55615A',
  accent: '#0B7A53',
  onAccent: '#FFFFFF',
  accentSoft: '#E1F3EA',
  danger: '#C0312B',
  dangerSoft: '#FDECEA',
  premium: '#7A4F00',
  premiumSoft: '#FFF3D6',
  blue: '#1859B8',
  blueSoft: '#E4EFFF',
  violet: '#6B3FC4',
  violetSoft: '#F0E8FF',
  pink: '#B02A6B',
  pinkSoft: '#FFE6F1',
  teal: '#08697A',
  tealSoft: '#DDF4F8',
  lime: '#4F6600',
  limeSoft: '#EEF6D2',
  orange: '#9A4A06',
  orangeSoft: '#FFEBD6',
  codeSurface: '#10201A',
  inverseSurface: '#121A16',
  onInverseSurface: '#EEF3F0',
  inverseAccent: '#3DD598',
  backdrop: 'rgba(8, 14, 11, 0.55)',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0D1210',
  surface: '#161D1A',
  surfaceMuted: '#212A26',
  surfaceRaised: '#36433C',
  border: '#2A3530',
  text: '#EEF3F0',
  textSecondary: '#9DACA4',
  accent: '#3DD598',
  onAccent: '#06251A',
  accentSoft: '#123326',
  danger: '#FF8A80',
  dangerSoft: '#381B19',
  premium: '#FFD58A',
  premiumSoft: '#33280F',
  blue: '#8EC5FF',
  blueSoft: '#14283F',
  violet: '#D2B3FF',
  violetSoft: '#291F40',
  pink: '#FF9EC7',
  pinkSoft: '#3A1828',
  teal: '#6FE0F2',
  tealSoft: '#0F3037',
  lime: '#CDE86B',
  limeSoft: '#272F0E',
  orange: '#FFBE7D',
  orangeSoft: '#38240F',
  codeSurface: '#14261F',
  inverseSurface: '#EEF3F0',
  onInverseSurface: '#121A16',
  inverseAccent: '#0B7A53',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A text colour that has a matching background colour, named with the suffix "Soft". */
export type Tone = {
  [Name in ColorName]: `${Name}Soft` extends ColorName ? Name : never;
}[ColorName];

const REFERENCE_TONES: Tone[] = ['blue', 'violet', 'pink', 'teal', 'lime'];

export function getReferenceTone(colorIndex: number): Tone {
  return REFERENCE_TONES[colorIndex % REFERENCE_TONES.length] ?? 'blue';
}

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  formula: { fontFamily: FONTS.mono, fontSize: 17, lineHeight: 27 },
  code: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export const RADII = { small: 10, input: 14, button: 16, card: 18, sheet: 28, pill: 999 };
export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 58;
export const MOTION_DURATION_MS = 220;

/** Centres a column of phone proportions on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

function useColorSchemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLOR_SCHEMES[useColorSchemeName()];
}

/** Builds the style sheet once for each colour scheme, and returns a hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };

  return function useStyles() {
    return styleSheets[useColorSchemeName()];
  };
}
