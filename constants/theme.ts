import type { TextStyle } from 'react-native';

const light = {
  desk: '#f5f4f0',
  page: '#ffffff',
  text: '#11181C',
  muted: '#59636a',
  tint: '#086f92',
  onTint: '#ffffff',
  tintWash: '#e4f2f7',
  rule: '#e9ecef',
  field: '#f8f9fa',
  border: '#d5d9dc',
  pencil: '#7d868c',
  thumb: '#ffffff',
  accent: '#e8551f',
  onAccent: '#ffffff',
  highlight: '#fff5d6',
  done: '#27702b',
  doneWash: '#e7f4e8',
  warning: '#8a5300',
  warningWash: '#fff0d9',
  danger: '#c21f31',
  dangerWash: '#fdeaec',
  loadLight: '#3d9a41',
  loadMedium: '#c77c00',
  loadHeavy: '#e02d3f',
  snackbar: '#20282d',
  onSnackbar: '#ffffff',
  snackbarAction: '#8adcf5',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  desk: '#1a1a1a',
  page: '#2c2c2c',
  text: '#ECEDEE',
  muted: '#b0b6ba',
  tint: '#6fd0ec',
  onTint: '#0b2630',
  tintWash: '#1f3d47',
  rule: '#404040',
  field: '#1a1a1a',
  border: '#505050',
  pencil: '#90979c',
  thumb: '#ECEDEE',
  accent: '#FF6B35',
  onAccent: '#1a1a1a',
  highlight: '#433b20',
  done: '#7dd381',
  doneWash: '#233b25',
  warning: '#ffc466',
  warningWash: '#453518',
  danger: '#ff97a0',
  dangerWash: '#4a2529',
  loadLight: '#4CAF50',
  loadMedium: '#ffb020',
  loadHeavy: '#ff4757',
  snackbar: '#ECEDEE',
  onSnackbar: '#11181C',
  snackbarAction: '#075f7d',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };

export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, pageGap: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { mark: 4, page: 8, control: 8, dialog: 16, chip: 22, round: 999 } as const;

export const SIZE = {
  line: 1,
  boldLine: 2,
  pageEdge: 4,
  smallIcon: 16,
  icon: 22,
  largeIcon: 28,
  checkbox: 22,
  target: 44,
  tabBar: 56,
  roundButton: 34,
  timeGutter: 62,
  dialog: 400,
  column: 680,
  /** From this window width, two pages lie side by side. */
  spread: 760,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;

export const SHADOW = { page: '0 2px 6px rgba(0, 0, 0, 0.08)', floating: '0 4px 10px rgba(0, 0, 0, 0.25)' } as const;

/** For marks on a photo, which is the same in both themes. The halo parts them from a dark one. */
export const ON_PICTURE = {
  item: { borderColor: light.tint, backgroundColor: 'rgba(40, 170, 215, 0.16)' },
  doubt: { borderColor: light.warning, backgroundColor: 'rgba(255, 176, 32, 0.24)' },
  chosen: { borderColor: light.accent, backgroundColor: 'rgba(255, 107, 53, 0.12)' },
  halo: '0 0 0 1px rgba(255, 255, 255, 0.7)',
  shade: 'rgba(0, 0, 0, 0.4)',
} as const;

export const PAGE_TURN_MS = 250;

export const TYPE = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  pencil: { fontSize: 16, lineHeight: 24, fontStyle: 'italic' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  /** Only where seven days share a phone's width. */
  tiny: { fontSize: 10, lineHeight: 12, fontWeight: '500', letterSpacing: -0.2 },
  capitals: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TypeName = keyof typeof TYPE;

export const TEXT_SCALES = { small: 0.9, regular: 1, large: 1.15, largest: 1.35 } as const;
