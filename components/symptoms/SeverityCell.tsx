import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { SEVERITY_FILLS, SEVERITY_TEXT_COLOR } from '@/constants/severityColors';
import type { Severity } from '@/lib/domain/entities';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface SeverityCellProps {
  severity: Severity | null;
}

export function SeverityCell({ severity }: SeverityCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, severity !== null && { backgroundColor: SEVERITY_FILLS[severity] }]}>
      <Text
        variant="secondaryStrong"
        color="textSecondary"
        style={severity !== null && styles.digit}
      >
        {severity ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  digit: { color: SEVERITY_TEXT_COLOR },
}));
