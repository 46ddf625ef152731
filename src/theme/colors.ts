import type { AccentId } from '@/core/settings/settingsSchema';

export const WHITE = '#FFFFFF';
export const NEAR_BLACK = '#111114';

export interface ThemeColors {
  page: string;
  sheet: string;
  card: string;
  control: string;
  border: string;
  switchTrack: string;
  thumb: string;
  backdrop: string;
  text: string;
  mutedText: string;
  errorText: string;
  danger: string;
  textOnDanger: string;
  accent: string;
  accentText: string;
  textOnAccent: string;
}

const SHARED_COLORS = {
  thumb: WHITE,
  danger: '#D92D3A',
  textOnDanger: WHITE,
  textOnAccent: NEAR_BLACK,
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  page: '#000000',
  sheet: '#0C0C0E',
  card: '#16161A',
  control: '#26262C',
  border: '#26262C',
  switchTrack: '#45454E',
  backdrop: '#000000A6',
  text: '#F7F7F8',
  mutedText: '#A1A1AD',
  errorText: '#FF7A85',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: WHITE,
  sheet: WHITE,
  card: '#F5F5F7',
  control: '#E6E6EB',
  border: '#E6E6EB',
  switchTrack: '#BDBDC5',
  backdrop: '#00000073',
  text: NEAR_BLACK,
  mutedText: '#5F6270',
  errorText: '#C21F30',
};

/** `fill` is also the accent's text color in the dark theme. */
export const ACCENTS: Record<AccentId, { fill: string; lightThemeText: string }> = {
  apricot: { fill: '#FFC38F', lightThemeText: '#A34E08' },
  mint: { fill: '#9FE3C5', lightThemeText: '#0B6E4A' },
  sky: { fill: '#A9D3FF', lightThemeText: '#1A5FB4' },
  lilac: { fill: '#CDBEFF', lightThemeText: '#6443C9' },
  lemon: { fill: '#EFE58B', lightThemeText: '#6B6100' },
};
