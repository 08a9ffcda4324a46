import type { ColorScheme } from './colors';

const DARK_ARTWORK_COLORS = {
  /** Translucent, so that it shows on every surface. */
  vignette: '#F2AE721A',
  paper: '#4A3729',
  paperShade: '#33251B',
  ruling: '#8A735E',
  cover: '#B4552E',
  coverMark: '#FBE3C4',
  highlight: '#DD9150',
  foliage: '#66855A',
  brass: '#DDAA45',
  onBrass: '#24140A',
  scanLine: '#8FC1D8',
  hair: '#24140A',
};

export type ArtworkColors = typeof DARK_ARTWORK_COLORS;

const LIGHT_ARTWORK_COLORS: ArtworkColors = {
  vignette: '#E9A35F2E',
  paper: '#FFFFFF',
  paperShade: '#F0E3D0',
  ruling: '#D6C3AA',
  cover: '#C9683C',
  coverMark: '#FFF1DC',
  highlight: '#F2A053',
  foliage: '#9DB884',
  brass: '#F7CB66',
  onBrass: '#2E1D12',
  scanLine: '#5B93AD',
  hair: '#7A4A2B',
};

export const ARTWORK_COLORS: Record<ColorScheme, ArtworkColors> = {
  light: LIGHT_ARTWORK_COLORS,
  dark: DARK_ARTWORK_COLORS,
};

/** Skin and a tick as the inverted camera preview shows them, in either theme. */
export const INVERTED_PREVIEW_COLORS = {
  skin: '#1F4A70',
  redness: '#2B8C96',
  tickBody: '#8FD0EA',
  tickShield: '#E4F5FB',
  outline: '#F4FBFD',
};
