import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.2;
const MAX_LARGE_FONT_SCALE = 1.5;

/** True when the system font size is too large for text in narrow, side-by-side layouts. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** True when the text of a row also needs the width of its decorative icon or picture. */
export function useHasExtraLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_LARGE_FONT_SCALE;
}
