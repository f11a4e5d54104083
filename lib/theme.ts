import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  bar: '#FFFFFF',
  fill: '#F3F4F6',
  divider: '#E5E7EB',
  text: '#1F2937',
  secondary: '#6B7280',
  secondaryOnFill: '#4B5563',
  muted: '#6B7280',
  /** Under a white label. For blue text and icons use `link`. */
  action: '#2563EB',
  link: '#2563EB',
  tint: '#EBF4FF',
  success: '#047857',
  pro: '#7C3AED',
  proTint: '#F0F0FF',
  warning: '#92400E',
  danger: '#DC2626',
  /** Under a white label. */
  dangerFill: '#DC2626',
  white: '#FFFFFF',
  amber: '#F59E0B',
  onAmber: '#1F2937',
  scrim: 'rgba(0, 0, 0, 0.5)',
  trackOnGradient: 'rgba(255, 255, 255, 0.3)',
  camera: '#0B1220',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#1F2937',
  card: '#111827',
  bar: '#0B1220',
  fill: '#374151',
  divider: '#374151',
  text: '#F9FAFB',
  secondary: '#D1D5DB',
  secondaryOnFill: '#D1D5DB',
  muted: '#9CA3AF',
  link: '#60A5FA',
  tint: '#1E3A5F',
  success: '#10B981',
  pro: '#A78BFA',
  proTint: '#2E1065',
  warning: '#FCD34D',
  danger: '#F87171',
};

export const gradient = ['#5A67D8', '#764BA2'] as const;

/** Discs under a white icon, the same in both schemes. */
export const discColors = {
  blue: '#2563EB',
  green: '#059669',
  amber: '#D97706',
  violet: '#7C3AED',
} as const;

export const statusColors = {
  good: { text: '#065F46', fill: '#D1FAE5' },
  warning: { text: '#92400E', fill: '#FEF3C7' },
  bad: { text: '#991B1B', fill: '#FEE2E2' },
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  section: { fontSize: 18, lineHeight: 26, weight: 'semibold' },
  barTitle: { fontSize: 20, lineHeight: 28, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  hero: { fontSize: 28, lineHeight: 36, weight: 'bold' },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, wide: 32, huge: 40 } as const;
export const radius = { small: 8, medium: 12, large: 16, bubble: 20, full: 999 } as const;

export const shadows = {
  listCard: '0 1px 2px rgba(0, 0, 0, 0.05)',
  card: '0 2px 4px rgba(0, 0, 0, 0.1)',
  button: '0 4px 8px rgba(37, 99, 235, 0.3)',
  dialog: '0 10px 20px rgba(0, 0, 0, 0.3)',
} as const;

export const TOUCH_TARGET = 44;
/** Keeps a tablet's or a desktop browser's lines readable. */
export const MAX_CONTENT_WIDTH = 640;

export const useIsDark = (): boolean => useColorScheme() === 'dark';
export const useColors = (): Colors => (useIsDark() ? dark : light);

/** Builds a component's styles once for each scheme, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
