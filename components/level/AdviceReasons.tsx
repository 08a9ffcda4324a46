import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { omitRepeatedAdvice, type OpenAdvice } from '@/lib/domain/openAdvice';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface AdviceReasonsProps {
  openAdvice: OpenAdvice[];
  shownBiteId: string;
}

/** The dates and symptoms behind `openAdvice`. A skin symptom of another bite names its site. */
export function AdviceReasons({ openAdvice, shownBiteId }: AdviceReasonsProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatDate, formatGroupSymptom } = useFormatters();
  return omitRepeatedAdvice(openAdvice).map(({ checkIn, reasons }) => (
    <Text key={checkIn.groupId} variant="bodyStrong">
      {t('advice.reason', {
        date: formatDate(checkIn),
        symptoms: reasons.map((reason) => formatGroupSymptom(reason, shownBiteId)).join(', '),
      })}
    </Text>
  ));
}
