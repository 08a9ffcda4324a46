import type { Colors } from '@/constants/colors';
import { ILLUSTRATION_COLORS, type IllustrationColors } from '@/constants/illustrationColors';
import { useTheme } from '@/lib/hooks/useTheme';

/** Returns the theme's colours merged with the illustration colours of the same scheme. */
export function useIllustrationColors(): Colors & IllustrationColors {
  const { colors, colorScheme } = useTheme();
  return { ...colors, ...ILLUSTRATION_COLORS[colorScheme] };
}
