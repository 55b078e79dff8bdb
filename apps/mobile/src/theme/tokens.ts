/** Colours that are the same in both themes: they sit on the brand's violet or in the recorder. */
const constant = {
  white: '#FFFFFF',
  whiteMuted: '#E9DEFB',
  glass: 'rgba(255, 255, 255, 0.14)',
  brand: '#6739B7',
  record: '#DC2626',
  live: '#F87171',
  level: '#34D399',
  scrim: 'rgba(18, 8, 36, 0.55)',
};

const light = {
  ...constant,
  pageTop: '#EDE5F7',
  pageBottom: '#FFFFFF',
  card: '#FFFFFF',
  primary: '#6739B7',
  onPrimary: '#FFFFFF',
  brandFrom: '#6E36BE',
  brandTo: '#370382',
  tint: '#EEE8FF',
  accent: '#E8D5FF',
  tabBar: '#E8D5FF',
  ink: '#1A1A1A',
  muted: '#585D69',
  hairline: '#E5E7EB',
  outline: '#8A8F9C',
  faint: '#F3F4F6',
  wave: '#CDBBEC',
  star: '#B45309',
  marker: '#D97706',
  good: '#065F46',
  goodSoft: '#D1FAE5',
  waiting: '#92400E',
  waitingSoft: '#FEF3C7',
  bad: '#B91C1C',
  badSoft: '#FFE2E2',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...constant,
  pageTop: '#1C102C',
  pageBottom: '#121214',
  card: '#241C33',
  primary: '#B79CFF',
  onPrimary: '#1C102C',
  brandFrom: '#7C4DDB',
  brandTo: '#4C1D95',
  tint: '#2F2150',
  accent: '#3B2A5E',
  tabBar: '#2A1D44',
  ink: '#FFFFFF',
  muted: '#A5A2B0',
  hairline: '#38314A',
  outline: '#77718A',
  faint: '#1D1729',
  wave: '#4B3C6B',
  star: '#FBBF24',
  marker: '#F59E0B',
  good: '#6EE7B7',
  goodSoft: '#0F3326',
  waiting: '#FCD34D',
  waitingSoft: '#3B2A0B',
  bad: '#FCA5A5',
  badSoft: '#401616',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export type ColorPair = readonly [from: string, to: string];

/** Behind the sign-in screen and the app's icon. */
export const stageGradient: ColorPair = ['#8B5CF6', '#370382'];

/** What song tiles and avatars are painted with. White text holds on each. */
export const tileGradients: readonly [ColorPair, ...ColorPair[]] = [
  ['#8250EE', '#4C1D95'],
  ['#DB2777', '#7E22CE'],
  ['#0E7490', '#4338CA'],
  ['#C2410C', '#BE185D'],
  ['#047857', '#155E75'],
  ['#2563EB', '#6D28D9'],
];

export const shadows = {
  card: { boxShadow: '0 0 16px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 4px 14px rgba(24, 6, 56, 0.16)' },
};

/** On a tablet, content keeps to a column this wide. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
