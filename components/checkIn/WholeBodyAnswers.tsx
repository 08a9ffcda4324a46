import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBody } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { CheckInScope } from '@/lib/domain/checkInFormValues';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import { WHOLE_BODY_SYMPTOM_CODES, type Bite } from '@/lib/domain/entities';
import { sortByScores } from '@/lib/domain/sortByScores';
import { useFormatters } from '@/lib/hooks/useFormatters';

import { SymptomField } from './SymptomField';
import { usePreviousCheckIns } from './usePreviousCheckIns';

interface WholeBodyAnswersProps {
  bites: Bite[];
  scope: CheckInScope;
}

/** The symptoms that are asked once for the person, below those of their previous check-in. */
export function WholeBodyAnswers({ bites, scope }: WholeBodyAnswersProps): ReactElement {
  const { t } = useTranslation();
  const { formatSymptom } = useFormatters();
  const previousCheckIns = usePreviousCheckIns(bites, scope);
  const [latestCheckIn] = sortByScores(previousCheckIns, ({ at }) => [Date.parse(at)]);
  const previousSymptoms =
    latestCheckIn?.symptoms.filter((symptom) => !isSkinSymptom(symptom)) ?? [];
  return (
    <Section title={t('checkIn.wholeBody')}>
      <Card>
        {previousSymptoms.length > 0 && (
          <CardBody>
            <Text variant="secondary" color="textSecondary">
              {t('checkIn.lastTime', { symptoms: previousSymptoms.map(formatSymptom).join(', ') })}
            </Text>
          </CardBody>
        )}
        {WHOLE_BODY_SYMPTOM_CODES.map((code) => (
          <SymptomField key={code} code={code} path="symptoms" />
        ))}
      </Card>
    </Section>
  );
}
