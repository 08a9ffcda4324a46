import { createContext, use, type ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/lib/hooks/useTheme';

/** Replaces the variants' font scale limits for all text below it, unless it is undefined. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const inheritedMaxFontScale = use(MaxFontScaleContext);
  const maxFontScale = maxFontSizeMultiplier ?? inheritedMaxFontScale ?? MAX_FONT_SCALES[variant];
  const isFontScaleLimited = maxFontScale !== undefined && PixelRatio.getFontScale() > maxFontScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      android_hyphenationFrequency="normal"
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        // Android scales lineHeight without the limit.
        Platform.OS === 'android' && isFontScaleLimited && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
