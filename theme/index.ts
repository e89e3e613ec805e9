import type { AlertLevel } from '@copriti/core/alerts';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  text: '#000000',
  textSecondary: '#666666',
  divider: '#DEDEDE',
  surface: '#F3F3F3',
  rain: '#1769E0',
  /** Too light for text. */
  sun: '#F5A800',
  success: '#0B7A3E',
  danger: '#C8102E',
  scrim: '#00000066',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#000000',
  text: '#FFFFFF',
  textSecondary: '#9A9A9A',
  divider: '#303030',
  surface: '#161616',
  rain: '#5AA2FF',
  sun: '#FFC033',
  success: '#4CD484',
  danger: '#FF6B6B',
  scrim: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The same in both colour schemes. */
export const ALERT_COLORS: Record<AlertLevel, { background: string; text: string }> = {
  yellow: { background: '#FFD60A', text: '#000000' },
  orange: { background: '#FF8A1F', text: '#000000' },
  red: { background: '#C8102E', text: '#FFFFFF' },
};

export const FONT_FAMILIES = { regular: 'PublicSans_400Regular', emphasized: 'PublicSans_600SemiBold' };

/** `maxScale` caps the system font scale, so that one word of a large style still fits a narrow screen. */
export const TEXT_STYLES = {
  temperature: { fontSize: 80, lineHeight: 80, maxScale: 1 },
  display: { fontSize: 40, lineHeight: 44, maxScale: 1.25 },
  headline: { fontSize: 26, lineHeight: 32, maxScale: 1.5 },
  title: { fontSize: 20, lineHeight: 26, maxScale: 1.75 },
  body: { fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  headerTitle: { fontSize: 20, lineHeight: 24, maxScale: 1.2 },
  headerSubtitle: { fontSize: 13, lineHeight: 16, maxScale: 1.4 },
  tabLabel: { fontSize: 11, lineHeight: 14, maxScale: 1.2 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const SCREEN_PADDING = 24;
export const CARD_RADIUS = 16;
export const OUTLINE_WIDTH = 1.5;
export const TOUCH_TARGET_SIZE = 48;
