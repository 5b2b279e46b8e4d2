const lightColors = {
  background: '#f8f9f7',
  surface: '#fafafa',
  inputBackground: '#f2f2f2',
  chipBackground: '#e4e6e8',
  primary: '#81ef90',
  onPrimary: '#000000',
  primaryContainer: '#e2f7e3',
  primaryText: '#176b48',
  text: '#232835',
  secondaryText: '#5b6470',
  error: '#b8232a',
  errorContainer: '#fce8e8',
  warning: '#6f4a00',
  warningContainer: '#fdf0cf',
  gradientStart: '#b7f8d1',
  backdrop: '#00000080',
  onBackdrop: '#ffffff',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#121217',
  surface: '#1e1e24',
  inputBackground: '#2f2f36',
  chipBackground: '#2c3036',
  primary: '#00e594',
  onPrimary: '#000000',
  primaryContainer: '#00331c',
  primaryText: '#00c27a',
  text: '#e4e4e7',
  secondaryText: '#9ca3af',
  error: '#ff7b7d',
  errorContainer: '#3d1618',
  warning: '#f5cd72',
  warningContainer: '#3a2c08',
  gradientStart: '#07503f',
  backdrop: '#000000a6',
  onBackdrop: '#ffffff',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const metrics = {
  columnWidth: 500,
  wideColumnWidth: 960,
  screenMargin: 15,
  contentTopPadding: 4,
  cardRadius: 20,
  cardPadding: 16,
  cardGap: 20,
  coverAspectRatio: 2,
  pillRadius: 999,
  touchTarget: 44,
  inputHeight: 48,
  gradientHeight: 300,
  tabBarHeight: 60,
  tabBarOffset: 12,
  shadow: '0px 3px 13px rgba(0, 0, 0, 0.08)',
} as const;
