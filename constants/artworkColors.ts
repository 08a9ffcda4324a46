import type { ColorScheme } from './colors';

const DARK_ARTWORK_COLORS = {
  /** Translucent, so that it shows on every surface. */
  vignette: '#F2AE721A',
  paper: '#4A3729',
  paperShade: '#33251B',
  ruling: '#8A735E',
  cover: '#B4552E',
  coverMark: '#FBE3C4',
  highlight: '#EE9C52',
  highlightShade: '#B87338',
  marker: '#FF7A45',
  markerRing: '#FFF6EA',
  foliage: '#66855A',
  brass: '#DDAA45',
  ink: '#24140A',
  figureSkin: '#845A40',
  figureSkinShade: '#67432E',
  hair: '#33200F',
  shirt: '#587F91',
  shorts: '#36545F',
};

export type ArtworkColors = typeof DARK_ARTWORK_COLORS;

const LIGHT_ARTWORK_COLORS: ArtworkColors = {
  vignette: '#E9A35F2E',
  paper: '#FFFFFF',
  paperShade: '#F0E3D0',
  ruling: '#D6C3AA',
  cover: '#C9683C',
  coverMark: '#FFF1DC',
  highlight: '#F2994A',
  highlightShade: '#C9783A',
  marker: '#DB5420',
  markerRing: '#FFFFFF',
  foliage: '#9DB884',
  brass: '#F7CB66',
  ink: '#2E1D12',
  figureSkin: '#F4D9C0',
  figureSkinShade: '#E6BC9A',
  hair: '#8A5532',
  shirt: '#CFE5EE',
  shorts: '#7FAABD',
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
