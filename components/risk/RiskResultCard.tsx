import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { isCity } from '@/lib/domain/risk/places';
import { getKnownAccuracy } from '@/lib/domain/risk/position';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';
import { formatAccuracy, formatDistrictName, formatResult } from '@/lib/i18n/formatRisk';

import { RiskCaveat } from './RiskCaveat';

const STATUS_ICONS = {
  risk: { name: 'alertFilled', color: 'accent' },
  no_risk: { name: 'info', color: 'textSecondary' },
  outside: { name: 'globe', color: 'textSecondary' },
} as const;

interface ResultHeadingProps {
  district: RiskDistrict | null;
}

function ResultHeading({ district }: ResultHeadingProps): ReactElement {
  const { t } = useTranslation();
  if (district === null) {
    return (
      <Text role="heading" variant="heading">
        {t('risk.statuses.outside')}
      </Text>
    );
  }
  const name = (
    <Text variant="title" style={styles.name}>
      {formatDistrictName(t, district)}
    </Text>
  );
  if (district.designated) {
    // Nested, so that a screen reader reads the status and the name as one sentence.
    return (
      <Text role="heading" variant="bodyStrong" color="accent">
        {`${t('risk.statuses.risk')}:\n`}
        {name}
      </Text>
    );
  }
  return (
    <View>
      <Text role="heading" variant="bodyStrong">
        {t('risk.statuses.no_risk')}
      </Text>
      {name}
    </View>
  );
}

interface RiskResultCardProps {
  result: RiskResult;
}

export function RiskResultCard({ result }: RiskResultCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, district, locality, position } = result;
  const isRow = !useHasExtraLargeText();
  useAnnouncement(formatResult(t, result));
  if (status === 'unknown') {
    return null;
  }
  const accuracyMeters = position && getKnownAccuracy(position);
  const details = [
    district && district.state !== district.name && district.state,
    district?.sinceYear && t('risk.designatedSince', { year: district.sinceYear }),
    accuracyMeters && formatAccuracy(t, accuracyMeters),
  ].filter((detail) => typeof detail === 'string');
  return (
    <Card>
      {district && locality && !isCity({ district, locality }) && (
        <CardHeader icon="pin" title={locality.name} />
      )}
      <CardBody style={[styles.summary, isRow && styles.row]}>
        <Icon size={22} {...STATUS_ICONS[status]} />
        <View style={[styles.texts, isRow && styles.rowTexts]}>
          <ResultHeading district={district} />
          {details.map((detail) => (
            <Text key={detail} variant="secondary" color="textSecondary">
              {detail}
            </Text>
          ))}
        </View>
      </CardBody>
      <RiskCaveat status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  texts: { gap: 2 },
  rowTexts: { flex: 1 },
  // Smaller than a title, because names such as Hochsauerlandkreis cannot wrap.
  name: { fontSize: 24, lineHeight: 32 },
});
