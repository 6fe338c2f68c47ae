import { StyleSheet, useColorScheme } from 'react-native';

const darkColors = {
  background: '#0E0D12',
  surface: '#1A1820',
  surfaceRaised: '#2A2733',
  surfaceSelected: '#413C4E',
  separator: '#2C2935',
  text: '#F6F3EE',
  textSecondary: '#A9A4B3',
  accent: '#FF6B4A',
  accentMuted: '#7A3B32',
  onAccent: '#1A0A05',
  warning: '#FFC65C',
  danger: '#FF7A8A',
  ratingIcon: '#FFC65C',
};

export type ThemeColors = typeof darkColors;

const lightColors: ThemeColors = {
  background: '#F7F4EF',
  surface: '#FFFFFF',
  surfaceRaised: '#ECE7DE',
  surfaceSelected: '#FFFFFF',
  separator: '#E6E1D8',
  text: '#17141C',
  textSecondary: '#655F6E',
  accent: '#BF3311',
  accentMuted: '#E4A99B',
  onAccent: '#FFFFFF',
  warning: '#8F5B00',
  danger: '#B81E3C',
  ratingIcon: '#C27C00',
};

/** Colors that are the same in both themes, because they lie on cover art, photos or the camera. */
export const fixedColors = {
  onMedia: '#FFFFFF',
  onMediaSecondary: 'rgba(255, 255, 255, 0.85)',
  onMediaAccent: darkColors.ratingIcon,
  mediaBackground: darkColors.background,
  mediaSurface: darkColors.surface,
  mediaOverlay: 'rgba(20, 18, 26, 0.78)',
  mediaSeparator: 'rgba(255, 255, 255, 0.28)',
  ticketPaper: '#FFF8EA',
  calendarAction: '#3B63E0',
  routeAction: '#0B7F72',
  deleteAction: '#B81E3C',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { image: 12, button: 14, card: 16, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';

export const displayFonts = {
  bold: 'BricolageGrotesque_700Bold',
  extraBold: 'BricolageGrotesque_800ExtraBold',
};

export const textStyles = StyleSheet.create({
  title: { fontFamily: displayFonts.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  section: { fontFamily: displayFonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  card: { fontFamily: displayFonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.md },
  screenMargin: { paddingLeft: spacing.lg, paddingRight: spacing.lg },
  listHeader: { paddingLeft: spacing.lg, paddingRight: spacing.lg, paddingBottom: spacing.sm },
  /** Covers the parent without receiving touches. */
  passiveOverlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const darkTheme: Theme = { isDark: true, colors: darkColors };
const lightTheme: Theme = { isDark: false, colors: lightColors };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export type ColorName = keyof ThemeColors | keyof typeof fixedColors;

const darkPalette = { ...darkColors, ...fixedColors };
const lightPalette = { ...lightColors, ...fixedColors };

export function useColor(colorName: ColorName): string {
  return (useTheme().isDark ? darkPalette : lightPalette)[colorName];
}
