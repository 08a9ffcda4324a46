import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportPdfButton } from '@/components/export/ExportPdfButton';
import { CallButton } from '@/components/firstAid/CallButton';
import { EmergencySigns } from '@/components/firstAid/EmergencySigns';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, CardBody } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { hasImproved, type OpenAdvice } from '@/lib/domain/openAdvice';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import type { BiteFollowUp } from '@/lib/services/followUp';

import { AdviceReasons } from './AdviceReasons';
import { EmergencySignsLink } from './EmergencySignsLink';

interface DoctorPanelProps {
  bite: BiteFollowUp;
  /** The first of `bite.openAdvice`. */
  mainAdvice: OpenAdvice;
  hasEmergencyButton: boolean;
}

export function DoctorPanel({
  bite,
  mainAdvice,
  hasEmergencyButton,
}: DoctorPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openAdvice, latestCheckIn, personId, isPossibleEmergency } = bite;
  const { level } = mainAdvice.checkIn;
  const messageGroup = level === 'red' ? 'advice.doctorPromptly' : 'advice.doctorVisit';
  const hasFever = openAdvice.some(({ reasons }) => reasons.some(({ code }) => code === 'fever'));
  return (
    <Card style={level === 'red' ? styles.redPanel : styles.yellowPanel}>
      <CardBody style={styles.body}>
        <View style={styles.title}>
          <Icon name={level === 'red' ? 'warningFilled' : 'phoneFilled'} size={24} color={level} />
          <Text role="heading" variant="heading">
            {t(`${messageGroup}.title`)}
          </Text>
        </View>
        {isPossibleEmergency && (
          <Text variant="heading" color="red">
            {t('advice.possibleEmergency.warning')}
          </Text>
        )}
        {isPossibleEmergency && hasEmergencyButton && (
          // The button precedes the texts, so that it needs no scrolling on a small screen.
          <CallButton service="emergency" variant="danger" />
        )}
        <AdviceReasons openAdvice={openAdvice} shownBiteId={bite.id} />
        {isPossibleEmergency && (
          <>
            <EmergencySigns />
            <View style={styles.separator} />
            <Text role="heading" variant="bodyStrong">
              {t('advice.possibleEmergency.doctorTitle')}
            </Text>
          </>
        )}
        {hasImproved(mainAdvice, latestCheckIn) && <Text>{t('advice.noAllClear')}</Text>}
        <Text>{t(`${messageGroup}.message`)}</Text>
        {hasFever && <Text>{t('advice.babyFever')}</Text>}
        <ButtonRow>
          <CallButton service="outOfHours" variant="surface" />
          <ExportPdfButton biteId={bite.id} variant={isPossibleEmergency ? 'surface' : 'primary'} />
        </ButtonRow>
        <View style={styles.links}>
          {level !== 'red' && <EmergencySignsLink />}
          <TextButton
            label={t('advice.recordVisit')}
            onPress={() =>
              router.navigate({
                pathname: '/doctor-visit',
                params: { personId: personId ?? undefined },
              })
            }
          />
        </View>
      </CardBody>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  redPanel: { backgroundColor: colors.redSoft },
  yellowPanel: { backgroundColor: colors.yellowSoft },
  body: { paddingBottom: SPACING.sm },
  separator: { height: 1, opacity: 0.3, backgroundColor: colors.red },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
  },
}));
