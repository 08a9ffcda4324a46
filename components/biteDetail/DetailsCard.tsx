import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getBiteTime, getRemovalTime } from '@/lib/domain/biteTimes';
import type { Bite } from '@/lib/domain/entities';
import { isRashRecord } from '@/lib/domain/rashRecords';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface DetailsCardProps {
  bite: Bite;
}

export function DetailsCard({ bite }: DetailsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const removalTime = getRemovalTime(bite);
  const fields = [
    { label: t(`terms.timeBases.${bite.timeBasis}`), value: formatDateTime(getBiteTime(bite)) },
    { label: t('terms.removed'), value: removalTime && formatDateTime(removalTime) },
    { label: t('biteForm.bodySiteText'), value: bite.bodySiteText },
    { label: t('biteForm.placeText'), value: bite.placeText },
    { label: t('terms.note'), value: bite.note },
  ].filter(({ value }) => value);
  // The heading and the tiles already state the time.
  if (fields.length === 1 && !isRashRecord(bite)) {
    return null;
  }
  return (
    <Card>
      <CardHeader icon="note" title={t('biteDetail.details')} />
      <CardBody>
        {isRashRecord(bite) && <Text>{t('terms.noTickSeen')}</Text>}
        {fields.map(({ label, value }) => (
          <View key={label}>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
      </CardBody>
    </Card>
  );
}
