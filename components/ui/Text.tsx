import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/lib/hooks/useTheme';

/** Limits the font scale of all text below it. Undefined applies the limit of each variant. */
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
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      android_hyphenationFrequency="normal"
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
