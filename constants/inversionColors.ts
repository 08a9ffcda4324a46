/** The difference between white and a colour is the inverse of that colour. */
export const INVERSION_BLEND_COLOR = '#FFFFFF';
