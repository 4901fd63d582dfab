import type { TextStyle } from 'react-native';

export const colours = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  sunken: '#F1F5F9',
  border: '#E2E8F0',
  /** Outlines an input, at a contrast of 3. */
  outline: '#8492A6',
  primary: '#4F46E5',
  tint: '#E0E7FF',
  text: '#1E293B',
  muted: '#526077',
  onFill: '#FFFFFF',
  highlight: '#FBBF24',
  scrim: 'rgba(15, 23, 42, 0.45)',
} as const;

/** Each `ink` keeps a contrast of 4.5 on its `wash`, its `tint` and white. */
export const tones = {
  primary: { ink: colours.primary, tint: colours.tint, wash: '#EEF2FF' },
  neutral: { ink: '#475569', tint: colours.border, wash: colours.sunken },
  info: { ink: '#0369A1', tint: '#D3ECFD', wash: '#EAF6FE' },
  success: { ink: '#166534', tint: '#CFF7DD', wash: '#E9FBEF' },
  /** Amber also marks a substitution. */
  warning: { ink: '#92400E', tint: '#FDEBB0', wash: '#FFF7DF' },
  danger: { ink: '#B91C1C', tint: '#FEE2E2', wash: '#FEF2F2' },
} as const;
export type Tone = keyof typeof tones;

/** A chart's lines, each at a contrast of 3 on white. */
export const seriesColours = [
  colours.primary,
  '#D97706',
  '#0D9488',
  '#DB2777',
  '#0284C7',
  '#4D7C0F',
  '#9333EA',
  '#475569',
] as const;

export const space = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28 } as const;
export type Space = keyof typeof space;

export const radii = { sm: 10, md: 14, lg: 18, pill: 999 } as const;

export const sizes = {
  /** The least height and width of anything that can be tapped. */
  target: 44,
  topBar: 68,
  sidebar: 260,
  /** From this window width the menu stays open as a sidebar. */
  wideWindow: 900,
  content: 960,
} as const;

export const typography = {
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '900' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '900' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  fine: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export const surfaces = {
  card: {
    backgroundColor: colours.card,
    borderColor: colours.border,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  floating: { boxShadow: '0 10px 30px rgba(15, 23, 42, 0.2)' },
} as const;
