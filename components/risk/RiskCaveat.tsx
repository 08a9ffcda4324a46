import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { RiskStatus } from '@/lib/domain/entities';

interface RiskCaveatProps {
  status: Exclude<RiskStatus, 'unknown'>;
}

/** The risks that `status` does not rule out. */
export function RiskCaveat({ status }: RiskCaveatProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="secondary" style={styles.caveat}>
      {t(`risk.caveats.${status}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  caveat: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
