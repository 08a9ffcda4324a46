import { ARTWORK_COLORS, type ArtworkColors } from '@/constants/artworkColors';
import type { Colors } from '@/constants/colors';
import { useTheme } from '@/lib/hooks/useTheme';

/** Returns the theme's colours together with the fills that only drawings use. */
export function useArtworkColors(): Colors & ArtworkColors {
  const { colors, colorScheme } = useTheme();
  return { ...colors, ...ARTWORK_COLORS[colorScheme] };
}
