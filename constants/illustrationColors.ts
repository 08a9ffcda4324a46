import type { ColorScheme } from './colors';

const DARK_ILLUSTRATION_COLORS = {
  skinShadeFill: '#3F2A1E',
  skinDetailStroke: '#85654F',
  biteFill: '#C9584C',
  handFill: '#8A5E42',
  handShadeFill: '#6F4932',
  nailFill: '#CFA288',
  tickShadeFill: '#8F3F20',
  tickHighlightFill: '#DB8557',
  toolHighlightFill: '#A9CBDA',
  toolDetailStroke: '#23404C',
  cordStroke: '#8FD0EE',
  remnantFill: '#0B0604',
  lensFill: '#26333A',
  paperFill: '#3D2E23',
  oilFill: '#D9AE3B',
  flameFill: '#F08A3C',
  flameCoreFill: '#FBE08A',
  woodFill: '#B98B58',
  woodShadeFill: '#6B4522',
  shadowFill: '#00000040',
  magnifiedSkinFill: '#8F6346',
  moleFill: '#3F2314',
  moleHighlightFill: '#6B4129',
  scabFill: '#6B231B',
  scabShadeFill: '#41140F',
  hairStrandStroke: '#80593A',
  scleraFill: '#E4DCD0',
  fatFill: '#85672F',
  bloodFill: '#B8382F',
  bacteriaStroke: '#8FD0EE',
};

export type IllustrationColors = typeof DARK_ILLUSTRATION_COLORS;

const LIGHT_ILLUSTRATION_COLORS: IllustrationColors = {
  skinShadeFill: '#EECBAD',
  skinDetailStroke: '#C49E7F',
  biteFill: '#DE6F62',
  handFill: '#EDBF9B',
  handShadeFill: '#DDA57D',
  nailFill: '#FDEDE3',
  tickShadeFill: '#A9502A',
  tickHighlightFill: '#E9A077',
  toolHighlightFill: '#E6F3F8',
  toolDetailStroke: '#3F6879',
  cordStroke: '#2A7396',
  remnantFill: '#1A0F09',
  lensFill: '#EDF6FA',
  paperFill: '#FFFDF9',
  oilFill: '#F5CE5B',
  flameFill: '#F5923E',
  flameCoreFill: '#FDE59A',
  woodFill: '#E5BF8A',
  woodShadeFill: '#96642F',
  shadowFill: '#7A45201F',
  magnifiedSkinFill: '#FAE6D3',
  moleFill: '#7C4A2B',
  moleHighlightFill: '#A87450',
  scabFill: '#9B3E2C',
  scabShadeFill: '#6B261B',
  hairStrandStroke: '#B98458',
  scleraFill: '#FFFFFF',
  fatFill: '#F9E2A4',
  bloodFill: '#C4392F',
  bacteriaStroke: '#2A7396',
};

/** Shading and material colours that extend the theme's illustration tokens. */
export const ILLUSTRATION_COLORS: Record<ColorScheme, IllustrationColors> = {
  light: LIGHT_ILLUSTRATION_COLORS,
  dark: DARK_ILLUSTRATION_COLORS,
};

export type SkinTone = 'light' | 'dark';

const LIGHT_SKIN_COLORS = {
  skinFill: '#F3D3BA',
  skinShadeFill: '#E7BE9F',
  nailFill: '#FCEBE2',
  rashFill: '#D6453F',
  reactionFill: '#D6453F',
  punctureFill: '#8F2A22',
  outlineStroke: '#A9795A',
  arrowStroke: '#5B2A14',
};

/** Skin and rash colours of the rash comparison. They are the same in both colour schemes. */
export const SKIN_TONE_COLORS: Record<SkinTone, typeof LIGHT_SKIN_COLORS> = {
  light: LIGHT_SKIN_COLORS,
  dark: {
    skinFill: '#80523A',
    skinShadeFill: '#6C432E',
    nailFill: '#BE907A',
    rashFill: '#3D1730',
    reactionFill: '#6B1A1A',
    punctureFill: '#240C14',
    outlineStroke: '#4A2B1B',
    arrowStroke: '#FBE6D0',
  },
};
