import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SymptomCode } from '@/lib/domain/entities';
import { createThemedStyles } from '@/lib/hooks/useTheme';

export const BAR_WIDTH = 22;

interface RashBarProps {
  code: SymptomCode;
  height: number;
}

/** Filled for an expanding rash, and outlined for a redness. */
export function RashBar({ code, height }: RashBarProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, code === 'redness' && styles.outlinedBar, { height }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: BAR_WIDTH,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.accent,
  },
  outlinedBar: { backgroundColor: colors.accentSoft },
}));
