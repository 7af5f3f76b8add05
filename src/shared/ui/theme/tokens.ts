export const LIGHT_COLORS = {
  background: '#FAFBFC',
  card: '#FFFFFF',
  foreground: '#0F172A',
  muted: '#F1F5F9',
  'muted-foreground': '#5B6B82',
  border: '#E2E8F0',
  primary: '#2563EB',
  'primary-foreground': '#FFFFFF',
  banner: '#2563EB',
  'banner-foreground': '#FFFFFF',
  'banner-track': '#5C8AF0',
  accent: '#DBEAFE',
  'accent-foreground': '#1E3A8A',
  selection: '#EFF6FF',
  success: '#15803D',
  'success-surface': '#DCFCE7',
  warning: '#92400E',
  'warning-surface': '#FEF3C7',
  destructive: '#B91C1C',
  'destructive-surface': '#FEE2E2',
  scrim: '#0F172A80',
  'tile-yellow': '#FEF3C7',
  'tile-violet': '#EDE9FE',
  'tile-blue': '#E0F2FE',
  'tile-rose': '#FFE4E6',
  'tile-neutral': '#FFFFFF',
  thumbnail: '#F1F5F9',
  done: '#BBF7D0',
  'done-foreground': '#14532D',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const DARK_COLORS: ThemeColors = {
  background: '#0F172A',
  card: '#1E293B',
  foreground: '#F8FAFC',
  muted: '#334155',
  'muted-foreground': '#A8B5C7',
  border: '#334155',
  primary: '#60A5FA',
  'primary-foreground': '#0F172A',
  banner: '#2563EB',
  'banner-foreground': '#FFFFFF',
  'banner-track': '#5C8AF0',
  accent: '#1E3A8A',
  'accent-foreground': '#DBEAFE',
  selection: '#1E3054',
  success: '#86EFAC',
  'success-surface': '#14532D',
  warning: '#FCD34D',
  'warning-surface': '#573A0B',
  destructive: '#FCA5A5',
  'destructive-surface': '#6B1D1D',
  scrim: '#000000A6',
  'tile-yellow': '#4F3D17',
  'tile-violet': '#40357A',
  'tile-blue': '#16425F',
  'tile-rose': '#6B2C3E',
  'tile-neutral': '#475569',
  thumbnail: '#64748B',
  done: '#14532D',
  'done-foreground': '#DCFCE7',
};

export const CHART_COLORS = [
  '#3B82F6',
  '#FB923C',
  '#22C55E',
  '#A855F7',
  '#EC4899',
  '#64748B',
] as const;

export const FONT_SIZES = {
  reading: 40,
  display: 32,
  hero: 28,
  title: 24,
  tile: 22,
  heading: 20,
  large: 18,
  row: 16,
  body: 14,
  detail: 13,
  caption: 12,
};

export type FontSize = keyof typeof FONT_SIZES;

/** Headlines grow less than body text with the phone's text size, as they do in both systems. */
export const MAX_FONT_SCALES: Partial<Record<FontSize, number>> = {
  reading: 1.1,
  display: 1.25,
  hero: 1.3,
  title: 1.5,
  tile: 1.6,
  heading: 1.7,
};

/** A header stays on screen while its content scrolls, so its growth is limited. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** A surface colour with a content colour that has a contrast of at least 4.5 on it. */
export const TONES = {
  neutral: { surface: 'muted', content: 'foreground' },
  accent: { surface: 'accent', content: 'accent-foreground' },
  success: { surface: 'success-surface', content: 'success' },
  warning: { surface: 'warning-surface', content: 'warning' },
  destructive: { surface: 'destructive-surface', content: 'destructive' },
} as const;

export type Tone = keyof typeof TONES;
