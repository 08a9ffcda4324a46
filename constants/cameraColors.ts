/** Colours over a camera preview or a photo. They are the same in both colour schemes. */
export const OVERLAY_COLORS = {
  /** Keeps the dark scheme's text above 4.5:1 over a white picture. */
  controlFill: '#140D08D9',
  maskFill: '#140D0899',
  guideStroke: '#FFFFFF',
  guideShadowStroke: '#140D0840',
};

export const ENGORGED_TICK_COLORS = {
  bodyFill: '#A39C90',
  shadeFill: '#857D71',
  highlightStroke: '#CFC9BE',
};
