import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportPdfButton } from '@/components/export/ExportPdfButton';
import { CallButton } from '@/components/firstAid/CallButton';
import { EmergencySigns } from '@/components/firstAid/EmergencySigns';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { LevelIcon } from './LevelIndicators';

interface DoctorPanelProps {
  biteId: string;
  reason: string;
  isPossibleEmergency: boolean;
}

export function DoctorPanel({
  biteId,
  reason,
  isPossibleEmergency,
}: DoctorPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.panel}>
      <CardBody>
        <View style={styles.title}>
          <LevelIcon level="red" />
          <Text role="heading" variant="heading">
            {t('advice.doctorPromptly.title')}
          </Text>
        </View>
        {isPossibleEmergency && (
          <Text variant="heading" color="red">
            {t('advice.possibleEmergency.warning')}
          </Text>
        )}
        <Text variant="bodyStrong">{reason}</Text>
        {isPossibleEmergency && (
          // The button precedes the list, so that it needs no scrolling on a small screen.
          <>
            <CallButton service="emergency" variant="danger" />
            <EmergencySigns />
            <View style={styles.separator} />
            <Text role="heading" variant="bodyStrong">
              {t('advice.possibleEmergency.doctorTitle')}
            </Text>
          </>
        )}
        <Text>{t('advice.doctorPromptly.message')}</Text>
        <ButtonRow>
          <CallButton service="outOfHours" variant="surface" />
          <ExportPdfButton biteId={biteId} variant={isPossibleEmergency ? 'surface' : 'primary'} />
        </ButtonRow>
      </CardBody>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.redSoft },
  separator: { height: 1, opacity: 0.3, backgroundColor: colors.red },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
