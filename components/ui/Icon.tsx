import Ionicons from '@expo/vector-icons/Ionicons';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/lib/hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative symbol: SF Symbols on iOS, Ionicons on Android. The parent carries the label. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useTheme();
  if (Platform.OS === 'ios') {
    return (
      <Image
        aria-hidden
        source={`sf:${ICONS[name].sfSymbol}`}
        tintColor={colors[color]}
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    );
  }
  return <Ionicons aria-hidden name={ICONS[name].ionicon} size={size} color={colors[color]} />;
}
