import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { xs: 4, badge: 6, control: 8, card: 12, sheet: 16, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
/** Content stays readable on tablets and in a desktop browser. */
export const MAX_CONTENT_WIDTH = 640;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 56 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Fills are the same in both schemes, and all carry `onFill` text. */
export const fills = {
  primary: '#9333EA',
  danger: '#DC2626',
  success: '#15803D',
  position: '#2563EB',
  onFill: '#FFFFFF',
  black: '#000000',
} as const;

export const floatingShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' } as const;

const dark = {
  scheme: 'dark' as 'dark' | 'light',
  background: '#09090B',
  surface: '#18181B',
  raised: '#27272A',
  border: '#27272A',
  /** The edge of a field or switch: 3:1 against the surfaces. */
  outline: '#71717A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#FAFAFA',
  muted: '#A1A1AA',
  accent: '#C084FC',
  danger: '#F87171',
  warning: '#FBBF24',
  success: '#4ADE80',
  info: '#60A5FA',
};
export type Palette = typeof dark;

const light: Palette = {
  scheme: 'light',
  background: '#FFFFFF',
  surface: '#F4F4F5',
  raised: '#E4E4E7',
  border: '#E4E4E7',
  outline: '#71717A',
  scrim: 'rgba(9, 9, 11, 0.45)',
  text: '#18181B',
  muted: '#52525B',
  accent: '#7E22CE',
  danger: '#A61B1B',
  warning: '#92400E',
  success: '#166534',
  info: '#1D4ED8',
};

export const palettes = { dark, light };

/** Colours for text and icons. Each passes WCAG AA on every surface, and on its own tint. */
export const TONES = ['text', 'muted', 'accent', 'danger', 'warning', 'success', 'info'] as const;
export type Tone = (typeof TONES)[number];

/** The colour at 12%, for icon tiles, badges and banners. */
export const tint = (hex: string): string => `${hex}1F`;
