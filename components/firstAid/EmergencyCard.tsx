import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { CallButton } from './CallButton';
import { EmergencySigns } from './EmergencySigns';

export function EmergencyCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <CardBody>
        <EmergencySigns />
        <CallButton service="emergency" variant="danger" />
        <Text variant="secondary">{t('firstAid.doctor.emergencyNote')}</Text>
      </CardBody>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.redSoft },
}));
