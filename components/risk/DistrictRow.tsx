import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { formatDistrictType } from '@/lib/i18n/formatRisk';

interface DistrictRowProps {
  district: RiskDistrict;
  onPress: () => void;
}

export function DistrictRow({ district, onPress }: DistrictRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, state, designated } = district;
  const type = formatDistrictType(t, district);
  const designatedLabel = t('risk.picker.designated');
  return (
    <Touchable
      aria-label={[name, type, state, designated && designatedLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <Text variant="bodyStrong">{name}</Text>
        {designated && <Pill tone="accent" label={designatedLabel} />}
      </View>
      <Text variant="secondary" color="textSecondary">{`${type} · ${state}`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    // The height of a pill, so that all rows are equally high.
    minHeight: 26,
  },
});
