const NAVY = '#0A1628';
const GOLD = '#D4AF37';
const WHITE = '#FFFFFF';

const FIXED_COLORS = {
  gold: GOLD,
  onGold: NAVY,
  destructive: '#C62828',
  onDestructive: WHITE,
  scrim: '#00000099',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  page: NAVY,
  card: '#1A2F4A',
  border: '#2A3F5A',
  divider: '#1A2F4A',
  toast: '#1E3A5F',
  connector: '#5079AC',
  text: WHITE,
  secondary: '#B8C5D6',
  muted: '#96A4B6',
  accent: GOLD,
  info: '#5899DC',
  pink: '#E16FA3',
  teal: '#00BCD4',
  success: '#4CAF50',
  warning: '#FF9800',
  danger: '#FF8585',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  ...FIXED_COLORS,
  page: '#F7F4EC',
  card: WHITE,
  border: '#E9E4D6',
  divider: '#E9E4D6',
  toast: WHITE,
  connector: '#7C8AA0',
  text: NAVY,
  secondary: '#3A5070',
  muted: '#56667C',
  accent: '#7A6010',
  info: '#1565C0',
  pink: '#AD1457',
  teal: '#006D7A',
  success: '#27702B',
  warning: '#9A5200',
  danger: '#B71C1C',
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const SEX_COLORS = { m: 'info', f: 'pink', x: 'teal', u: 'muted' } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xl: 32 } as const;
export const RADII = { sm: 8, md: 12, dialog: 16, pill: 22, sheet: 24 } as const;

export const TEXT_STYLES = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700', letterSpacing: 2 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  strongLabel: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  section: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 760;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.6;

/** Returns `hexColor` (`#RRGGBB`) at `opacity`. */
export function tintColor(hexColor: string, opacity = 0.12): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
