import { Platform, useColorScheme } from 'react-native';

const AWARD_COLORS = { gold: '#F2C94C', silver: '#D3D8E0', bronze: '#DDA47E', onAward: '#2A1E05' };

export const LIGHT_COLORS = {
  background: '#F6F1E6',
  surface: '#FFFDF8',
  pressed: '#EAE3D2',
  border: '#DDD4C0',
  controlBorder: '#8B8777',
  backdrop: '#0C142499',
  header: '#14213D',
  onHeader: '#FBF6EA',
  text: '#14213D',
  textSecondary: '#535D75',
  primary: '#14213D',
  onPrimary: '#FFFDF8',
  accent: '#80590F',
  accentSurface: '#F7ECD0',
  danger: '#AE2A22',
  dangerSurface: '#FAE6E1',
  success: '#1B6742',
  successSurface: '#E0F0E4',
  ...AWARD_COLORS,
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0C1424',
  surface: '#151F36',
  pressed: '#243050',
  border: '#2B3652',
  controlBorder: '#6B7694',
  backdrop: '#000000B3',
  header: '#101A30',
  onHeader: '#F1ECE0',
  text: '#F1ECE0',
  textSecondary: '#A9B1C5',
  primary: '#E9E2D0',
  onPrimary: '#14213D',
  accent: '#D9B064',
  accentSurface: '#2F2C2A',
  danger: '#FF9C92',
  dangerSurface: '#3D1F26',
  success: '#7FD6A4',
  successSurface: '#15342D',
  ...AWARD_COLORS,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof SPACING;

export const CORNER_RADIUS = 6;
export const MIN_TARGET_SIZE = 44;
export const TITLE_FONT_FAMILY = Platform.select({ ios: 'Hiragino Mincho ProN', default: 'serif' });

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
