export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#140D08',
  surface: '#211710',
  surfaceRaised: '#2F2219',
  separator: '#3A2C21',
  /** Outlines of unselected controls; at least 3:1 on `surface`. */
  outline: '#7D6B59',
  text: '#F3EADD',
  textSecondary: '#B9AA96',
  accent: '#F2AE72',
  onAccent: '#24140A',
  accentSoft: '#45301E',
  green: '#6FD398',
  greenSoft: '#243122',
  yellow: '#F3DA57',
  yellowSoft: '#3A3116',
  red: '#FF7F73',
  redSoft: '#3B211B',
  backdrop: '#000000A6',
  switchThumb: '#FFFFFF',
  illustrationStroke: '#F3EADD',
  skinFill: '#4A3325',
  tickBodyFill: '#B4552E',
  tickShieldFill: '#2A160C',
  toolFill: '#6E9DB3',
  toolShadeFill: '#46707F',
};

export type Colors = typeof DARK_COLORS;
export type ColorToken = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#FAF4EB',
  surface: '#FFFFFF',
  surfaceRaised: '#F3EADD',
  separator: '#E6DACA',
  outline: '#9E8C78',
  text: '#24170E',
  textSecondary: '#6B5A49',
  accent: '#9A4A14',
  onAccent: '#FFFFFF',
  accentSoft: '#F8E3CE',
  green: '#1B7043',
  greenSoft: '#E1F0E6',
  yellow: '#7A6200',
  yellowSoft: '#FBF0C2',
  red: '#B9281E',
  redSoft: '#FAE5E2',
  backdrop: '#140D088C',
  switchThumb: '#FFFFFF',
  illustrationStroke: '#2E1D12',
  skinFill: '#F4D9C0',
  tickBodyFill: '#C9683C',
  tickShieldFill: '#3A2013',
  toolFill: '#B4D5E3',
  toolShadeFill: '#7FAABD',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
