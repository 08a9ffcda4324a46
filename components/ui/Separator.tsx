import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/lib/hooks/useTheme';

export function Separator(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
}));
