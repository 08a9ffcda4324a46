import type { ColorScheme } from './colors';

const DARK_ARTWORK_COLORS = {
  /** Translucent, so that it shows on every surface. */
  vignette: '#F2AE721A',
  paper: '#4A3729',
  paperShade: '#33251B',
  cover: '#B4552E',
  highlight: '#DD9150',
  foliage: '#4F6B45',
  foliageSoft: '#3C412A',
  hair: '#24140A',
};

export type ArtworkColors = typeof DARK_ARTWORK_COLORS;

const LIGHT_ARTWORK_COLORS: ArtworkColors = {
  vignette: '#E9A35F2E',
  paper: '#FFFFFF',
  paperShade: '#F0E3D0',
  cover: '#C9683C',
  highlight: '#F2A053',
  foliage: '#9DB884',
  foliageSoft: '#D5DAB4',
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
