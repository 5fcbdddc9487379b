const light = {
  page: '#FAF7F0',
  surface: '#FFFFFF',
  sheet: '#FAF7F0',
  well: '#EFEAE0',
  /** The chosen option, lifted out of a well. */
  raised: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.9)',
  ink: '#2B2824',
  onInk: '#FAF7F0',
  muted: '#6B655C',
  coral: '#C23B33',
  star: '#B87400',
};

const dark: Palette = {
  page: '#000000',
  surface: '#1C1C1E',
  sheet: '#1C1C1E',
  well: '#2C2C2E',
  raised: '#505054',
  glass: 'rgba(28, 28, 30, 0.9)',
  ink: '#FAF7F0',
  onInk: '#2B2824',
  muted: '#A8A49C',
  coral: '#FF7A70',
  star: '#FFB340',
};

/** For what floats over a photo, the same in both themes. */
const overPhotos = {
  night: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shade: 'rgba(0, 0, 0, 0.35)',
  clear: 'rgba(0, 0, 0, 0)',
  /** For text, where Android reads `clear` as no colour and draws black. */
  unseen: 'rgba(255, 255, 255, 0)',
  toast: '#1F1E1C',
  onPhoto: '#FFFFFF',
  onToastMuted: '#C4C0B8',
  onToastGood: '#5AD07E',
  onToastBad: dark.coral,
};

type Palette = typeof light;
export type Colors = Palette & typeof overPhotos;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

export const COLORS: Record<Scheme, Colors> = {
  light: { ...light, ...overPhotos },
  dark: { ...dark, ...overPhotos },
};

export const RADIUS = { photo: 14, button: 16, card: 20, panel: 24, round: 999 };
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const FLOATING_SHADOW = '0 4px 20px rgba(0, 0, 0, 0.14)';

export const TYPE = {
  title: { size: 28, weight: '700' },
  headline: { size: 22, weight: '700' },
  section: { size: 17, weight: '700' },
  body: { size: 15, weight: '400' },
  caption: { size: 13, weight: '400' },
  tab: { size: 11, weight: '600' },
} as const;

export const FONT_FAMILY = { en: 'Inter', ko: 'Pretendard' };
export const FONT_SCALE = { s: 0.9, m: 1, l: 1.15, xl: 1.3 };
