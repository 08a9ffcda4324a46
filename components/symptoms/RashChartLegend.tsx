import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { SymptomCode } from '@/lib/domain/entities';
import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { BAR_WIDTH, RashBar } from './RashBar';

interface RashChartLegendProps {
  codes: SymptomCode[];
}

export function RashChartLegend({ codes }: RashChartLegendProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDiameter } = useFormatters();
  const entries = [
    ...codes.map((code) => ({
      symbol: <RashBar code={code} height={12} />,
      text: t(`terms.symptoms.${code}`),
    })),
    {
      symbol: <View style={styles.line} />,
      text: t('overview.rashChart.threshold', { diameter: formatDiameter(RED_RASH_DIAMETER_CM) }),
    },
  ];
  return (
    <View style={styles.legend}>
      {entries.map(({ symbol, text }) => (
        <View key={text} style={styles.entry}>
          {symbol}
          <Text variant="caption" color="textSecondary">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { gap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  line: { width: BAR_WIDTH, height: 2, backgroundColor: colors.red },
}));
