import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/firstAid/CallButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CareAdvice, EmergencyAdvice } from '@/components/level/CareAdvice';
import { QueryScreen } from '@/components/states/QueryScreen';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBiteDetail } from '@/lib/hooks/useJournalQueries';

interface AdviceStepProps {
  /** One of the bites that the saved check-in covers. */
  biteId: string;
  actionLabel: string;
  onContinue: () => void;
}

export function AdviceStep({ biteId, actionLabel, onContinue }: AdviceStepProps): ReactElement {
  const { t } = useTranslation();
  const biteQuery = useBiteDetail(biteId);
  const title = t('checkIn.title');
  return (
    <QueryScreen title={title} query={biteQuery}>
      {(bite) => (
        <Screen
          title={title}
          footer={
            <ButtonRow>
              {bite.isPossibleEmergency && <CallButton service="emergency" variant="danger" />}
              <Button variant="secondary" label={actionLabel} onPress={onContinue} />
            </ButtonRow>
          }
        >
          <Text role="heading" variant="title">
            {bite.personName === null
              ? t('checkIn.saved')
              : t('checkIn.savedForPerson', { name: bite.personName })}
          </Text>
          <CareAdvice bite={bite} hasEmergencyFooter />
          <EmergencyAdvice bite={bite} />
        </Screen>
      )}
    </QueryScreen>
  );
}
